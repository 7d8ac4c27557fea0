import {
  expireSnapshot,
  listExpiryTimes,
  type CompanionPartner,
  type CompanionProgress,
  type CompanionSharing,
  type CompanionSnapshot,
} from './companionSnapshot';
import { formatCount, formatNumber, formatPercent } from './formatNumbers';
import { formatDate, formatTime } from './formatTimes';

/** One person's ring and text. No field is nullable, because iOS stores it in a property list. */
export interface ProgressContent {
  title: string;
  /** The step count, or the reason for its absence when `hasCount` is false. */
  value: string;
  compactValue: string;
  detail: string;
  /** A time of day, because an age would become wrong between redraws. Empty when unknown. */
  updatedText: string;
  accessibilityLabel: string;
  /** The filled part of the ring, from 0 to 1. */
  fraction: number;
  hasCount: boolean;
}

/** What a widget or the watch shows from `startsAt` until the next entry. */
export interface CompanionEntry {
  startsAt: number;
  isLocked: boolean;
  weekdayText: string;
  dateText: string;
  own: ProgressContent;
  partner: ProgressContent;
}

export interface WatchStride {
  id: string;
  accumulatedMs: number;
  resumedAt: number | null;
}

export interface WatchSharing {
  text: string;
  canRevoke: boolean;
}

/** Decoded by watch-app/_shared/WatchContent.swift. */
export interface WatchContent {
  timeline: CompanionEntry[];
  stride: WatchStride | null;
  sharing: WatchSharing;
}

/** Returns "5,460" or "12k", which fit inside a circular complication. */
function formatCompactSteps(steps: number): string {
  return steps < 10_000 ? formatNumber(steps) : `${formatNumber(Math.floor(steps / 1000))}k`;
}

function describeMissingCount(title: string, value: string, detail: string): ProgressContent {
  return {
    title,
    value,
    compactValue: '',
    detail,
    updatedText: '',
    accessibilityLabel: `${title}: ${value}. ${detail}.`,
    fraction: 0,
    hasCount: false,
  };
}

function describeProgress(title: string, progress: CompanionProgress): ProgressContent {
  const { steps, goal, updatedAt } = progress;
  const detail = `${formatPercent(steps / goal)} of ${formatNumber(goal)}`;
  const updatedText = updatedAt === null ? '' : `as of ${formatTime(updatedAt)}`;
  const spokenParts = [formatCount(steps, 'step'), detail, updatedText].filter(Boolean);
  return {
    title,
    value: formatNumber(steps),
    compactValue: formatCompactSteps(steps),
    detail,
    updatedText,
    accessibilityLabel: `${title}: ${spokenParts.join(', ')}.`,
    fraction: Math.min(steps / goal, 1),
    hasCount: true,
  };
}

function describePartner(partner: CompanionPartner): ProgressContent {
  switch (partner.status) {
    case 'unpaired':
      return describeMissingCount('Partner', 'Not paired', 'Invite someone in the app');
    case 'hidden':
      return describeMissingCount('Partner', 'Not shared', 'Steps are private for now');
    case 'shared':
      return partner.progress
        ? describeProgress(partner.name, partner.progress)
        : describeMissingCount(partner.name, 'No data', 'No update yet today');
  }
}

function createEntry(snapshot: CompanionSnapshot, startsAt: number): CompanionEntry {
  const { plusExpiresAt, own, partner } = expireSnapshot(snapshot, startsAt);
  return {
    startsAt,
    isLocked: plusExpiresAt === null,
    // The last entry stays on screen indefinitely, so only an entry with a count names its date.
    weekdayText: own ? formatDate(own.date, 'weekday') : 'Today',
    dateText: own ? formatDate(own.date, 'short') : '',
    own: own
      ? describeProgress('You', own)
      : describeMissingCount('You', 'No data', 'Open the app to update'),
    partner: describePartner(partner),
  };
}

/** Returns an entry for `time` and one for each later expiry, so none needs the app to run. */
export function createCompanionTimeline(
  snapshot: CompanionSnapshot,
  time: number,
): CompanionEntry[] {
  return [time, ...listExpiryTimes(snapshot, time)].map((startsAt) =>
    createEntry(snapshot, startsAt),
  );
}

/** Returns the entry in force at `time`. The first entry also applies before its `startsAt`. */
export function findEntry(timeline: CompanionEntry[], time: number): CompanionEntry | undefined {
  return timeline.findLast((entry) => entry.startsAt <= time) ?? timeline[0];
}

/** Returns null only when the partner can see no location and no change is pending. */
function describeActiveSharing(sharing: CompanionSharing): string | null {
  const levelText = sharing.level === 'precise' ? 'Precise' : 'Approximate';
  if (sharing.hasPendingDowngrade) return 'Your partner may still see your last location';
  if (sharing.hasPendingUpgrade) return 'Turning on…';
  if (sharing.mode === 'off') return null;
  if (sharing.mode === 'arrival') {
    return `Your partner sees where you arrived${sharing.isContinuous ? ' and where you go next' : ''}`;
  }
  if (sharing.isPaused) return 'Your partner sees where you paused';
  return `${sharing.mode === 'continuous' ? 'Continuous' : 'Sharing'}: ${levelText}`;
}

export function createWatchContent(snapshot: CompanionSnapshot, time: number): WatchContent {
  const { stride, sharing } = snapshot;
  const sharingText = describeActiveSharing(sharing);
  return {
    timeline: createCompanionTimeline(snapshot, time),
    stride: stride && { id: stride.id, ...stride.timer },
    sharing: { text: sharingText ?? 'Location is off', canRevoke: sharingText !== null },
  };
}
