import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { ClientBase } from 'pg';
import type { AppContext } from '../AppContext.js';
import { lockUsers } from '../account/queries.js';
import type { Database } from '../database/query.js';
import { runTransaction } from '../database/transaction.js';
import { hasPlus } from '../entitlements/entitlement.js';
import { type Consent, getOpenStride, requiresPlus } from './consent.js';
import {
  deleteDowngradesAppliedBefore,
  listUserIdsWithExpiredConsent,
  lockConsent,
} from './consentQueries.js';
import { replaceConsent, writeConsent } from './consentWriter.js';
import { emitConsentChanged } from './events.js';
import { DOWNGRADE_ID_TTL_MS, FINAL_STATE_TTL_MS, POINT_TTL_MS } from './limits.js';
import { deleteLocationsRecordedBefore } from './locationQueries.js';
import { applyTimeExpiry, limitToFreeTier } from './transitions.js';

interface Expiry {
  kind: 'entitlement' | 'strideConsent' | 'finalState';
  remainingConsent: Consent;
}

export interface ConsentTransaction {
  client: ClientBase;
  /** Locked, and with every expiry up to `now` applied. */
  consent: Consent;
  now: Date;
}

export async function findDueExpiry(
  database: Database,
  consent: Consent,
  now: Date,
): Promise<Expiry | null> {
  const remainingConsent = applyTimeExpiry(consent, now);
  if (requiresPlus(remainingConsent) && !(await hasPlus(database, consent.userId, now))) {
    return { kind: 'entitlement', remainingConsent: limitToFreeTier(remainingConsent, now) };
  }
  if (remainingConsent === consent) {
    return null;
  }
  return { kind: getOpenStride(consent) ? 'strideConsent' : 'finalState', remainingConsent };
}

async function applyDueExpiry(
  context: AppContext,
  { client, consent, now }: ConsentTransaction,
): Promise<Expiry | null> {
  const expiry = await findDueExpiry(client, consent, now);
  if (!expiry) {
    return null;
  }
  // A final state permits no publish, so its expiry need not invalidate the phone's version.
  const save = expiry.kind === 'finalState' ? replaceConsent : writeConsent;
  await save(context, client, consent, expiry.remainingConsent);
  await emitConsentChanged(client, consent.userId);
  return expiry;
}

/**
 * Runs `operation` while holding the user's consent lock. A due expiry is first committed in a
 * transaction of its own, so that an `operation` that throws does not roll it back.
 * Set `locksUser` if `operation` updates the users row, which precedes consent in the lock order.
 */
export async function runConsentTransaction<Result>(
  context: AppContext,
  userId: string,
  operation: (transaction: ConsentTransaction) => Promise<Result> | Result,
  options = { locksUser: false },
): Promise<Result> {
  const outcome = await runTransaction(context.pool, async (client) => {
    if (options.locksUser) {
      await lockUsers(client, [userId]);
    }
    const consent = await lockConsent(client, userId);
    const transaction = { client, consent, now: context.clock.getDate() };
    const expiry = await applyDueExpiry(context, transaction);
    return expiry ?? { result: await operation(transaction) };
  });
  if ('result' in outcome) {
    return outcome.result;
  }
  if (outcome.kind === 'entitlement') {
    context.notifier.notify(userId, { kind: 'preciseDropped' });
  }
  return runConsentTransaction(context, userId, operation, options);
}

export function commitDueExpiry(context: AppContext, userId: string): Promise<void> {
  return runConsentTransaction(context, userId, () => undefined);
}

/**
 * Lowers the consent of each user who has lost Plus, and returns their ids. Call it before an
 * entitlement write, so that regaining Plus raises nothing, and again after the write.
 */
export async function applyEntitlementExpiry(
  context: AppContext,
  client: ClientBase,
  userIds: string[],
): Promise<string[]> {
  const loweredUserIds = [];
  for (const userId of userIds.toSorted()) {
    const consent = await lockConsent(client, userId);
    const expiry = await applyDueExpiry(context, { client, consent, now: context.clock.getDate() });
    if (expiry?.kind === 'entitlement') {
      loweredUserIds.push(userId);
    }
  }
  return loweredUserIds;
}

/** Deletes expired data. Reads apply expiry themselves, so visibility does not depend on it. */
export async function sweepLocations(context: AppContext): Promise<void> {
  const { pool } = context;
  const now = context.clock.getDate();
  context.liveRouteRelay.deleteExpiredPoints(now);
  await deleteLocationsRecordedBefore(pool, subMilliseconds(now, POINT_TTL_MS));
  await deleteDowngradesAppliedBefore(pool, subMilliseconds(now, DOWNGRADE_ID_TTL_MS));

  const revokedBefore = subMilliseconds(now, FINAL_STATE_TTL_MS);
  for (const userId of await listUserIdsWithExpiredConsent(pool, now, revokedBefore)) {
    await commitDueExpiry(context, userId);
  }
}
