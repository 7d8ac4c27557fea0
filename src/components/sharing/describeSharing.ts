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

function describeLocationState(
  status: SharingStatus,
): Pick<SharingSummary, 'locationNote' | 'icon' | 'tone'> {
  if (status.hasPendingDowngrade) {
    const locationNote = 'Your last location may still be visible.';
    return { locationNote, icon: 'time-outline', tone: 'warning' };
  }
  if (isLocationUpgradePending(status)) {
    return { locationNote: 'Turning on location…', icon: 'eye-outline', tone: 'partner' };
  }
  switch (status.mode) {
    case 'off':
      return { locationNote: 'Location is off.', icon: 'shield-checkmark-outline' };
    case 'stride':
      return { locationNote: 'This walk is shared.', icon: 'eye-outline', tone: 'partner' };
    case 'continuous':
      return { locationNote: 'Continuous sharing is on.', icon: 'infinite', tone: 'partner' };
    case 'arrival':
      return { locationNote: 'Your walk has ended.', icon: 'eye-outline', tone: 'partner' };
  }
}

export function createSharingSummary(
  partnerName: string,
  status: SharingStatus,
  areStepsVisible: boolean,
): SharingSummary {
  const visibleData = joinPhrases([
    areStepsVisible && 'your steps',
    describeLocation(status),
    status.liveRoute && 'your live route',
  ]);
  return { partnerName, visibleData, ...describeLocationState(status) };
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
  const { visibleData } = createSharingSummary(partnerName, status, false);
  return visibleData === null
    ? `${partnerName} can’t see where you are.`
    : `${partnerName} sees ${visibleData}.`;
}
