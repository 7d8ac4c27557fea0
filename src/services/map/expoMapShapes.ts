import type { Coordinates as ExpoCoordinates, GoogleMaps } from 'expo-maps';
import type { Coordinates } from '../../domain/coordinates';
import { CIRCLE_STROKE_WIDTH, POLYLINE_WIDTH, type MapOverlays } from './MapView';

export function convertToExpoCoordinates({ lat, lng }: Coordinates): ExpoCoordinates {
  return { latitude: lat, longitude: lng };
}

/** Both expo-maps views take these props. Stroke widths are multiplied by `strokeScale`. */
export function convertToExpoShapes(
  { circles, polylines }: Pick<MapOverlays, 'circles' | 'polylines'>,
  strokeScale: number,
): Pick<GoogleMaps.MapProps, 'circles' | 'polylines'> {
  return {
    circles: circles.map(({ id, center, radiusM, fillColor, strokeColor }) => ({
      id,
      center: convertToExpoCoordinates(center),
      radius: radiusM,
      color: fillColor,
      lineColor: strokeColor,
      lineWidth: CIRCLE_STROKE_WIDTH * strokeScale,
    })),
    polylines: polylines.map(({ id, coordinates, color }) => ({
      id,
      coordinates: coordinates.map(convertToExpoCoordinates),
      color,
      width: POLYLINE_WIDTH * strokeScale,
    })),
  };
}
