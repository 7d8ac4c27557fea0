/** WGS 84 position in degrees. */
export interface Coordinates {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Maps `degrees` into [-180, 180), so that differences across the antimeridian stay small. */
export function normalizeLongitude(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Moves `origin` on its tangent plane, which is accurate for offsets of a few kilometers. */
export function offsetCoordinates(origin: Coordinates, northM: number, eastM: number): Coordinates {
  const metersPerLongitudeDegree = METERS_PER_DEGREE * Math.cos(convertToRadians(origin.lat));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: normalizeLongitude(origin.lng + eastM / metersPerLongitudeDegree),
  };
}
