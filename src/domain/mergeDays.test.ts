import { areDaysContiguous, createDays } from '../../test/createDays';
import { LOS_ANGELES, TOKYO, UTC } from '../../test/timeZones';
import { mergeDays } from './mergeDays';

const OLD_PHONE = { installationId: 'old-installation' };

function mergeInUtc(localDays, accountDays) {
  return mergeDays(localDays, accountDays, {
    goal: 7_000,
    installationId: 'installation-1',
    timeZone: UTC,
  });
}

it('marks every local day as changed when the account has none', () => {
  const days = mergeInUtc(createDays('2026-03-02', [100, 200]), []);

  expect(days).toEqual(createDays('2026-03-02', [100, 200], { revision: 0 }));
});

it('keeps the higher count of two installations and never adds them', () => {
  const localDays = createDays('2026-03-02', [9_000, 100, null]);
  const accountDays = createDays('2026-03-02', [8_000, 8_000, 8_000], OLD_PHONE);

  const days = mergeInUtc(localDays, accountDays);

  expect(days.map((day) => day.steps)).toEqual([9_000, 8_000, 8_000]);
});

it("keeps the account's goal for a day that another installation wrote", () => {
  const localDays = createDays('2026-03-02', [6_000], { goal: 7_000 });
  const accountDays = createDays('2026-03-02', [5_500], OLD_PHONE);

  expect(mergeInUtc(localDays, accountDays)).toMatchObject([{ steps: 6_000, goal: 5_000 }]);
});

it('keeps a newer, lower count from the writer of the stored count', () => {
  const localDays = createDays('2026-03-02', [6_000], { revision: 9 });
  const accountDays = createDays('2026-03-02', [60_000], { revision: 8 });

  expect(mergeInUtc(localDays, accountDays)).toMatchObject([{ steps: 6_000, revision: 0 }]);
});

it("never lowers a count with an outdated copy of another installation's day", () => {
  const localDays = createDays('2026-03-02', [3_000], { ...OLD_PHONE, revision: 9 });
  const accountDays = createDays('2026-03-02', [9_000], { ...OLD_PHONE, revision: 8 });

  expect(mergeInUtc(localDays, accountDays)).toEqual(accountDays);
});

it("gives the account's goal only to the days from before the installation", () => {
  const localDays = createDays('2026-03-02', Array(8).fill(100));

  const days = mergeInUtc(localDays, createDays('2026-03-05', [8_000], OLD_PHONE));

  expect(days.filter((day) => day.goal === 7_000).map((day) => day.date)).toEqual([
    '2026-03-06',
    '2026-03-07',
  ]);
});

it("keeps the account's day when the local count covers other instants", () => {
  const localDays = createDays('2026-03-02', [9_000], { timeZone: LOS_ANGELES });
  const accountDays = createDays('2026-03-02', [8_000], { ...OLD_PHONE, timeZone: TOKYO });

  expect(mergeInUtc(localDays, accountDays)).toEqual(accountDays);
});

it("moves the boundaries of neighbouring local days to the account's", () => {
  const localDays = createDays('2026-03-02', [100, 200, 300], { timeZone: LOS_ANGELES });
  const accountDays = createDays('2026-03-03', [8_000], { ...OLD_PHONE, timeZone: TOKYO });

  expect(areDaysContiguous(mergeInUtc(localDays, accountDays))).toBe(true);
});

it("clears a recent local count that overlaps the account's previous day", () => {
  const localDays = createDays('2026-03-03', [9_000], { timeZone: TOKYO });
  const accountDays = createDays('2026-03-02', [9_000], { ...OLD_PHONE, timeZone: LOS_ANGELES });

  expect(mergeInUtc(localDays, accountDays).map((day) => day.steps)).toEqual([9_000, null]);
});

it('keeps a local count for other instants when it is too old to be read again', () => {
  const localDays = createDays('2026-03-02', Array(8).fill(9_000), { timeZone: LOS_ANGELES });
  const accountDays = createDays('2026-03-02', [null], { timeZone: TOKYO });

  expect(mergeInUtc(localDays, accountDays)[0].steps).toBe(9_000);
});

it('fills the dates between the two histories with unknown counts', () => {
  const days = mergeInUtc(createDays('2026-03-05', [100]), createDays('2026-03-02', [8_000]));

  expect(days.map((day) => day.steps)).toEqual([8_000, null, null, 100]);
});
