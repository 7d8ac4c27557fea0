import type { ClientBase } from 'pg';
import { type Database, defineQuery } from '../database/query.js';
import { EVENT_CHANNEL } from '../realtime/events.js';
import type { Consent, LatestLocation } from './consent.js';
import { CONSENT_COLUMNS, type ConsentRow, mapConsentRow } from './consentQueries.js';
import { decryptPoint, encryptPoint } from './encryption.js';
import type { LocationEvent } from './events.js';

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

const UPSERT_LOCATION = `
  INSERT INTO latest_locations
    (user_id, encrypted_point, recorded_at, consent_version, sequence, next_publish_at)
  VALUES ($1, $2, $3, $4, $5, $6)
  ON CONFLICT (user_id) DO UPDATE
  SET encrypted_point = $2, recorded_at = $3, consent_version = $4, sequence = $5,
      next_publish_at = $6`;

const upsertLocation = defineQuery('upsertLocation', UPSERT_LOCATION);

// Commits that send a NOTIFY run one at a time across the database server, WAL flush included.
// A publish skips that flush, since a crash empties latest_locations in any case.
const upsertPublishedLocation = defineQuery(
  'upsertPublishedLocation',
  `WITH upserted AS (${UPSERT_LOCATION})
   SELECT pg_notify('${EVENT_CHANNEL}', $7), set_config('synchronous_commit', 'off', true)`,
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

function createUpsertValues(key: Buffer, userId: string, location: LatestLocation): unknown[] {
  return [
    userId,
    location.point && encryptPoint(key, userId, location.point),
    location.recordedAt,
    location.consentVersion,
    location.sequence,
    location.nextPublishAt,
  ];
}

export async function saveLocation(
  client: ClientBase,
  key: Buffer,
  userId: string,
  location: LatestLocation,
): Promise<void> {
  await upsertLocation(client, createUpsertValues(key, userId, location));
}

/**
 * Saves the walker's `location` and emits `event` in one round trip. The transaction then commits
 * asynchronously, so it must contain no consent downgrade.
 */
export async function savePublishedLocation(
  client: ClientBase,
  key: Buffer,
  location: LatestLocation,
  event: LocationEvent,
): Promise<void> {
  const values = createUpsertValues(key, event.walkerId, location);
  await upsertPublishedLocation(client, [...values, JSON.stringify(event)]);
}

export async function deleteLocation(client: ClientBase, userId: string): Promise<void> {
  await deleteLocationRow(client, [userId]);
}

export async function deleteLocationsRecordedBefore(database: Database, time: Date): Promise<void> {
  await deleteExpiredLocationRows(database, [time]);
}
