import type { Route, RoutePoint, RouteSummary } from '../../domain/route';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { decodeChunks, encodePoints, parseStoredJson } from './pointEncoding';

// route/summary/<ownerId>/<startedAt>/<routeId> holds a summary. The sorted keys are the index, so
// no single value lists every route. route/points/<routeId>/<chunkIndex> holds the points.
const POINTS_PREFIX = 'route/points/';
const POINTS_PER_CHUNK = 500;

/** The account that owns a route, or null before the phone's first sign-in. */
export type OwnerId = string | null;

function getSummaryPrefix(ownerId: OwnerId): string {
  return `route/summary/${ownerId ?? 'anonymous'}/`;
}

function getSummaryKey(ownerId: OwnerId, { startedAt, id }: RouteSummary): string {
  return `${getSummaryPrefix(ownerId)}${new Date(startedAt).toISOString()}/${id}`;
}

function getChunkKeys({ id, pointCount }: RouteSummary): string[] {
  const length = Math.ceil(pointCount / POINTS_PER_CHUNK);
  return Array.from({ length }, (_, chunkIndex) => `${POINTS_PREFIX}${id}/${chunkIndex}`);
}

function filterSummaryKeys(keys: readonly string[], ownerId: OwnerId): string[] {
  const prefix = getSummaryPrefix(ownerId);
  return keys.filter((key) => key.startsWith(prefix));
}

function isRouteSummary(value: unknown): value is RouteSummary {
  return typeof value === 'object' && value !== null && 'id' in value && 'thumbnail' in value;
}

/**
 * Assigns the routes that have no owner to `ownerId`, and returns all summary keys of `ownerId`,
 * newest first. The next call completes an interrupted assignment.
 */
export async function claimSummaryKeys(
  storage: KeyValueStorage,
  ownerId: OwnerId,
): Promise<string[]> {
  const allKeys = await storage.getAllKeys();
  const ownedKeys = new Set(filterSummaryKeys(allKeys, ownerId));
  for (const anonymousKey of ownerId === null ? [] : filterSummaryKeys(allKeys, null)) {
    const ownedKey = anonymousKey.replace(getSummaryPrefix(null), getSummaryPrefix(ownerId));
    const value = await storage.getItem(anonymousKey);
    if (value !== null) await storage.setItem(ownedKey, value);
    await storage.removeItem(anonymousKey);
    ownedKeys.add(ownedKey);
  }
  return [...ownedKeys].sort().reverse();
}

/** Skips the summaries that are missing or corrupt. */
export async function readSummaries(
  storage: KeyValueStorage,
  summaryKeys: readonly string[],
): Promise<RouteSummary[]> {
  const entries = await storage.multiGet(summaryKeys);
  return entries.map(([, value]) => parseStoredJson(value)).filter(isRouteSummary);
}

/** Returns fewer than `summary.pointCount` points if a chunk is corrupt. */
export async function readPoints(
  storage: KeyValueStorage,
  summary: RouteSummary,
): Promise<RoutePoint[]> {
  const entries = await storage.multiGet(getChunkKeys(summary));
  return decodeChunks(entries.map(([, value]) => value));
}

/** Writes the summary last, so that a listed route always has its points. */
export async function writeRoute(
  storage: KeyValueStorage,
  ownerId: OwnerId,
  { summary, points }: Route,
): Promise<void> {
  const chunkKeys = getChunkKeys(summary);
  try {
    for (const [chunkIndex, key] of chunkKeys.entries()) {
      const startIndex = chunkIndex * POINTS_PER_CHUNK;
      await storage.setItem(
        key,
        encodePoints(points.slice(startIndex, startIndex + POINTS_PER_CHUNK)),
      );
    }
    await storage.setItem(getSummaryKey(ownerId, summary), JSON.stringify(summary));
  } catch (error) {
    await removeRoute(storage, ownerId, summary);
    throw error;
  }
}

export function removeRoute(
  storage: KeyValueStorage,
  ownerId: OwnerId,
  summary: RouteSummary,
): Promise<void> {
  return storage.multiRemove([getSummaryKey(ownerId, summary), ...getChunkKeys(summary)]);
}

/** Works from the keys alone, so that it also removes routes whose summary is corrupt. */
export async function removeAllRoutes(storage: KeyValueStorage, ownerId: OwnerId): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const summaryKeys = [...new Set([ownerId, null])].flatMap((id) => filterSummaryKeys(allKeys, id));
  const routeIds = new Set(summaryKeys.map((key) => key.split('/').at(-1)));
  const chunkKeys = allKeys.filter(
    (key) => key.startsWith(POINTS_PREFIX) && routeIds.has(key.split('/').at(-2)),
  );
  await storage.multiRemove([...chunkKeys, ...summaryKeys]);
}

export async function removeRoutesOfAllOwners(storage: KeyValueStorage): Promise<void> {
  const allKeys = await storage.getAllKeys();
  await storage.multiRemove(allKeys.filter((key) => key.startsWith('route/')));
}
