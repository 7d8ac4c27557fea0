import { advanceTime, createTestStore, TEST_START_TIME } from '../../../test/createTestStore';
import { appBackgrounded, appForegrounded } from '../events';
import { selectCurrentTime } from './slice';

it('updates the current time while the app is in the foreground', async () => {
  const { dispatch, getState } = await createTestStore();

  dispatch(appForegrounded());
  await advanceTime(30_000);

  expect(selectCurrentTime(getState())).toBe(TEST_START_TIME + 30_000);
});

it('stops updating the current time in the background', async () => {
  const { dispatch, getState } = await createTestStore();
  dispatch(appForegrounded());

  dispatch(appBackgrounded());
  await advanceTime(30_000);

  expect(selectCurrentTime(getState())).toBe(TEST_START_TIME);
});
