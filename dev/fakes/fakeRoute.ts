import type { Coordinates } from '../../src/domain/coordinates';
import {
  BLOCK_SIZE_M,
  convertToCoordinates,
  convertToGridPosition,
  createStreetGrid,
} from './map/streetGrid';

const START: Coordinates = { lat: 52.09, lng: 5.12 };

const NORTH = { column: 0, row: -1 };
const EAST = { column: 1, row: 0 };
const SOUTH = { column: 0, row: 1 };
const WEST = { column: -1, row: 0 };

/** A closed loop along the streets of the SVG map, one block per entry. */
const LOOP = [
  ...[NORTH, EAST, NORTH, NORTH, EAST, EAST, NORTH, EAST],
  ...[SOUTH, SOUTH, SOUTH, WEST, SOUTH, WEST, WEST, WEST],
];

/** Returns the position `distanceM` along the loop. */
export function getRoutePosition(distanceM: number): Coordinates {
  const grid = createStreetGrid(START);
  const start = convertToGridPosition(START, grid);
  const position = { column: Math.round(start.column), row: Math.round(start.row) };
  const blockCount = (distanceM / BLOCK_SIZE_M) % LOOP.length;
  for (const [index, direction] of LOOP.entries()) {
    const fraction = Math.max(0, Math.min(1, blockCount - index));
    position.column += direction.column * fraction;
    position.row += direction.row * fraction;
  }
  return convertToCoordinates(position, grid);
}
