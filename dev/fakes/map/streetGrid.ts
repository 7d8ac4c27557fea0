import type { Coordinates } from '../../../src/domain/coordinates';
import {
  calculateMetersPerPixel,
  projectToOffset,
  unprojectOffset,
  type Camera,
} from '../../../src/domain/mapProjection';

/** A position in city blocks. Streets run along integer columns and rows. */
export interface GridPosition {
  column: number;
  row: number;
}

export const BLOCK_SIZE_M = 140;
export const GRID_ROTATION_DEGREES = -14;

const COSINE = Math.cos((GRID_ROTATION_DEGREES * Math.PI) / 180);
const SINE = Math.sin((GRID_ROTATION_DEGREES * Math.PI) / 180);

/**
 * Returns the grid around `coordinates`, as a camera at its origin for which one pixel is one
 * block. The origin is the nearest whole degree, so streets stay fixed while the map moves.
 */
export function createStreetGrid({ lat, lng }: Coordinates): Camera {
  const center = { lat: Math.round(lat), lng: Math.round(lng) };
  return { center, zoom: Math.log2(calculateMetersPerPixel({ center, zoom: 0 }) / BLOCK_SIZE_M) };
}

export function convertToGridPosition(coordinates: Coordinates, grid: Camera): GridPosition {
  const { x, y } = projectToOffset(coordinates, grid);
  return { column: x * COSINE + y * SINE, row: y * COSINE - x * SINE };
}

export function convertToCoordinates({ column, row }: GridPosition, grid: Camera): Coordinates {
  return unprojectOffset(
    { x: column * COSINE - row * SINE, y: column * SINE + row * COSINE },
    grid,
  );
}
