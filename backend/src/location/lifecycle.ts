import type { ClientBase } from 'pg';
import type { AppContext } from '../AppContext.js';
import { getGrant } from './consent.js';
import { lockConsent } from './consentQueries.js';
import { writeConsent } from './consentWriter.js';
import { emitConsentChanged } from './events.js';
import { applyRevoke, applyTimeExpiry, clearConsent } from './transitions.js';

/** Revokes location in the transaction that ends a session. */
export async function handleSessionEnd(
  context: AppContext,
  client: ClientBase,
  userId: string,
): Promise<void> {
  const consent = await lockConsent(client, userId);
  const now = context.clock.getDate();
  // Showing the revoked state when nothing was shared would only disclose the sign-out.
  const isSharing = getGrant(applyTimeExpiry(consent, now)) !== null;
  await writeConsent(context, client, consent, isSharing ? applyRevoke(consent, now) : consent);
}

/** Turns location off for both users in the transaction that starts or ends their pairing. */
export async function resetConsents(
  context: AppContext,
  client: ClientBase,
  userIds: string[],
): Promise<void> {
  for (const userId of userIds.toSorted()) {
    const consent = await lockConsent(client, userId);
    await writeConsent(context, client, consent, clearConsent(consent));
    await emitConsentChanged(client, userId);
  }
}
