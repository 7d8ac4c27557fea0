import type { AppContext } from '../AppContext.js';
import { ApiError } from '../http/ApiError.js';
import { getGrant, getOpenStride } from './consent.js';
import { saveConsent } from './consentQueries.js';
import { assertCurrentVersion } from './consentService.js';
import { createLocationEvent, emitConsentChanged } from './events.js';
import { runConsentTransaction } from './expiry.js';
import { findLocation, savePublishedLocation } from './locationQueries.js';
import { createLocation, decidePublish, freezePoint } from './publishRules.js';
import type { LocationUpdate } from './schemas.js';

/** Overwrites the user's one latest location, if current consent covers `update`. */
export function publishLocation(
  context: AppContext,
  userId: string,
  update: LocationUpdate,
): Promise<void> {
  const { locationKey } = context.settings;
  return runConsentTransaction(context, userId, async ({ client, consent, now }) => {
    assertCurrentVersion(consent, update.consentVersion);
    const openConsent = { ...consent, stride: getOpenStride(consent) };
    const grant = getGrant(openConsent);
    if (!grant || !consent.partnerId) {
      throw new ApiError(403, 'not_sharing', 'Neither a stride nor continuous sharing is on');
    }

    const received = createLocation(update, grant, now);
    const hasFinishedStride = consent.stride !== openConsent.stride;
    if (hasFinishedStride && !received.point) {
      // Only a continuous point replaces the arrived or ended state.
      return;
    }

    const stored = await findLocation(client, locationKey, userId);
    const isFrozen = stored !== null && consent.stride?.state === 'paused';
    const decision = decidePublish(
      isFrozen ? freezePoint(received, stored, now) : received,
      stored,
      now,
    );
    if (decision.action === 'ignore') {
      return;
    }
    if (decision.action === 'throttle') {
      const { retryAfterMs } = decision;
      const message = `The next ${grant.mode} location is due in ${retryAfterMs} ms`;
      throw new ApiError(429, 'rate_limited', message, { retryAfterMs });
    }

    if (hasFinishedStride) {
      await saveConsent(client, openConsent);
      await emitConsentChanged(client, userId);
    }
    const event = createLocationEvent(openConsent, consent.partnerId);
    await savePublishedLocation(client, locationKey, decision.location, event);
  });
}
