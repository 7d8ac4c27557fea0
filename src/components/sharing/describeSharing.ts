import type { SharingStatus } from '../../domain/sharing';
import type { ToneName } from '../../theme';
import type { IconName } from '../ui';

export interface SharingSummary {
  partnerName: string;
  /** "your steps and your approximate location", or null when the partner sees neither. */
  visibleData: string | null;
  /** One sentence on the state of location sharing. */
  locationNote: string;
  icon: IconName;
  /** Undefined when no location can be visible. */
  tone?: ToneName;
}

const PENDING_DOWNGRADE_NOTE = 'Your last location may still be visible.';

function describeLocation({ mode, level, isPaused }: SharingStatus): string | null {
  if (mode === 'off') return null;
  const qualifier = level === 'approximate' ? 'roughly ' : '';
  if (mode === 'arrival') return `${qualifier}where you arrived`;
  return isPaused ? `${qualifier}where you paused` : `your ${level} location`;
}

function joinPhrases(candidates: (string | false | null)[]): string | null {
  const phrases = candidates.filter((phrase) => typeof phrase === 'string');
  const lastPhrase = phrases.pop() ?? null;
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}

/** The server may have applied an unconfirmed upgrade, so it must never be described as off. */
export function isLocationUpgradePending({ pendingUpgrade }: SharingStatus): boolean {
  const { strideLevel, continuousLevel, isPaused } = pendingUpgrade ?? {};
  return (strideLevel ?? continuousLevel ?? isPaused) !== undefined;
}

export function canRevokeLocation(status: SharingStatus): boolean {
  return status.mode !== 'off' || isLocationUpgradePending(status);
}

function describeVisibleData(status: SharingStatus, areStepsVisible: boolean): string | null {
  return joinPhrases([
    areStepsVisible && 'your steps',
    describeLocation(status),
    status.liveRoute && 'your live route',
  ]);
}

function appendPendingNote(sentence: string, { hasPendingDowngrade }: SharingStatus): string {
  return hasPendingDowngrade ? `${sentence} ${PENDING_DOWNGRADE_NOTE}` : sentence;
}

function describeLocationState(
  status: SharingStatus,
  isContinuousOn: boolean,
): Pick<SharingSummary, 'locationNote' | 'icon' | 'tone'> {
  if (isContinuousOn) {
    const locationNote = appendPendingNote('Continuous sharing is on.', status);
    return { locationNote, icon: 'infinite', tone: 'partner' };
  }
  if (isLocationUpgradePending(status)) {
    return { locationNote: 'Turning on location…', icon: 'eye-outline', tone: 'partner' };
  }
  if (status.hasPendingDowngrade) {
    return { locationNote: PENDING_DOWNGRADE_NOTE, icon: 'time-outline', tone: 'warning' };
  }
  if (status.mode === 'off') {
    return { locationNote: 'Location is off.', icon: 'shield-checkmark-outline' };
  }
  const locationNote = status.mode === 'arrival' ? 'Your walk has ended.' : 'This walk is shared.';
  return { locationNote, icon: 'eye-outline', tone: 'partner' };
}

export function createSharingSummary(
  partnerName: string,
  status: SharingStatus,
  { areStepsVisible, isContinuousOn }: { areStepsVisible: boolean; isContinuousOn: boolean },
): SharingSummary {
  return {
    partnerName,
    visibleData: describeVisibleData(status, areStepsVisible),
    ...describeLocationState(status, isContinuousOn),
  };
}

/** Returns one sentence on what the partner can see of the user's location. */
export function describeLocationVisibility(
  partnerName: string | null,
  status: SharingStatus,
): string {
  if (status.hasPendingDowngrade && status.mode === 'off') {
    return `${partnerName ?? 'Your partner'} may still see where you were.`;
  }
  if (partnerName === null) return 'No one can see where you are.';
  if (isLocationUpgradePending(status)) return `Turning on sharing with ${partnerName}…`;
  const visibleData = describeVisibleData(status, false);
  return visibleData === null
    ? `${partnerName} can’t see where you are.`
    : appendPendingNote(`${partnerName} sees ${visibleData}.`, status);
}
