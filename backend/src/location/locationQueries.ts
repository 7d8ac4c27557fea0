import type { ClientBase } from 'pg';
import { type Database, defineQuery } from '../database/query.js';
import type { Consent, LatestLocation } from './consent.js';
import { CONSENT_COLUMNS, type ConsentRow, mapConsentRow } from './consentQueries.js';
import { decryptPoint, encryptPoint } from './encryption.js';

interface LocationRow extends Omit<LatestLocation, 'point'> {
  encryptedPoint: Buffer | null;
}

/** A consent and its location, read by one statement so that they are consistent. */
export interface SharingSnapshot {
  consent: Consent;
  location: LatestLocation | null;
}

const LOCATION_COLUMNS = `
  encrypted_point AS "encryptedPoint", recorded_at AS "recordedAt",
  consent_version AS "consentVersion", sequence, next_publish_at AS "nextPublishAt"`;

const selectLocation = defineQuery<LocationRow>(
  'selectLocation',
  `SELECT ${LOCATION_COLUMNS} FROM latest_locations WHERE user_id = $1`,
);

const selectPartnerSnapshot = defineQuery<ConsentRow & (LocationRow | { recordedAt: null })>(
  'selectPartnerSnapshot',
  `SELECT ${CONSENT_COLUMNS}, ${LOCATION_COLUMNS}
   FROM pairing_members JOIN consents USING (user_id) LEFT JOIN latest_locations USING (user_id)
   WHERE partner_id = $1`,
);

const upsertLocation = defineQuery(
  'upsertLocation',
  `INSERT INTO latest_locations
     (user_id, encrypted_point, recorded_at, consent_version, sequence, next_publish_at)
   VALUES ($1, $2, $3, $4, $5, $6)
   ON CONFLICT (user_id) DO UPDATE
   SET encrypted_point = $2, recorded_at = $3, consent_version = $4, sequence = $5,
       next_publish_at = $6`,
);

const deleteLocationRow = defineQuery(
  'deleteLocationRow',
  'DELETE FROM latest_locations WHERE user_id = $1',
);

// SKIP LOCKED avoids a deadlock with a transaction that deletes both partners' rows.
const deleteExpiredLocationRows = defineQuery(
  'deleteExpiredLocationRows',
  `DELETE FROM latest_locations WHERE user_id IN
     (SELECT user_id FROM latest_locations WHERE recorded_at <= $1 FOR UPDATE SKIP LOCKED)`,
);

function mapLocationRow(key: Buffer, userId: string, row: LocationRow): LatestLocation {
  return {
    point: row.encryptedPoint && decryptPoint(key, userId, row.encryptedPoint),
    recordedAt: row.recordedAt,
    consentVersion: row.consentVersion,
    sequence: row.sequence,
    nextPublishAt: row.nextPublishAt,
  };
}

export async function findLocation(
  database: Database,
  key: Buffer,
  userId: string,
): Promise<LatestLocation | null> {
  const [row] = await selectLocation(database, [userId]);
  return row ? mapLocationRow(key, userId, row) : null;
}

/** Returns the snapshot of the user who is actively paired with `viewerId`. */
export async function findPartnerSnapshot(
  database: Database,
  key: Buffer,
  viewerId: string,
): Promise<SharingSnapshot | null> {
  const [row] = await selectPartnerSnapshot(database, [viewerId]);
  if (!row) {
    return null;
  }
  return {
    consent: mapConsentRow(row),
    location: row.recordedAt === null ? null : mapLocationRow(key, row.userId, row),
  };
}

export async function saveLocation(
  client: ClientBase,
  key: Buffer,
  userId: string,
  location: LatestLocation,
): Promise<void> {
  await upsertLocation(client, [
    userId,
    location.point && encryptPoint(key, userId, location.point),
    location.recordedAt,
    location.consentVersion,
    location.sequence,
    location.nextPublishAt,
  ]);
}

export async function deleteLocation(client: ClientBase, userId: string): Promise<void> {
  await deleteLocationRow(client, [userId]);
}

export async function deleteLocationsRecordedBefore(database: Database, time: Date): Promise<void> {
  await deleteExpiredLocationRows(database, [time]);
}
