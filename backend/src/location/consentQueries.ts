import type { ClientBase } from 'pg';
import { createUnauthorizedError } from '../auth/authentication.js';
import { type Database, defineQuery, getOnlyRow } from '../database/query.js';
import type { Consent, StrideConsent } from './consent.js';
import type { ConsentView, SharingLevel } from './schemas.js';

type AccountSharing = Pick<ConsentView, 'pairingId' | 'shareSteps'>;

export interface ConsentRow extends Omit<Consent, 'stride'> {
  strideId: string | null;
  strideState: StrideConsent['state'] | null;
  strideLevel: SharingLevel;
  strideExpiresAt: Date | null;
  liveRoute: boolean;
}

/** The columns of `ConsentRow`, from `consents` joined to `pairing_members` on `user_id`. */
export const CONSENT_COLUMNS = `
  user_id AS "userId", version, pairing_id AS "pairingId", partner_id AS "partnerId",
  continuous_level AS "continuousLevel", stride_id AS "strideId", stride_state AS "strideState",
  stride_level AS "strideLevel", stride_expires_at AS "strideExpiresAt", live_route AS "liveRoute",
  live_route_version AS "liveRouteVersion", revoked_at AS "revokedAt",
  plus_expired_at AS "plusExpiredAt"`;

const selectConsentForUpdate = defineQuery<ConsentRow>(
  'selectConsentForUpdate',
  `SELECT ${CONSENT_COLUMNS} FROM consents LEFT JOIN pairing_members USING (user_id)
   WHERE user_id = $1 FOR UPDATE OF consents`,
);

const insertConsent = defineQuery(
  'insertConsent',
  `INSERT INTO consents (user_id) SELECT id FROM users WHERE id = $1 FOR KEY SHARE
   ON CONFLICT DO NOTHING`,
);

const updateConsent = defineQuery(
  'updateConsent',
  `UPDATE consents
   SET version = $2, continuous_level = $3, stride_id = $4, stride_state = $5, stride_level = $6,
       stride_expires_at = $7, live_route = $8, live_route_version = $9, revoked_at = $10,
       plus_expired_at = $11
   WHERE user_id = $1`,
);

const selectExpiredConsents = defineQuery<{ userId: string }>(
  'selectExpiredConsents',
  'SELECT user_id AS "userId" FROM consents WHERE stride_expires_at <= $1 OR revoked_at <= $2',
);

const selectAccountSharing = defineQuery<AccountSharing>(
  'selectAccountSharing',
  `SELECT pairing_id AS "pairingId", share_steps AS "shareSteps"
   FROM users LEFT JOIN pairing_members ON user_id = id WHERE id = $1`,
);

const updateShareSteps = defineQuery(
  'updateShareSteps',
  'UPDATE users SET share_steps = $2 WHERE id = $1',
);

const insertAppliedDowngrade = defineQuery(
  'insertAppliedDowngrade',
  `INSERT INTO applied_downgrades (user_id, downgrade_id, finished_stride_id, applied_at)
   VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING downgrade_id`,
);

const selectFinishedStride = defineQuery(
  'selectFinishedStride',
  'SELECT FROM applied_downgrades WHERE user_id = $1 AND finished_stride_id = $2 LIMIT 1',
);

const deleteAppliedDowngrades = defineQuery(
  'deleteAppliedDowngrades',
  'DELETE FROM applied_downgrades WHERE applied_at <= $1',
);

export function mapConsentRow(row: ConsentRow): Consent {
  const { strideId, strideState: state, strideLevel: level, strideExpiresAt: expiresAt } = row;
  return {
    userId: row.userId,
    version: row.version,
    pairingId: row.pairingId,
    partnerId: row.partnerId,
    stride:
      strideId && state ? { strideId, state, level, liveRoute: row.liveRoute, expiresAt } : null,
    continuousLevel: row.continuousLevel,
    liveRouteVersion: row.liveRouteVersion,
    revokedAt: row.revokedAt,
    plusExpiredAt: row.plusExpiredAt,
  };
}

/** Locks the user's consent row until the transaction ends, and creates it on first use. */
export async function lockConsent(client: ClientBase, userId: string): Promise<Consent> {
  const [row] = await selectConsentForUpdate(client, [userId]);
  if (row) {
    return mapConsentRow(row);
  }
  await insertConsent(client, [userId]);
  const [createdRow] = await selectConsentForUpdate(client, [userId]);
  if (!createdRow) {
    // The account was deleted after the request was authenticated.
    throw createUnauthorizedError();
  }
  return mapConsentRow(createdRow);
}

export async function saveConsent(client: ClientBase, consent: Consent): Promise<void> {
  const { stride } = consent;
  await updateConsent(client, [
    consent.userId,
    consent.version,
    consent.continuousLevel,
    stride?.strideId ?? null,
    stride?.state ?? null,
    stride?.level ?? 'off',
    stride?.expiresAt ?? null,
    stride?.liveRoute ?? false,
    consent.liveRouteVersion,
    consent.revokedAt,
    consent.plusExpiredAt,
  ]);
}

export async function listUserIdsWithExpiredConsent(
  database: Database,
  now: Date,
  revokedBefore: Date,
): Promise<string[]> {
  const rows = await selectExpiredConsents(database, [now, revokedBefore]);
  return rows.map((row) => row.userId);
}

/** The caller holds the consent lock, which blocks the deletion of the user. */
export async function getAccountSharing(
  client: ClientBase,
  userId: string,
): Promise<AccountSharing> {
  return getOnlyRow(await selectAccountSharing(client, [userId]));
}

export async function saveShareSteps(
  client: ClientBase,
  userId: string,
  shareSteps: boolean,
): Promise<void> {
  await updateShareSteps(client, [userId, shareSteps]);
}

interface DowngradeRecord {
  downgradeId: string;
  finishedStrideId?: string;
}

/** Returns false if `downgradeId` was recorded before. */
export async function recordDowngrade(
  client: ClientBase,
  userId: string,
  { downgradeId, finishedStrideId }: DowngradeRecord,
  now: Date,
): Promise<boolean> {
  const rows = await insertAppliedDowngrade(client, [userId, downgradeId, finishedStrideId, now]);
  return rows.length > 0;
}

export async function isStrideFinished(
  database: Database,
  userId: string,
  strideId: string,
): Promise<boolean> {
  const rows = await selectFinishedStride(database, [userId, strideId]);
  return rows.length > 0;
}

export async function deleteDowngradesAppliedBefore(database: Database, time: Date): Promise<void> {
  await deleteAppliedDowngrades(database, [time]);
}
