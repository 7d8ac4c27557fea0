import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  getConsent,
  getPartnerLocation,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  startPreview,
} from '../support/location.js';
import { createPairedUsers, pairUsers } from '../support/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { createConsentModel, LEVEL_RANKS } from './consentModel.js';

const PLUS_DURATION_MS = 3 * HOUR_MS;
const TEST_TIMEOUT_MS = 5 * MINUTE_MS;

const server = useTestServer();

function startStride(run) {
  run.stride = { strideId: randomUUID(), rank: 0, liveRoute: false, isPaused: false };
  run.model.strides.push(run.stride);
}

async function deliverRequest(run, request) {
  const { method, path, query = {}, body } = request;
  const response = await run.walker.client[method](path).query(query).send(body);
  expect(request.lowerModel ? [200, 204] : [200, 204, 403, 429]).toContain(response.status);
  if (!request.isDelivered) {
    request.isDelivered = true;
    request.lowerModel?.();
    run.model.limitFixes();
  }
}

async function sendRequest(run, { isDelayed }, request) {
  run.requests.push(request);
  if (!isDelayed) {
    await deliverRequest(run, request);
  }
}

/** The phone delivers its pending downgrades before any upgrade. */
async function sendUpgrade(run, action, upgrade, raiseModel) {
  for (const request of run.requests.filter((entry) => entry.lowerModel && !entry.isDelivered)) {
    await deliverRequest(run, request);
  }
  raiseModel();
  run.stride.isPaused = false;
  const { consentVersion } = await getConsent(run.walker);
  await sendRequest(run, action, {
    method: 'put',
    path: '/consent',
    body: { consentVersion, ...upgrade },
  });
}

function sendDowngrade(run, action, downgrade, lowerModel) {
  const body = { downgradeId: randomUUID(), ...downgrade };
  return sendRequest(run, action, {
    method: 'post',
    path: '/consent/downgrades',
    body,
    lowerModel,
  });
}

const ACTION_HANDLERS = {
  shareStride(run, action) {
    const { stride } = run;
    const { level, liveRoute } = action;
    const upgrade = { stride: { strideId: stride.strideId, state: 'active', level, liveRoute } };
    return sendUpgrade(run, action, upgrade, () => {
      stride.rank = Math.max(stride.rank, LEVEL_RANKS[level]);
      stride.liveRoute ||= liveRoute;
    });
  },
  shareContinuously(run, action) {
    return sendUpgrade(run, action, { continuousLevel: action.level }, () => {
      run.model.continuousRank = Math.max(run.model.continuousRank, LEVEL_RANKS[action.level]);
    });
  },
  lowerStride(run, action) {
    const { stride } = run;
    const { maxLevel: level, liveRoute } = action;
    return sendDowngrade(
      run,
      action,
      { stride: { strideId: stride.strideId, level, liveRoute } },
      () => {
        stride.rank = Math.min(stride.rank, LEVEL_RANKS[level]);
        stride.liveRoute &&= liveRoute;
      },
    );
  },
  lowerContinuous(run, action) {
    const continuous = { pairingId: run.pairingId, level: action.maxLevel };
    return sendDowngrade(run, action, { continuous }, () => {
      run.model.continuousRank = Math.min(run.model.continuousRank, LEVEL_RANKS[action.maxLevel]);
    });
  },
  async changeStrideState(run, action) {
    const { stride } = run;
    const { state } = action;
    await sendRequest(run, action, {
      method: 'put',
      path: `/strides/${stride.strideId}/state`,
      body: { downgradeId: randomUUID(), state, fix: run.model.addFix() },
      lowerModel() {
        stride.isFinished ||= state !== 'paused';
        stride.isPaused =
          !stride.isFinished &&
          run.model.strides.slice(0, -1).every((earlier) => earlier.isFinished);
        stride.liveRoute &&= state === 'paused';
        stride.rank = state === 'ended' ? 0 : stride.rank;
      },
    });
    if (state !== 'paused') {
      startStride(run);
    }
  },
  revokeLocation(run, action) {
    return sendRequest(run, action, {
      method: 'delete',
      path: '/location',
      query: { downgradeId: randomUUID(), pairingId: run.pairingId },
      lowerModel: () => run.model.limitAll(LEVEL_RANKS.off),
    });
  },
  async publishLocation(run, action) {
    const { consentVersion } = await getConsent(run.walker);
    const body = { consentVersion, sequence: run.requests.length, fix: run.model.addFix() };
    await sendRequest(run, action, { method: 'put', path: '/location', body });
  },
  async replayRequest(run, { requestOffset }) {
    const request = run.requests.at(-1 - (requestOffset % run.requests.length));
    if (request) {
      await deliverRequest(run, request);
    }
  },
  advanceClock(_run, { durationMs }) {
    server.clock.advance(durationMs);
  },
  async replacePairing(run) {
    await run.partner.client.delete(`/pairings/${run.pairingId}`).expect(204);
    run.model.limitAll(LEVEL_RANKS.off);
    run.pairingId = await pairUsers(run.walker, run.partner);
  },
};

const ACTION_WEIGHTS = {
  shareStride: 8,
  shareContinuously: 2,
  lowerStride: 5,
  lowerContinuous: 2,
  changeStrideState: 4,
  revokeLocation: 1,
  publishLocation: 10,
  replayRequest: 6,
  advanceClock: 4,
  replacePairing: 1,
};

const actionArbitrary = fc.record({
  type: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  isDelayed: fc.constantFrom(false, false, false, true),
  level: fc.constantFrom('approximate', 'precise', 'precise'),
  maxLevel: fc.constantFrom('off', 'approximate', 'approximate', 'precise'),
  liveRoute: fc.boolean(),
  state: fc.constantFrom('paused', 'arrived', 'ended'),
  requestOffset: fc.nat(8),
  durationMs: fc.constantFrom(30 * SECOND_MS, MINUTE_MS, 11 * MINUTE_MS, HOUR_MS, 2 * HOUR_MS),
});

async function startRun() {
  await server.pool.query('DELETE FROM rate_limits');
  const run = { ...(await createPairedUsers(server)), model: createConsentModel(), requests: [] };
  await startPreview(run.walker, PLUS_DURATION_MS);
  startStride(run);
  return run;
}

it(
  'never shows the partner more than consent allows, whatever the order of requests',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const observedStates = new Set();
    const actionsArbitrary = fc.array(actionArbitrary, { maxLength: 50, size: 'max' });
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const run = await startRun();
      const plusExpiryTime = server.clock.getDate().getTime() + PLUS_DURATION_MS;
      for (const action of actions) {
        await ACTION_HANDLERS[action.type](run, action);
        if (server.clock.getDate().getTime() >= plusExpiryTime) {
          run.model.limitAll(LEVEL_RANKS.approximate);
        }
        run.model.limitFixes();

        const location = await getPartnerLocation(run.partner);

        observedStates.add(location.state);
        expect(run.model.listViolations(location)).toEqual([]);
      }
    });

    await fc.assert(property, { seed: 20_260_310, numRuns: 100 });

    // Guards against a generator that never reaches the states in which a leak could occur.
    expect(observedStates.size).toBe(9);
  },
);
