import type { IsoDate } from './dates';
import type { SharingStatus } from './sharing';
import type { StrideTimer } from './stride';

/** One person's count for a day that ends at `endsAt`. */
export interface CompanionProgress {
  date: IsoDate;
  endsAt: number;
  steps: number;
  goal: number;
  updatedAt: number | null;
}

export type CompanionPartner =
  | { status: 'unpaired' | 'hidden' }
  | { status: 'shared'; name: string; progress: CompanionProgress | null };

export interface CompanionSharing extends Pick<
  SharingStatus,
  'mode' | 'level' | 'isPaused' | 'hasPendingDowngrade'
> {
  isContinuous: boolean;
  hasPendingUpgrade: boolean;
}

/** Everything that the watch and the widgets may show. It never holds coordinates. */
export interface CompanionSnapshot {
  /** Null without Plus. */
  plusExpiresAt: number | null;
  /** Null while today's count is unknown. */
  own: CompanionProgress | null;
  partner: CompanionPartner;
  stride: { id: string; timer: StrideTimer } | null;
  sharing: CompanionSharing;
}

function expireProgress(
  progress: CompanionProgress | null,
  time: number,
): CompanionProgress | null {
  return progress && progress.endsAt > time ? progress : null;
}

/**
 * Returns `snapshot` without the data that has expired at `time`. The stride and the sharing state
 * remain without Plus, because End and Revoke are free.
 */
export function expireSnapshot(snapshot: CompanionSnapshot, time: number): CompanionSnapshot {
  const { plusExpiresAt, own, partner } = snapshot;
  if (plusExpiresAt === null || plusExpiresAt <= time) {
    return { ...snapshot, plusExpiresAt: null, own: null, partner: { status: 'unpaired' } };
  }
  return {
    ...snapshot,
    own: expireProgress(own, time),
    partner:
      partner.status === 'shared'
        ? { ...partner, progress: expireProgress(partner.progress, time) }
        : partner,
  };
}

/** Returns the instants after `time` at which a part of `snapshot` expires, in ascending order. */
export function listExpiryTimes(snapshot: CompanionSnapshot, time: number): number[] {
  const { plusExpiresAt, own, partner } = snapshot;
  const partnerProgress = partner.status === 'shared' ? partner.progress : null;
  const expiryTimes = new Set([plusExpiresAt ?? 0, own?.endsAt ?? 0, partnerProgress?.endsAt ?? 0]);
  return [...expiryTimes]
    .filter((expiryTime) => expiryTime > time)
    .sort((first, second) => first - second);
}
