import type { Coordinates } from './schemas.js';

const ROW_COUNT = 20_000;
const ROW_HEIGHT_DEGREES = 180 / ROW_COUNT;

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/**
 * Returns the centre of the fixed grid cell that contains the coordinates. Rows have fewer columns
 * towards the poles, so that a cell is about 1 km square at every latitude.
 */
export function snapToGrid({ latitude, longitude }: Coordinates): Coordinates {
  const rowIndex = Math.min(ROW_COUNT - 1, Math.floor((latitude + 90) / ROW_HEIGHT_DEGREES));
  const centerLatitude = -90 + (rowIndex + 0.5) * ROW_HEIGHT_DEGREES;
  const columnCount = Math.floor(2 * ROW_COUNT * Math.cos((centerLatitude * Math.PI) / 180));
  const columnWidthDegrees = 360 / columnCount;
  const columnIndex = Math.floor((longitude + 180) / columnWidthDegrees) % columnCount;
  return {
    latitude: roundDegrees(centerLatitude),
    longitude: roundDegrees(-180 + (columnIndex + 0.5) * columnWidthDegrees),
  };
}
