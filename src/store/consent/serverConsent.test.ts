import { advanceTime } from '../../../test/createTestStore';
import {
  createSharingWalker,
  createWalker,
  getSharingStatus,
  listSentFixes,
  MINUTE_MS,
  skipTime,
} from '../../../test/createWalker';
import { mockEntitlements, PARTNER_SUBSCRIPTION } from '../../../test/mockEntitlements';
import { delayResponse } from '../../../test/sessions';
import { PREVIEW_DURATION_MS } from '../../domain/entitlement';
import { resourceChanged } from '../events';
import { selectActiveStride } from '../stride/selectors';
import { finishStride, startStride } from '../stride/thunks';
import { selectConsent, selectConsentNotice } from './selectors';
import { setContinuousLevel, setShareSteps } from './thunks';

async function notifyConsentChange(app) {
  app.dispatch(resourceChanged('consent'));
  await advanceTime();
}

describe('consent from the server', () => {
  it('is lowered to the phone’s consent if it shares more', async () => {
    const { app, backend } = await createWalker();
    backend.updateConsent({ continuousLevel: 'precise' });

    await notifyConsentChange(app);

    expect(backend.getVisibleLevel()).toBe('off');
    expect(listSentFixes(app)).toEqual([]);
  });

  it('has a stride ended that the phone is not running', async () => {
    const { app, backend } = await createWalker();
    backend.updateConsent({ stride: { strideId: 'other', state: 'active', level: 'precise' } });

    await notifyConsentChange(app);

    expect(backend.consent.stride).toBeNull();
  });

  it('is discarded if a downgrade overtook the request', async () => {
    const { app, backend } = await createWalker();
    delayResponse(app, 'GET /consent', { body: { ...backend.consent } });
    await notifyConsentChange(app);

    await app.dispatch(setShareSteps(false));
    await advanceTime(6000);

    expect(selectConsent(app.getState()).shareSteps).toBe(false);
  });

  it('restores hidden steps on a new phone', async () => {
    const { app, backend } = await createWalker();
    backend.updateConsent({ shareSteps: false });

    await notifyConsentChange(app);

    expect(selectConsent(app.getState()).shareSteps).toBe(false);
  });
});

describe('a refused publish', () => {
  it('ends sharing and tells the walker if the server ended the opt-in', async () => {
    const { app, backend } = await createSharingWalker();

    backend.updateConsent({ stride: null });
    await advanceTime(30_000);

    expect(getSharingStatus(app)).toMatchObject({ level: 'off', hasPendingDowngrade: false });
    expect(selectConsentNotice(app.getState())).toBe('sharingStopped');
  });

  it('no longer shows its notice on the next stride', async () => {
    const { app, backend } = await createSharingWalker();
    backend.updateConsent({ stride: null });
    await advanceTime(30_000);
    await app.dispatch(finishStride('ended'));

    app.dispatch(startStride());

    expect(selectConsentNotice(app.getState())).toBeNull();
  });

  it('does not say that sharing has stopped while continuous sharing remains', async () => {
    const { app, backend } = await createSharingWalker();
    await app.dispatch(setContinuousLevel('precise'));

    backend.updateConsent({ stride: null });
    await advanceTime(30_000);

    expect(getSharingStatus(app)).toMatchObject({ mode: 'continuous', level: 'precise' });
    expect(selectConsentNotice(app.getState())).toBeNull();
  });

  it('ends sharing on both sides if no newer consent explains the 403', async () => {
    const { app, backend } = await createSharingWalker();

    backend.setFault({ status: 403, body: { code: 'not_sharing' } }, 'PUT /location');
    await advanceTime(30_000);

    expect(getSharingStatus(app).level).toBe('off');
    expect(backend.getVisibleLevel()).toBe('off');
  });

  it('ends sharing and keeps the stride after a 401', async () => {
    const { app, backend } = await createSharingWalker();

    backend.setFault({ status: 401, body: { code: 'unauthorized' } });
    await advanceTime(2 * MINUTE_MS);

    expect(listSentFixes(app)).toHaveLength(2);
    expect(getSharingStatus(app)).toMatchObject({ level: 'off', hasPendingDowngrade: false });
    expect(selectActiveStride(app.getState())).not.toBeNull();
  });

  it.each([
    [429, 'rate_limited'],
    [500, 'internal_error'],
  ])('keeps sharing after a %d', async (status, code) => {
    const { app, backend } = await createSharingWalker();

    backend.setFault({ status, body: { code } }, 'PUT /location');
    await advanceTime(MINUTE_MS);

    expect(getSharingStatus(app).level).toBe('approximate');
    expect(listSentFixes(app)).toHaveLength(3);
  });
});

describe('entitlement expiry', () => {
  it('continues as Approximate and tells the walker if the server applies it first', async () => {
    const { app, backend } = await createSharingWalker('precise');

    backend.updateConsent({
      stride: { ...backend.consent.stride, level: 'approximate' },
      plusExpiredAt: new Date().toISOString(),
    });
    await advanceTime(30_000);

    expect(backend.getStoredFix().level).toBe('approximate');
    expect(selectConsentNotice(app.getState())).toBe('plusExpired');
  });

  it('no longer says that Plus has ended once the partner subscribes', async () => {
    const { app, backend } = await createWalker();
    await app.dispatch(setContinuousLevel('precise'));
    backend.updateConsent({ continuousLevel: 'off', plusExpiredAt: new Date().toISOString() });
    await skipTime(app, PREVIEW_DURATION_MS);
    expect(selectConsentNotice(app.getState())).toBe('plusExpired');

    mockEntitlements(app.server, { partner: PARTNER_SUBSCRIPTION });
    app.dispatch(resourceChanged('entitlement'));
    await advanceTime();

    expect(selectConsentNotice(app.getState())).toBeNull();
  });

  it('keeps consent while only the entitlement stored on the phone has expired', async () => {
    const { app, backend } = await createWalker();
    await app.dispatch(setContinuousLevel('precise'));

    await skipTime(app, PREVIEW_DURATION_MS);

    expect(selectConsent(app.getState()).continuousLevel).toBe('precise');
    expect(backend.getVisibleLevel()).toBe('precise');
  });
});
