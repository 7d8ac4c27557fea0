import { isLevelHigher } from '../src/domain/sharing';
import type { MockServer } from './mockServer';

type Fault = 'offline' | 'responseLost' | 'requestDelayed' | { status: number; body: object };

function getMinLevel(level, limit = level) {
  return isLevelHigher(level, limit) ? limit : level;
}

function createRefusal(code: string) {
  return { status: 403, body: { code } };
}

/** Serves the consent and location routes from memory, following the backend's protocol. */
export function mockConsentServer(server: MockServer, pairingId: string) {
  const consent = {
    consentVersion: 1,
    pairingId,
    shareSteps: true,
    continuousLevel: 'off',
    stride: null,
    plusExpiredAt: null,
  };
  const downgradeIds = new Set();
  const delayedRequests: (() => void)[] = [];
  const faults = new Map<string, Fault | null>();
  let storedFix = null;

  const isStrideOpen = () => ['active', 'paused'].includes(consent.stride?.state);
  const getStrideLevel = () => consent.stride?.level ?? 'off';
  const getVisibleLevel = () =>
    getStrideLevel() === 'off' ? consent.continuousLevel : getStrideLevel();
  const createConsentResponse = () => ({ body: JSON.parse(JSON.stringify(consent)) });

  function updateConsent(changes = {}) {
    Object.assign(consent, changes, { consentVersion: consent.consentVersion + 1 });
    const pausesContinuous =
      consent.stride?.state === 'paused' && consent.continuousLevel !== 'off';
    if (getStrideLevel() === 'off' && !pausesContinuous) consent.stride = null;
    if (getVisibleLevel() === 'off') storedFix = null;
  }

  function addRoute(route: string, handleRequest) {
    server.setResponse(route, (request) => {
      const fault = faults.get(route) ?? faults.get('*');
      if (!fault) return handleRequest(request);
      if (fault === 'offline') return 'networkError';
      if (fault === 'responseLost') handleRequest(request);
      if (fault === 'requestDelayed') delayedRequests.push(() => handleRequest(request));
      return typeof fault === 'string' ? 'timeout' : fault;
    });
  }

  function addDowngradeRoute(route: string, getChanges) {
    addRoute(route, (request) => {
      const { downgradeId } = request.body ?? request.query;
      if (!downgradeIds.has(downgradeId)) updateConsent(getChanges(request));
      downgradeIds.add(downgradeId);
      return createConsentResponse();
    });
  }

  addRoute('GET /consent', createConsentResponse);

  addRoute('PUT /consent', ({ body }) => {
    if (body.consentVersion !== consent.consentVersion) return createRefusal('consent_outdated');
    updateConsent({ ...body, plusExpiredAt: null });
    return createConsentResponse();
  });

  addRoute('PUT /location', ({ body }) => {
    if (body.consentVersion !== consent.consentVersion) return createRefusal('consent_outdated');
    if (getVisibleLevel() === 'off') return createRefusal('not_sharing');
    if (consent.stride?.state === 'arrived') consent.stride = null;
    storedFix = body.fix;
    return { status: 204 };
  });

  addDowngradeRoute('DELETE /location', () => ({ stride: null, continuousLevel: 'off' }));

  addDowngradeRoute('POST /consent/downgrades', ({ body }) => {
    const { stride } = consent;
    const limits = body.stride?.strideId === stride?.strideId ? body.stride : undefined;
    return {
      shareSteps: body.shareSteps ?? consent.shareSteps,
      continuousLevel: getMinLevel(consent.continuousLevel, body.continuous?.level),
      stride: stride && {
        ...stride,
        level: getMinLevel(stride.level, limits?.level),
        liveRoute: stride.liveRoute && limits?.liveRoute !== false,
      },
    };
  });

  addDowngradeRoute('PUT /strides/:strideId/state', ({ route, body: { state, ageMs } }) => {
    const strideId = route.split('/')[2];
    if (!isStrideOpen()) {
      const pausesContinuous = state === 'paused' && consent.continuousLevel !== 'off';
      return pausesContinuous
        ? { stride: { strideId, state, level: 'off', liveRoute: false } }
        : {};
    }
    if (consent.stride.strideId !== strideId) return {};
    if (state === 'paused') return { stride: { ...consent.stride, state } };
    const arrivedStride = {
      ...consent.stride,
      state,
      liveRoute: false,
      expiresInMs: 3_600_000 - ageMs,
    };
    return { stride: state === 'arrived' ? arrivedStride : null };
  });

  return {
    consent,
    getVisibleLevel,
    getStoredFix: () => storedFix,
    /** Changes consent on the server alone, as an expiry does. */
    updateConsent,
    /** Applies `fault` to `route`, or to every route. `null` removes it. */
    setFault: (fault: Fault | null, route = '*') => faults.set(route, fault),
    /** Handles the requests that `requestDelayed` held back, newest first. */
    deliverDelayedRequests: () =>
      delayedRequests
        .splice(0)
        .reverse()
        .forEach((handleRequest) => handleRequest()),
  };
}
