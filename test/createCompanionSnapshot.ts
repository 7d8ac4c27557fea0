import type { CompanionProgress, CompanionSnapshot } from '../src/domain/companionSnapshot';

export const SNAPSHOT_TIME = new Date(2027, 0, 14, 18).getTime();
export const OWN_DAY_END = new Date(2027, 0, 15).getTime();
export const PARTNER_DAY_END = new Date(2027, 0, 15, 3).getTime();
export const PLUS_EXPIRY = new Date(2027, 0, 20).getTime();

export function createProgress(overrides: Partial<CompanionProgress> = {}): CompanionProgress {
  return {
    date: '2027-01-14',
    endsAt: OWN_DAY_END,
    steps: 5460,
    goal: 7000,
    updatedAt: new Date(2027, 0, 14, 17, 48).getTime(),
    ...overrides,
  };
}

/** A Plus user whose partner, Jonah, is three time zones to the west. */
export function createCompanionSnapshot(
  overrides: Partial<CompanionSnapshot> = {},
): CompanionSnapshot {
  return {
    plusExpiresAt: PLUS_EXPIRY,
    own: createProgress(),
    partner: {
      status: 'shared',
      name: 'Jonah',
      progress: createProgress({ steps: 4960, goal: 8000, endsAt: PARTNER_DAY_END }),
    },
    stride: null,
    sharing: {
      mode: 'off',
      level: 'off',
      isPaused: false,
      isContinuous: false,
      hasPendingUpgrade: false,
      hasPendingDowngrade: false,
    },
    ...overrides,
  };
}

/** Each widget state, with text that it shows. */
export const WIDGET_STATES: [string, string, Partial<CompanionSnapshot>][] = [
  ['paired', '4,960', {}],
  ['unpaired', 'Not paired', { partner: { status: 'unpaired' } }],
  ['hidden', 'Not shared', { partner: { status: 'hidden' } }],
  ['unknown', 'No data', { own: null }],
  ['locked', 'Part of Plus', { plusExpiresAt: null }],
];
