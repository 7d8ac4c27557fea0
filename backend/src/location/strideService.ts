import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { AppContext } from '../AppContext.js';
import { type Consent, getGrant, getOpenStride } from './consent.js';
import { isStrideFinished, recordDowngrade } from './consentQueries.js';
import { createConsentView } from './consentService.js';
import { writeConsent } from './consentWriter.js';
import { type ConsentTransaction, runConsentTransaction } from './expiry.js';
import { STALE_AFTER_MS } from './limits.js';
import { saveLocation } from './locationQueries.js';
import { createLocation } from './publishRules.js';
import type { ConsentView, LocationFix, StrideStateChange } from './schemas.js';
import { applyFinish, applyPause, applyTimeExpiry } from './transitions.js';

async function applyStateChange(
  { client, consent, now }: ConsentTransaction,
  strideId: string,
  { state, ageMs = 0 }: StrideStateChange,
): Promise<Consent> {
  if (state === 'paused') {
    const isFinished = await isStrideFinished(client, consent.userId, strideId);
    return isFinished ? consent : applyPause(consent, strideId);
  }
  const finishedConsent = applyFinish(consent, {
    strideId,
    state: state === 'arrived' ? 'arrived' : 'ended',
    finishedAt: subMilliseconds(now, ageMs),
  });
  // The final state of a request that was queued offline may have expired already.
  return applyTimeExpiry(finishedConsent, now);
}

/** A stale fix is not stored, because it would mark an earlier position as the destination. */
async function saveArrivalPoint(
  { settings }: AppContext,
  { client, consent, now }: ConsentTransaction,
  fix: LocationFix,
): Promise<void> {
  const grant = getGrant(consent);
  if (grant && fix.ageMs <= STALE_AFTER_MS.stride) {
    const update = { consentVersion: consent.version, sequence: -1, fix };
    await saveLocation(
      client,
      settings.locationKey,
      consent.userId,
      createLocation(update, grant, now),
    );
  }
}

/** Applies Pause, Arrive, Stop or End. Each is a consent downgrade. */
export async function changeStrideState(
  context: AppContext,
  userId: string,
  strideId: string,
  change: StrideStateChange,
): Promise<ConsentView> {
  const downgrade = {
    downgradeId: change.downgradeId,
    finishedStrideId: change.state === 'paused' ? undefined : strideId,
  };
  const result = await runConsentTransaction(context, userId, async (transaction) => {
    const { client, consent: previous, now } = transaction;
    if (!(await recordDowngrade(client, userId, downgrade, now))) {
      return { view: await createConsentView(transaction), arrivalRecipientId: null };
    }
    const next = await applyStateChange(transaction, strideId, change);
    const consent = await writeConsent(context, client, previous, next);
    const hasArrived = getOpenStride(previous) !== null && consent.stride?.state === 'arrived';
    if (hasArrived && change.fix) {
      await saveArrivalPoint(context, { client, consent, now }, change.fix);
    }
    return {
      view: await createConsentView({ client, consent, now }),
      arrivalRecipientId: hasArrived ? consent.partnerId : null,
    };
  });
  if (result.arrivalRecipientId) {
    context.notifier.notify(result.arrivalRecipientId, { kind: 'partnerArrived' });
  }
  return result.view;
}
