import { snapToGrid } from './grid.js';
import type { Coordinates, PointLevel } from './schemas.js';

const MIN_APPROXIMATE_ACCURACY_M = 1000;

export interface Point extends Coordinates {
  accuracyM: number;
  level: PointLevel;
}

/** Returns `point` at the lower of its own level and `maxLevel`. */
export function limitPointLevel(point: Point, maxLevel: PointLevel): Point {
  const { latitude, longitude, accuracyM, level } = point;
  if (level === 'precise' && maxLevel === 'precise') {
    return { latitude, longitude, accuracyM, level };
  }
  return {
    ...snapToGrid(point),
    accuracyM: Math.max(accuracyM, MIN_APPROXIMATE_ACCURACY_M),
    level: 'approximate',
  };
}
