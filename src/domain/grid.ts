import {
  convertToRadians,
  METERS_PER_DEGREE,
  normalizeLongitude,
  type Coordinates,
} from './coordinates';

// The server snaps to the same grid; test-vectors/grid.json holds both sides to the same results.
const ROW_COUNT = 20_000;
const ROW_HEIGHT_DEGREES = 180 / ROW_COUNT;

const MIN_EXIT_MARGIN_M = 50;
const MAX_EXIT_MARGIN_M = 200;

export const GRID_CELL_SIZE_M = 1000;

/** The cell that is published for the walker under the approximate level. */
export interface GridCell {
  center: Coordinates;
  /** Distance past the edge at which the cell changes. Random, so a change reveals no known line. */
  exitMarginM: number;
}

function calculateColumnCount(centerLat: number): number {
  return Math.max(1, Math.floor(2 * ROW_COUNT * Math.cos(convertToRadians(centerLat))));
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** Returns the center of the cell that contains the position. Cells are about 1 km on each side. */
export function snapToGrid({ lat, lng }: Coordinates): Coordinates {
  const rowIndex = Math.min(ROW_COUNT - 1, Math.floor((lat + 90) / ROW_HEIGHT_DEGREES));
  const centerLat = -90 + (rowIndex + 0.5) * ROW_HEIGHT_DEGREES;
  const columnCount = calculateColumnCount(centerLat);
  const columnWidthDegrees = 360 / columnCount;
  const columnIndex = Math.floor((lng + 180) / columnWidthDegrees) % columnCount;
  return {
    lat: roundDegrees(centerLat),
    lng: roundDegrees(-180 + (columnIndex + 0.5) * columnWidthDegrees),
  };
}

function calculateDistanceOutsideCellM(center: Coordinates, position: Coordinates): number {
  const halfWidthDegrees = 180 / calculateColumnCount(center.lat);
  const latExcess = Math.abs(position.lat - center.lat) - ROW_HEIGHT_DEGREES / 2;
  const lngExcess = Math.abs(normalizeLongitude(position.lng - center.lng)) - halfWidthDegrees;
  const lngScale = Math.cos(convertToRadians(center.lat));
  return METERS_PER_DEGREE * Math.hypot(Math.max(0, latExcess), Math.max(0, lngExcess) * lngScale);
}

/**
 * Keeps `cell` until `position` is more than its exit margin outside it.
 * `randomFraction`, from 0 to 1, sets the margin of the next cell.
 */
export function updateGridCell(
  cell: GridCell | null,
  position: Coordinates,
  randomFraction: number,
): GridCell {
  if (cell && calculateDistanceOutsideCellM(cell.center, position) <= cell.exitMarginM) {
    return cell;
  }
  return {
    center: snapToGrid(position),
    exitMarginM: MIN_EXIT_MARGIN_M + randomFraction * (MAX_EXIT_MARGIN_M - MIN_EXIT_MARGIN_M),
  };
}
