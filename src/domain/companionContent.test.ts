import {
  createCompanionSnapshot,
  createProgress,
  OWN_DAY_END,
  PARTNER_DAY_END,
  PLUS_EXPIRY,
  SNAPSHOT_TIME,
} from '../../test/createCompanionSnapshot';
import { createCompanionTimeline, createWatchContent, findEntry } from './companionContent';

function getEntryAt(time: number, overrides = {}) {
  return findEntry(
    createCompanionTimeline(createCompanionSnapshot(overrides), SNAPSHOT_TIME),
    time,
  );
}

describe('createCompanionTimeline', () => {
  it('starts an entry now, at the end of each person’s day and at Plus expiry', () => {
    const timeline = createCompanionTimeline(createCompanionSnapshot(), SNAPSHOT_TIME);

    expect(timeline.map((entry) => entry.startsAt)).toEqual([
      SNAPSHOT_TIME,
      OWN_DAY_END,
      PARTNER_DAY_END,
      PLUS_EXPIRY,
    ]);
  });

  it('describes a count with its goal and update time', () => {
    expect(getEntryAt(SNAPSHOT_TIME).partner).toMatchObject({
      title: 'Jonah',
      value: '4,960',
      detail: '62% of 8,000',
      updatedText: expect.stringMatching(/^as of 5:48\spm$/),
      fraction: 0.62,
    });
  });

  it('drops the own count at midnight and keeps the partner’s unfinished day', () => {
    expect(getEntryAt(OWN_DAY_END)).toMatchObject({
      own: { value: 'No data', fraction: 0 },
      partner: { value: '4,960' },
    });
  });

  it('drops the partner’s count when the partner’s day ends', () => {
    expect(getEntryAt(PARTNER_DAY_END).partner).toMatchObject({ title: 'Jonah', value: 'No data' });
  });

  it('holds no name or count once Plus expires during the day', () => {
    const plusExpiresAt = SNAPSHOT_TIME + 1000;

    const entry = getEntryAt(plusExpiresAt, { plusExpiresAt });

    expect(entry.isLocked).toBe(true);
    expect(JSON.stringify(entry)).not.toMatch(/Jonah|4,960|5,460/);
  });

  it('shows a count of 0 as a count', () => {
    const { own } = getEntryAt(SNAPSHOT_TIME, { own: createProgress({ steps: 0 }) });

    expect(own).toMatchObject({ value: '0', hasCount: true });
  });

  it('fills the ring once for a count above the goal', () => {
    const { own } = getEntryAt(SNAPSHOT_TIME, { own: createProgress({ steps: 14_000 }) });

    expect(own).toMatchObject({ fraction: 1, detail: '200% of 7,000' });
  });

  it('rounds a compact count down', () => {
    const { own } = getEntryAt(SNAPSHOT_TIME, { own: createProgress({ steps: 11_999 }) });

    expect(own.compactValue).toBe('11k');
  });
});

describe('findEntry', () => {
  it('returns the first entry when the clock was set back', () => {
    expect(getEntryAt(SNAPSHOT_TIME - 1000).startsAt).toBe(SNAPSHOT_TIME);
  });
});

describe('createWatchContent', () => {
  function describeSharing(overrides: object) {
    const snapshot = createCompanionSnapshot();
    const sharing = { ...snapshot.sharing, ...overrides };
    return createWatchContent({ ...snapshot, sharing }, SNAPSHOT_TIME).sharing;
  }

  it('offers no Revoke while location is off', () => {
    expect(describeSharing({})).toEqual({ text: 'Location is off', canRevoke: false });
  });

  it.each([
    [{ mode: 'stride', level: 'approximate' }, 'Sharing: Approximate'],
    [{ mode: 'continuous', level: 'precise' }, 'Continuous: Precise'],
    [{ mode: 'stride', level: 'precise', isPaused: true }, 'Your partner sees where you paused'],
    [{ mode: 'arrival', level: 'precise' }, 'Your partner sees where you arrived'],
    [
      { mode: 'arrival', level: 'precise', isContinuous: true },
      'Your partner sees where you arrived and where you go next',
    ],
    [{ hasPendingUpgrade: true }, 'Turning on…'],
    [{ hasPendingDowngrade: true }, 'Your partner may still see your last location'],
  ])('offers Revoke for %j and reads "%s"', (sharing, text) => {
    expect(describeSharing(sharing)).toEqual({ text, canRevoke: true });
  });
});
