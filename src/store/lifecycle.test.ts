import { advanceTime, createTestStore } from '../../test/createTestStore';
import { completeOnboarding, delayResponse, pairWithPartner, signIn } from '../../test/sessions';
import { syncInBackground } from './lifecycle';
import { selectPendingDowngrades } from './outbox/selectors';
import { endPairing } from './pairing/thunks';

/** The empty response body makes the entitlement sync throw a TypeError. */
async function createAppWithFailingSync() {
  const app = await createTestStore();
  await completeOnboarding(app);
  await signIn(app);
  await pairWithPartner(app);
  app.server.setResponse('GET /entitlement', { body: null });
  jest.spyOn(app.services.crashReporter, 'reportError').mockImplementation();
  return app;
}

describe('syncInBackground with a step that throws', () => {
  it('reports the error', async () => {
    const { runtime, services } = await createAppWithFailingSync();

    await runtime.runTask(syncInBackground());

    expect(services.crashReporter.reportError).toHaveBeenCalledTimes(1);
  });

  it('waits for the delivery of a downgrade', async () => {
    const app = await createAppWithFailingSync();
    await app.dispatch(endPairing());
    delayResponse(app, 'DELETE /pairings/:id', { status: 204 });

    const stateAfterSync = app.runtime.runTask(syncInBackground()).then(app.getState, app.getState);
    await advanceTime(5_000);

    expect(selectPendingDowngrades(await stateAfterSync)).toEqual([]);
  });

  it('updates the widgets', async () => {
    const { runtime, services } = await createAppWithFailingSync();
    const setTimeline = jest.spyOn(services.widgets, 'setTimeline');

    await runtime.runTask(syncInBackground());

    expect(setTimeline).toHaveBeenCalled();
  });
});
