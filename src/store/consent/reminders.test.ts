import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createWalker,
  listDeliveredKinds,
  MINUTE_MS,
} from '../../../test/createWalker';
import { finishStride } from '../stride/thunks';
import { revokeLocation, setContinuousLevel } from './thunks';

function findPendingNotification(app, kind) {
  return app.services.notifications
    .listPending()
    .find((notification) => notification.kind === kind);
}

describe('the notice that sharing is failing', () => {
  it('does not appear while points are published', async () => {
    const { app } = await createSharingWalker();

    await advanceTime(6 * MINUTE_MS);

    expect(listDeliveredKinds(app)).not.toContain('sharingFailed');
  });

  it('does not appear while an arrival delays the next continuous point', async () => {
    const { app } = await createSharingWalker();
    await app.dispatch(setContinuousLevel('approximate'));
    await advanceTime(20_000);

    await app.dispatch(finishStride('arrived'));
    await advanceTime(5 * MINUTE_MS - 10_000);

    expect(listDeliveredKinds(app)).not.toContain('sharingFailed');
  });

  it('appears after 5 minutes offline', async () => {
    const { app, backend } = await createSharingWalker();

    backend.setFault('offline');
    await advanceTime(5 * MINUTE_MS);

    expect(listDeliveredKinds(app)).toContain('sharingFailed');
  });

  it('appears if the process is not running', async () => {
    const { app } = await createSharingWalker();

    jest.clearAllTimers();
    await advanceTime(5 * MINUTE_MS);

    expect(listDeliveredKinds(app)).toContain('sharingFailed');
  });

  it('is cancelled when sharing ends', async () => {
    const { app } = await createSharingWalker();

    app.dispatch(revokeLocation());
    await advanceTime();

    expect(findPendingNotification(app, 'sharingFailed')).toBeUndefined();
  });
});

describe('the continuous sharing reminder', () => {
  it('repeats weekly from the opt-in, whatever restarts happen', async () => {
    const { app } = await createWalker();
    await app.dispatch(setContinuousLevel('approximate'));
    await advanceTime();
    const expectedTime = Date.now() + 7 * millisecondsInDay;

    const restartedApp = await app.restartApp(millisecondsInDay);

    expect(findPendingNotification(restartedApp, 'continuousReminder')).toMatchObject({
      deliveryTime: expectedTime,
      trigger: { repeats: true },
    });
  });

  it('is cancelled when continuous sharing is turned off', async () => {
    const { app } = await createWalker();
    await app.dispatch(setContinuousLevel('approximate'));

    await app.dispatch(setContinuousLevel('off'));
    await advanceTime();

    expect(findPendingNotification(app, 'continuousReminder')).toBeUndefined();
  });
});
