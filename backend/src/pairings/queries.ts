import { defineQuery, type Database } from '../database/query.js';

export interface PairingUser {
  id: string;
  displayName: string;
  /** The UTC offset that the user reported when confirming. Null until they confirm. */
  utcOffsetMinutes: number | null;
}

export interface Pairing {
  id: string;
  status: 'pending' | 'active' | 'ended';
  inviter: PairingUser;
  invitee: PairingUser | null;
  expiresAt: Date;
}

interface NewInvite {
  id: string;
  inviterId: string;
  inviteCodeHash: Buffer;
  createdAt: Date;
  expiresAt: Date;
}

/** A user's side of an active pairing. */
export interface Membership {
  pairingId: string;
  partnerId: string;
  startDate: string;
}

function buildUserSubquery(role: 'inviter' | 'invitee'): string {
  return `(SELECT json_build_object('id', users.id, 'displayName', display_name,
                                    'utcOffsetMinutes', ${role}_utc_offset_minutes)
           FROM users WHERE users.id = ${role}_id) AS ${role}`;
}

const PAIRING_COLUMNS = `id, status, expires_at AS "expiresAt",
  ${buildUserSubquery('inviter')}, ${buildUserSubquery('invitee')}`;

const selectPairingById = defineQuery<Pairing>(
  'selectPairingById',
  `SELECT ${PAIRING_COLUMNS} FROM pairings WHERE id = $1 AND $2 IN (inviter_id, invitee_id)`,
);

const selectPairingByCode = defineQuery<Pairing>(
  'selectPairingByCode',
  `SELECT ${PAIRING_COLUMNS} FROM pairings WHERE invite_code_hash = $1`,
);

const selectOpenPairings = defineQuery<Pairing>(
  'selectOpenPairings',
  `SELECT ${PAIRING_COLUMNS} FROM pairings
   WHERE (inviter_id = $1 OR invitee_id = $1) AND status IN ('pending', 'active')
   ORDER BY status = 'active' DESC, expires_at > $2 DESC, invitee_id IS NULL, expires_at DESC`,
);

const selectPairingForUpdate = defineQuery(
  'selectPairingForUpdate',
  'SELECT FROM pairings WHERE id = $1 FOR NO KEY UPDATE',
);

const insertPairing = defineQuery<{ id: string }>(
  'insertPairing',
  `INSERT INTO pairings (id, inviter_id, invite_code_hash, created_at, expires_at)
   VALUES ($1, $2, $3, $4, $5) ON CONFLICT (invite_code_hash) DO NOTHING RETURNING id`,
);

const updateInvitee = defineQuery(
  'updateInvitee',
  'UPDATE pairings SET invitee_id = $2, expires_at = $3 WHERE id = $1',
);

const updateConfirmation = defineQuery(
  'updateConfirmation',
  `UPDATE pairings
   SET inviter_utc_offset_minutes =
         CASE WHEN inviter_id = $2 THEN $3 ELSE inviter_utc_offset_minutes END,
       invitee_utc_offset_minutes =
         CASE WHEN invitee_id = $2 THEN $3 ELSE invitee_utc_offset_minutes END
   WHERE id = $1`,
);

const updatePairingToActive = defineQuery(
  'updatePairingToActive',
  `UPDATE pairings SET status = 'active', activated_at = $2 WHERE id = $1`,
);

const updatePairingToEnded = defineQuery(
  'updatePairingToEnded',
  `UPDATE pairings SET status = 'ended', ended_at = $2 WHERE id = $1`,
);

const deleteInactivePairings = defineQuery(
  'deleteInactivePairings',
  `DELETE FROM pairings WHERE status <> 'active' AND coalesce(ended_at, expires_at) < $1`,
);

const selectMembership = defineQuery<Membership>(
  'selectMembership',
  `SELECT pairing_id AS "pairingId", partner_id AS "partnerId", start_date AS "startDate"
   FROM pairing_members WHERE user_id = $1`,
);

const insertMembership = defineQuery(
  'insertMembership',
  'INSERT INTO pairing_members (user_id, partner_id, pairing_id, start_date) VALUES ($1, $2, $3, $4)',
);

const deleteMembershipsByPairing = defineQuery(
  'deleteMembershipsByPairing',
  'DELETE FROM pairing_members WHERE pairing_id = $1',
);

/** Returns null unless `userId` is the inviter or the invitee. */
export async function findOwnPairing(
  database: Database,
  pairingId: string,
  userId: string,
): Promise<Pairing | null> {
  const [pairing] = await selectPairingById(database, [pairingId, userId]);
  return pairing ?? null;
}

export async function findPairingByCode(
  database: Database,
  inviteCodeHash: Buffer,
): Promise<Pairing | null> {
  const [pairing] = await selectPairingByCode(database, [inviteCodeHash]);
  return pairing ?? null;
}

/** Returns the pairings that have not ended, in the order active, joined, unused, expired. */
export function listOpenPairings(
  database: Database,
  userId: string,
  now: Date,
): Promise<Pairing[]> {
  return selectOpenPairings(database, [userId, now]);
}

export async function lockPairing(database: Database, pairingId: string): Promise<void> {
  await selectPairingForUpdate(database, [pairingId]);
}

/** Returns false if another pairing has the same code. */
export async function saveInvite(database: Database, invite: NewInvite): Promise<boolean> {
  const { id, inviterId, inviteCodeHash, createdAt, expiresAt } = invite;
  const rows = await insertPairing(database, [id, inviterId, inviteCodeHash, createdAt, expiresAt]);
  return rows.length > 0;
}

export async function saveInvitee(
  database: Database,
  pairingId: string,
  inviteeId: string,
  expiresAt: Date,
): Promise<void> {
  await updateInvitee(database, [pairingId, inviteeId, expiresAt]);
}

export async function saveConfirmation(
  database: Database,
  pairingId: string,
  userId: string,
  utcOffsetMinutes: number,
): Promise<void> {
  await updateConfirmation(database, [pairingId, userId, utcOffsetMinutes]);
}

export async function markPairingActive(
  database: Database,
  pairingId: string,
  now: Date,
): Promise<void> {
  await updatePairingToActive(database, [pairingId, now]);
}

export async function markPairingEnded(
  database: Database,
  pairingId: string,
  now: Date,
): Promise<void> {
  await updatePairingToEnded(database, [pairingId, now]);
}

/** Deletes the pairings that ended or expired before `cutoff`. */
export async function deletePairingsBefore(database: Database, cutoff: Date): Promise<void> {
  await deleteInactivePairings(database, [cutoff]);
}

export async function findMembership(
  database: Database,
  userId: string,
): Promise<Membership | null> {
  const [membership] = await selectMembership(database, [userId]);
  return membership ?? null;
}

export async function saveMembership(
  database: Database,
  userId: string,
  { partnerId, pairingId, startDate }: Membership,
): Promise<void> {
  await insertMembership(database, [userId, partnerId, pairingId, startDate]);
}

export async function deleteMemberships(database: Database, pairingId: string): Promise<void> {
  await deleteMembershipsByPairing(database, [pairingId]);
}
