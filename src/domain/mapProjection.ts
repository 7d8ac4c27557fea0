import { convertToRadians, offsetCoordinates, type Coordinates } from './coordinates';

/** A position in density-independent pixels, with `y` increasing southwards. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A Web Mercator camera: the world is `256 * 2 ** zoom` pixels wide. */
export interface Camera {
  center: Coordinates;
  zoom: number;
}

export interface CameraFit {
  size: Size;
  padding: number;
  /** Height at the top of the viewport that controls cover. */
  topInset?: number;
}

export const TILE_SIZE = 256;
const EQUATOR_LENGTH_M = 40_075_016.686;
const MAX_MERCATOR_LATITUDE = 85.051129;
const MAX_ZOOM = 16;
const MAX_SIMILAR_ZOOM_DELTA = 0.15;
const MAX_SIMILAR_OFFSET = 16;

/** Projects onto the unit square whose origin is the north-west corner of the world. */
function projectToWorld({ lat, lng }: Coordinates): ScreenPoint {
  const clamped = Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat));
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(convertToRadians(clamped))) / (2 * Math.PI),
  };
}

/** Returns the offset in pixels from the camera's center, taking the shorter way around the world. */
export function projectToOffset(coordinates: Coordinates, camera: Camera): ScreenPoint {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const point = projectToWorld(coordinates);
  const center = projectToWorld(camera.center);
  const deltaX = point.x - center.x;
  return { x: (deltaX - Math.round(deltaX)) * worldSize, y: (point.y - center.y) * worldSize };
}

/** The inverse of `projectToOffset`. */
export function unprojectOffset(offset: ScreenPoint, camera: Camera): Coordinates {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectToWorld(camera.center);
  const x = center.x + offset.x / worldSize;
  const y = center.y + offset.y / worldSize;
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * (180 / Math.PI),
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

export function projectToScreen(coordinates: Coordinates, camera: Camera, size: Size): ScreenPoint {
  const offset = projectToOffset(coordinates, camera);
  return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
}

/** Returns the value of an SVG `points` attribute. */
export function formatSvgPoints(path: readonly Coordinates[], camera: Camera, size: Size): string {
  return path
    .map((coordinates) => projectToScreen(coordinates, camera, size))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

export function calculateMetersPerPixel({ center, zoom }: Camera): number {
  const parallelLengthM = EQUATOR_LENGTH_M * Math.cos(convertToRadians(center.lat));
  return parallelLengthM / (TILE_SIZE * 2 ** zoom);
}

/** Returns the north-west and south-east corners of the circle's bounding box. */
export function calculateCircleCorners(center: Coordinates, radiusM: number): Coordinates[] {
  return [
    offsetCoordinates(center, radiusM, -radiusM),
    offsetCoordinates(center, -radiusM, radiusM),
  ];
}

/** Returns the closest camera that shows all `points`, or null if `points` is empty. */
export function fitCamera(
  points: readonly Coordinates[],
  { size, padding, topInset = 0 }: CameraFit,
): Camera | null {
  const [origin] = points;
  if (!origin) return null;

  const originCamera = { center: origin, zoom: 0 };
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const point of points) {
    const { x, y } = projectToOffset(point, originCamera);
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }

  const scale = Math.min(
    Math.max(1, size.width - 2 * padding) / (maxX - minX),
    Math.max(1, size.height - topInset - 2 * padding) / (maxY - minY),
    2 ** MAX_ZOOM,
  );
  const centerOffset = { x: (minX + maxX) / 2, y: (minY + maxY - topInset / scale) / 2 };
  return { center: unprojectOffset(centerOffset, originCamera), zoom: Math.log2(scale) };
}

export function areCamerasSimilar(first: Camera, second: Camera): boolean {
  const { x, y } = projectToOffset(second.center, first);
  return (
    Math.abs(first.zoom - second.zoom) <= MAX_SIMILAR_ZOOM_DELTA &&
    Math.hypot(x, y) <= MAX_SIMILAR_OFFSET
  );
}
