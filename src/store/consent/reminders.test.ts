import { millisecondsInDay } from 'date-fns/constants';
import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createUnsharedWalker,
  createWalker,
  listDeliveredKinds,
  MINUTE_MS,
} from '../../../test/createWalker';
import { openApp } from '../../../test/sessions';
import { signOut } from '../session/thunks';
import { finishStride, pauseStride, resumeStride } from '../stride/thunks';
import { revokeLocation, setContinuousLevel, setStrideLevel } from './thunks';

function findPendingNotification(app, kind) {
  return app.services.notifications
    .listPending()
    .find((notification) => notification.kind === kind);
}

function listDeliveredTitles(app) {
  return app.services.notifications.listDelivered().map(({ title }) => title);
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

describe('the notice that sharing has stopped', () => {
  it.each([
    ['ends the opt-in', (backend) => backend.updateConsent({ stride: null })],
    [
      'refuses a point',
      (backend) => backend.setFault({ status: 403, body: { code: 'forbidden' } }, 'PUT /location'),
    ],
    [
      'ends the session',
      (backend) => backend.setFault({ status: 401, body: { code: 'unauthorized' } }),
    ],
  ])('appears when the server %s', async (_name, applyEvent) => {
    const { app, backend } = await createSharingWalker();

    applyEvent(backend);
    await advanceTime(30_000);

    expect(listDeliveredTitles(app)).toEqual(['Location sharing has stopped']);
  });

  it('does not appear when the walker signs out', async () => {
    const { app } = await createSharingWalker();

    await app.dispatch(signOut());
    await advanceTime(6 * MINUTE_MS);

    expect(listDeliveredTitles(app)).toEqual([]);
  });
});

describe('the notice that an upgrade failed', () => {
  it('appears for an opt-in if the app is in the background', async () => {
    const { app, backend } = await createUnsharedWalker();
    backend.setFault('offline');

    await app.dispatch(setStrideLevel('approximate'));

    expect(listDeliveredTitles(app)).toEqual(['Your sharing didn’t change']);
  });

  it('appears for Resume if the app is in the background', async () => {
    const { app, backend } = await createSharingWalker();
    app.dispatch(pauseStride());
    await advanceTime();
    backend.setFault('offline');

    await app.dispatch(resumeStride());

    expect(listDeliveredTitles(app)).toEqual(['Your sharing didn’t change']);
  });

  it('does not appear in the foreground', async () => {
    const { app, backend } = await createUnsharedWalker();
    await openApp(app);
    backend.setFault('offline');

    await app.dispatch(setStrideLevel('approximate'));

    expect(listDeliveredTitles(app)).toEqual([]);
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
