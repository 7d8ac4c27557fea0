import { defineQuery, type Database } from '../database/query.js';
import { idSchema } from '../http/schemas.js';
import type { Plan, Store, SubscriptionStatus } from './schemas.js';

export interface SubscriptionKey {
  store: Store;
  purchaseId: string;
}

interface SubscriptionRow {
  store: Store;
  plan: Plan;
  status: Exclude<SubscriptionStatus, 'inactive'>;
  expiresAt: Date;
}

export type EntitlementRow =
  | (SubscriptionRow & { source: 'own' })
  | (SubscriptionRow & { source: 'partner'; pairingId: string })
  | { source: 'preview'; startedAt: Date };

interface SubscriptionUpdate extends SubscriptionKey {
  userId: string;
  /** Whether `userId` replaces the owner of an existing row. */
  shouldReplaceOwner: boolean;
  plan: Plan;
  status: SubscriptionStatus;
  expiresAt: Date;
  checkedAt: Date;
  nextCheckAt: Date | null;
}

const selectEntitlementRows = defineQuery<EntitlementRow>(
  'selectEntitlementRows',
  `SELECT 'own' AS source, store, plan, status, expires_at AS "expiresAt",
          NULL::uuid AS "pairingId", NULL::timestamptz AS "startedAt"
   FROM subscriptions WHERE user_id = $1 AND status <> 'inactive'
   UNION ALL
   SELECT 'partner', store, plan, status, expires_at, member.pairing_id, NULL
   FROM pairing_members member JOIN subscriptions ON subscriptions.user_id = member.partner_id
   WHERE member.user_id = $1 AND status <> 'inactive'
   UNION ALL
   SELECT 'preview', NULL, NULL, NULL, NULL, NULL, started_at FROM previews WHERE user_id = $1`,
);

/** Returns the user's preview and the couple's subscriptions, without regard to their expiry. */
export function listEntitlementRows(database: Database, userId: string): Promise<EntitlementRow[]> {
  return selectEntitlementRows(database, [userId]);
}

const upsertPreview = defineQuery(
  'upsertPreview',
  `INSERT INTO previews (user_id, started_at) SELECT id, $2 FROM users WHERE id = $1
   ON CONFLICT (user_id) DO UPDATE SET started_at = LEAST(previews.started_at, excluded.started_at)`,
);

/** Keeps the earlier of `startedAt` and the stored start. */
export async function savePreviewStart(
  database: Database,
  userId: string,
  startedAt: Date,
): Promise<void> {
  await upsertPreview(database, [userId, startedAt]);
}

const selectSubscriptionOwner = defineQuery<{ userId: string }>(
  'selectSubscriptionOwner',
  'SELECT user_id AS "userId" FROM subscriptions WHERE store = $1 AND purchase_id = $2',
);

export async function findSubscriptionOwnerId(
  database: Database,
  { store, purchaseId }: SubscriptionKey,
): Promise<string | null> {
  const [owner] = await selectSubscriptionOwner(database, [store, purchaseId]);
  return owner?.userId ?? null;
}

const selectAccountTokenUser = defineQuery<{ id: string }>(
  'selectAccountTokenUser',
  'SELECT id FROM users WHERE id = $1',
);

export async function findUserIdByAccountToken(
  database: Database,
  accountToken: string | null,
): Promise<string | null> {
  // Google Play accepts any text as the token, and PostgreSQL rejects a malformed uuid.
  if (!idSchema.safeParse(accountToken).success) {
    return null;
  }
  const [user] = await selectAccountTokenUser(database, [accountToken]);
  return user?.id ?? null;
}

const upsertSubscription = defineQuery(
  'upsertSubscription',
  `INSERT INTO subscriptions
     (store, purchase_id, user_id, plan, status, expires_at, checked_at, next_check_at)
   SELECT $1, $2, id, $5, $6, $7, $8, $9 FROM users WHERE id = $3
   ON CONFLICT (store, purchase_id) DO UPDATE SET
     user_id = CASE WHEN $4 THEN excluded.user_id ELSE subscriptions.user_id END,
     plan = excluded.plan, status = excluded.status, expires_at = excluded.expires_at,
     checked_at = excluded.checked_at, next_check_at = excluded.next_check_at
   WHERE subscriptions.checked_at <= excluded.checked_at AND NOT subscriptions.is_replaced`,
);

/** Changes nothing if the stored row is replaced or has a later `checkedAt`. */
export async function saveSubscription(
  database: Database,
  update: SubscriptionUpdate,
): Promise<void> {
  await upsertSubscription(database, [
    update.store,
    update.purchaseId,
    update.userId,
    update.shouldReplaceOwner,
    update.plan,
    update.status,
    update.expiresAt,
    update.checkedAt,
    update.nextCheckAt,
  ]);
}

const updateSubscriptionToInactive = defineQuery(
  'updateSubscriptionToInactive',
  `UPDATE subscriptions SET status = 'inactive', checked_at = $3, next_check_at = NULL
   WHERE store = $1 AND purchase_id = $2 AND checked_at <= $3`,
);

export async function deactivateSubscription(
  database: Database,
  { store, purchaseId }: SubscriptionKey,
  checkedAt: Date,
): Promise<void> {
  await updateSubscriptionToInactive(database, [store, purchaseId, checkedAt]);
}

const updateSubscriptionToReplaced = defineQuery(
  'updateSubscriptionToReplaced',
  `UPDATE subscriptions SET status = 'inactive', is_replaced = true, next_check_at = NULL
   WHERE store = $1 AND purchase_id = $2`,
);

export async function markSubscriptionReplaced(
  database: Database,
  { store, purchaseId }: SubscriptionKey,
): Promise<void> {
  await updateSubscriptionToReplaced(database, [store, purchaseId]);
}

const updateDueSubscriptions = defineQuery<SubscriptionKey>(
  'updateDueSubscriptions',
  `UPDATE subscriptions SET next_check_at = $2
   WHERE (store, purchase_id) IN (
     SELECT store, purchase_id FROM subscriptions WHERE next_check_at <= $1
     ORDER BY next_check_at LIMIT $3 FOR UPDATE SKIP LOCKED)
   RETURNING store, purchase_id AS "purchaseId"`,
);

/** Returns subscriptions due at `now`, and hides them from other processes until `retryAt`. */
export function claimDueSubscriptions(
  database: Database,
  { now, retryAt, maxCount }: { now: Date; retryAt: Date; maxCount: number },
): Promise<SubscriptionKey[]> {
  return updateDueSubscriptions(database, [now, retryAt, maxCount]);
}
