import { createDays } from '../../../test/createDays';
import { advanceTime, createTestStore } from '../../../test/createTestStore';
import { dropSliceWrites } from '../../../test/dropSliceWrites';
import { completeOnboarding, listUploadedDays, openApp, signIn } from '../../../test/sessions';
import { sumSteps } from '../../domain/days';
import { deviceTimeZone } from '../../domain/timeZone';
import { signOut } from '../session/thunks';
import { selectDays, selectPersonalStreak } from './selectors';

const DAY_MS = 86_400_000;
const ACCOUNT_DAYS = createDays('2026-10-06', Array(100).fill(8_000), { timeZone: deviceTimeZone });

let app;

beforeEach(async () => {
  app = await createTestStore();
  await completeOnboarding(app);
});

it.each(['steps', 'stepHistory'])(
  'restores the whole history when its write to the %s slice was lost',
  async (sliceName) => {
    await dropSliceWrites(app, sliceName);
    await signIn(app, { days: ACCOUNT_DAYS });

    app = await app.restartApp();
    await openApp(app);

    expect(selectPersonalStreak(app.getState()).current).toBe(100);
  },
);

describe.each(['steps', 'stepHistory'])('an account switch that the %s slice lost', (sliceName) => {
  beforeEach(async () => {
    await signIn(app, { days: ACCOUNT_DAYS });
    await app.dispatch(signOut());
    app.services.stepSources.health.addSamples([{ time: Date.now() - 1, steps: 4_000 }]);
    await openApp(app);
    await dropSliceWrites(app, sliceName);
    await signIn(app, { id: 'account-2' });
    app = await app.restartApp(DAY_MS);
    await openApp(app);
  });

  it("shows the second account none of the first account's steps", () => {
    expect(sumSteps(selectDays(app.getState()))).toBe(0);
  });

  it("uploads none of the first account's steps to the second", () => {
    expect(sumSteps(listUploadedDays(app, 'account-2'))).toBe(0);
  });

  it("keeps the first account's history for its return", async () => {
    await app.dispatch(signOut());
    await advanceTime(60_000);

    await signIn(app);

    expect(selectPersonalStreak(app.getState()).best).toBe(100);
  });
});
