import * as fc from 'fast-check';
import { advanceTime } from '../../../test/createTestStore';
import { createWalker, getSharingStatus } from '../../../test/createWalker';
import { findExceededLimits, isLevelHigher } from '../../domain/sharing';
import { appForegrounded } from '../events';
import { finishStride, pauseStride, resumeStride, startStride } from '../stride/thunks';
import { selectConsent } from './selectors';
import {
  removeArrivalPoint,
  resumeSharing,
  revokeLocation,
  setContinuousLevel,
  setLiveRoute,
  setStrideLevel,
} from './thunks';

const RAISING_TAPS = {
  approximate: setStrideLevel('approximate'),
  precise: setStrideLevel('precise'),
  liveRouteOn: setLiveRoute(true),
  continuousApproximate: setContinuousLevel('approximate'),
  continuousPrecise: setContinuousLevel('precise'),
  resume: resumeStride(),
  resumeSharing: resumeSharing(),
};

const TAPS = {
  ...RAISING_TAPS,
  start: startStride(),
  pause: pauseStride(),
  arrive: finishStride('arrived'),
  end: finishStride('ended'),
  off: setStrideLevel('off'),
  liveRouteOff: setLiveRoute(false),
  continuousOff: setContinuousLevel('off'),
  revoke: revokeLocation(),
  removeArrival: removeArrivalPoint(),
};

const WRITE_ROUTES = [
  'PUT /consent',
  'PUT /location',
  'DELETE /location',
  'POST /consent/downgrades',
  'PUT /strides/:strideId/state',
];

const steps = fc.array(
  fc.record({
    tap: fc.constantFrom(...Object.keys(TAPS), 'start', 'precise'),
    fault: fc.constantFrom(null, null, null, 'offline', 'responseLost', 'requestDelayed'),
    event: fc.constantFrom('none', 'none', 'wait', 'restart', 'deliverDelayedRequests'),
  }),
  { maxLength: 25, size: 'max' },
);

function expectNoUnderstatement(app, backend) {
  const status = getSharingStatus(app);
  if (status.hasPendingDowngrade || status.pendingUpgrade) return;
  const { stride } = backend.consent;
  expect(isLevelHigher(backend.getVisibleLevel(), status.level)).toBe(false);
  if (stride?.liveRoute && stride.level !== 'off') expect(status.liveRoute).toBe(true);
  if (status.isPaused) expect(stride?.state).toBe('paused');
}

it('never shows less than the server shares, and shares more only after a raising tap', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      jest.clearAllTimers();
      const walker = await createWalker();
      const { backend } = walker;
      let { app } = walker;
      app.dispatch(startStride());

      for (const { tap, fault, event } of sequence) {
        const { strideLevel, continuousLevel, liveRoute } = selectConsent(app.getState());
        WRITE_ROUTES.forEach((route) => backend.setFault(fault, route));
        await app.dispatch(TAPS[tap]);
        await advanceTime();
        if (event === 'restart') app = await app.restartApp();
        if (event === 'deliverDelayedRequests') backend.deliverDelayedRequests();
        await advanceTime(event === 'wait' ? 6000 : 0);

        expectNoUnderstatement(app, backend);
        if (tap in RAISING_TAPS) continue;
        const previousLimits = { strideLevel, continuousLevel, liveRoute };
        expect(findExceededLimits(selectConsent(app.getState()), previousLimits)).toBeNull();
      }

      WRITE_ROUTES.forEach((route) => backend.setFault(null, route));
      app.dispatch(appForegrounded());
      await advanceTime(6000);
      backend.deliverDelayedRequests();
      expect(getSharingStatus(app)).toMatchObject({
        level: backend.getVisibleLevel(),
        hasPendingDowngrade: false,
      });
    }),
    { seed: 1, numRuns: 100 },
  );
}, 120_000);
