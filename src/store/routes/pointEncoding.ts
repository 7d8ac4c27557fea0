import type { RoutePoint } from '../../domain/route';

type EncodedPoint = [latE6: number, lngE6: number, time: number, segment: number];

/** Returns null for a missing or malformed value, so that one corrupt key affects no other. */
export function parseStoredJson(value: string | null): unknown {
  try {
    return JSON.parse(value ?? 'null');
  } catch {
    return null;
  }
}

function isEncodedPoint(value: unknown): value is EncodedPoint {
  return Array.isArray(value) && value.length === 4 && value.every(Number.isFinite);
}

export function encodePoints(points: readonly RoutePoint[]): string {
  return JSON.stringify(
    points.map(({ lat, lng, time, segment }): EncodedPoint => [
      Math.round(lat * 1e6),
      Math.round(lng * 1e6),
      time,
      segment,
    ]),
  );
}

/** Joins stored chunks. A corrupt chunk is skipped, and the points after it start a new segment. */
export function decodeChunks(chunks: readonly (string | null)[]): RoutePoint[] {
  const points: RoutePoint[] = [];
  let corruptChunkCount = 0;
  for (const chunk of chunks.map(parseStoredJson)) {
    if (!Array.isArray(chunk) || !chunk.every(isEncodedPoint)) {
      corruptChunkCount += 1;
      continue;
    }
    for (const [latE6, lngE6, time, segment] of chunk) {
      points.push({
        lat: latE6 / 1e6,
        lng: lngE6 / 1e6,
        time,
        segment: segment + corruptChunkCount,
      });
    }
  }
  return points;
}
