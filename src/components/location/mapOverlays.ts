import type { Coordinates } from '../../domain/coordinates';
import type { LocationFix } from '../../domain/location';
import type { PartnerLocation, PartnerLocationState } from '../../domain/partnerLocation';
import { splitSegments, type RoutePoint } from '../../domain/route';
import type { MapCircle, MapMarker, MapOverlays, MarkerSymbol } from '../../services/map/MapView';
import { lightTheme, type Theme, type ToneName } from '../../theme';

const FILL_ALPHA_HEX = '38';

const STATE_STYLES: Partial<
  Record<PartnerLocationState, { symbol: MarkerSymbol; tone: ToneName }>
> = {
  paused: { symbol: 'pause', tone: 'paused' },
  stale: { symbol: 'clock', tone: 'neutral' },
  arrived: { symbol: 'flag', tone: 'arrived' },
};

function createMarker(symbol: MarkerSymbol, coordinates: Coordinates, tone: ToneName): MapMarker {
  // Marker glyphs are white in both schemes, so they need the light palette's dark fills.
  return { id: symbol, symbol, coordinates, color: lightTheme.tones[tone].text };
}

function createAccuracyCircle(center: Coordinates, radiusM: number, color: string): MapCircle {
  const fillColor = `${color}${FILL_ALPHA_HEX}`;
  return { id: 'accuracy', center, radiusM, fillColor, strokeColor: 'transparent' };
}

/** Draws the user's own route. It ends at `currentFix` during a stride, and otherwise at a flag. */
export function createRouteOverlays(
  points: readonly RoutePoint[],
  currentFix: LocationFix | null,
  { tones }: Theme,
): MapOverlays {
  const color = tones.self.graphic;
  const [firstPoint, lastPoint] = [points.at(0), points.at(-1)];
  const markers =
    firstPoint && points.length > 1 ? [createMarker('start', firstPoint, 'self')] : [];
  if (currentFix) {
    markers.push(createMarker('position', currentFix, 'self'));
  } else if (lastPoint) {
    markers.push(createMarker('flag', lastPoint, 'self'));
  }
  return {
    markers,
    circles: currentFix?.accuracyM
      ? [createAccuracyCircle(currentFix, currentFix.accuracyM, color)]
      : [],
    polylines: splitSegments(points)
      .filter((coordinates) => coordinates.length > 1)
      .map((coordinates, index) => ({ id: `segment-${index}`, coordinates, color })),
  };
}

/** An approximate point is the center of a grid cell, so it never gets a marker. */
export function createPartnerOverlays(
  { state, point, liveRoutePoints }: PartnerLocation,
  { tones }: Theme,
): MapOverlays {
  if (!point) return { markers: [], circles: [], polylines: [] };

  const { symbol, tone } = STATE_STYLES[state] ?? { symbol: 'position', tone: 'partner' };
  const color = tones[tone].graphic;
  const circle = createAccuracyCircle(point, point.accuracyM, color);
  const routeColor = state === 'stale' ? color : tones.partner.graphic;
  const polylines =
    liveRoutePoints.length > 1
      ? [{ id: 'liveRoute', coordinates: liveRoutePoints, color: routeColor }]
      : [];

  return point.level === 'approximate'
    ? { markers: [], circles: [{ ...circle, id: 'area', strokeColor: color }], polylines }
    : { markers: [createMarker(symbol, point, tone)], circles: [circle], polylines };
}
