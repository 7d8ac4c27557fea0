import type { RoutePoint } from '../../domain/route';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { decodeChunks, encodePoints } from './pointEncoding';

// A draft holds the points of a stride in progress, so that they survive the end of the process.
const DRAFT_PREFIX = 'route/draft/';
const SEGMENT_DIGIT_COUNT = 5;

async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

/** Writes a new key and rewrites none, so the cost does not depend on the length of the draft. */
export async function appendToDraft(
  storage: KeyValueStorage,
  strideId: string,
  points: readonly RoutePoint[],
): Promise<void> {
  const lastPoint = points.at(-1);
  if (!lastPoint) return;
  // Time increases within a segment, also when the device clock is set back.
  const sortKey = `${String(lastPoint.segment).padStart(SEGMENT_DIGIT_COUNT, '0')}/${lastPoint.time}`;
  await storage.setItem(`${DRAFT_PREFIX}${strideId}/${sortKey}`, encodePoints(points));
}

export async function readDraft(storage: KeyValueStorage, strideId: string): Promise<RoutePoint[]> {
  const entries = await storage.multiGet(await listKeys(storage, DRAFT_PREFIX + strideId));
  return decodeChunks(entries.map(([, value]) => value));
}

export async function deleteDraft(storage: KeyValueStorage, strideId: string): Promise<void> {
  await storage.multiRemove(await listKeys(storage, DRAFT_PREFIX + strideId));
}

export async function deleteAllDrafts(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove(await listKeys(storage, DRAFT_PREFIX));
}
