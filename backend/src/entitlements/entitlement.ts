import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '../database/query.js';
import { listEntitlementRows, type EntitlementRow } from './queries.js';
import type { Entitlements, SubscriptionStatus } from './schemas.js';

export const PREVIEW_DURATION_MS = 7 * millisecondsInDay;

/**
 * How long a renewable subscription counts past its expiry while the store has not said that it
 * ended. Expiry lowers consent permanently, so a late renewal or an outage must not trigger it.
 */
const RENEWAL_TOLERANCE_MS = millisecondsInDay;

export function isRenewable(status: SubscriptionStatus): boolean {
  return status === 'renewing' || status === 'gracePeriod';
}

function calculateRemainingMs(row: EntitlementRow, now: Date): number {
  const endTime =
    row.source === 'preview'
      ? row.startedAt.getTime() + PREVIEW_DURATION_MS
      : row.expiresAt.getTime() + (isRenewable(row.status) ? RENEWAL_TOLERANCE_MS : 0);
  return Math.max(0, endTime - now.getTime());
}

/** Runs one query, takes no lock and never calls a store, so it is safe in any transaction. */
export async function hasPlus(database: Database, userId: string, now: Date): Promise<boolean> {
  const rows = await listEntitlementRows(database, userId);
  return rows.some((row) => calculateRemainingMs(row, now) > 0);
}

/** Returns the longest-lasting entitlement of each source. Only the preview may be expired. */
export async function getEntitlements(
  database: Database,
  userId: string,
  now: Date,
): Promise<Entitlements> {
  const entitlements: Entitlements = { own: null, partner: null, preview: null };
  for (const row of await listEntitlementRows(database, userId)) {
    const remainingMs = calculateRemainingMs(row, now);
    const isLongest = remainingMs > (entitlements[row.source]?.remainingMs ?? 0);
    if (row.source === 'preview') {
      entitlements.preview = { remainingMs };
    } else if (row.source === 'partner' && isLongest) {
      entitlements.partner = { pairingId: row.pairingId, remainingMs };
    } else if (row.source === 'own' && isLongest) {
      const { store, plan, status, expiresAt } = row;
      entitlements.own = {
        store,
        plan,
        status,
        periodEndsAt: expiresAt.toISOString(),
        remainingMs,
      };
    }
  }
  return entitlements;
}
