import type { Coordinates } from './coordinates';
import { GRID_CELL_SIZE_M, updateGridCell, type GridCell } from './grid';
import type { SharedPoint } from './partnerLocation';
import type { SharedLevel } from './sharing';

/** The largest accuracy radius that the server accepts. */
const MAX_ACCURACY_M = 100_000;

export interface Publication {
  point: SharedPoint;
  /** The cell to pass to the next call, or null for a precise point. */
  cell: GridCell | null;
}

/** Returns the only form in which `position` may leave the phone under `maxLevel`. */
export function createPublication(
  position: Coordinates & { accuracyM: number | null },
  maxLevel: SharedLevel,
  previousCell: GridCell | null,
  randomFraction: number,
): Publication {
  const accuracyM = Math.min(position.accuracyM ?? 0, MAX_ACCURACY_M);
  if (maxLevel === 'precise' && accuracyM < GRID_CELL_SIZE_M) {
    return {
      point: { lat: position.lat, lng: position.lng, accuracyM, level: 'precise' },
      cell: null,
    };
  }
  const cell = updateGridCell(previousCell, position, randomFraction);
  return {
    point: {
      ...cell.center,
      accuracyM: Math.max(accuracyM, GRID_CELL_SIZE_M),
      level: 'approximate',
    },
    cell,
  };
}
