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

/** Marker glyphs are white, so the dark palette's pale tones would hide them. */
function getMarkerColor(tone: ToneName, { isDark }: Theme): string {
  return lightTheme.tones[tone][isDark ? 'graphic' : 'text'];
}

function createMarker(symbol: MarkerSymbol, coordinates: Coordinates, color: string): MapMarker {
  return { id: symbol, symbol, coordinates, color };
}

function createAccuracyCircle(center: Coordinates, radiusM: number, color: string): MapCircle {
  const fillColor = `${color}${FILL_ALPHA_HEX}`;
  return { id: 'accuracy', center, radiusM, fillColor, strokeColor: 'transparent' };
}

/** Draws the user's own route. It ends at `currentFix` during a stride, and otherwise at a flag. */
export function createRouteOverlays(
  points: readonly RoutePoint[],
  currentFix: LocationFix | null,
  theme: Theme,
): MapOverlays {
  const color = theme.tones.self.graphic;
  const markerColor = getMarkerColor('self', theme);
  const [firstPoint, lastPoint] = [points.at(0), points.at(-1)];
  const markers =
    firstPoint && points.length > 1 ? [createMarker('start', firstPoint, markerColor)] : [];
  if (currentFix) {
    markers.push(createMarker('position', currentFix, markerColor));
  } else if (lastPoint) {
    markers.push(createMarker('flag', lastPoint, markerColor));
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
  theme: Theme,
): MapOverlays {
  if (!point) return { markers: [], circles: [], polylines: [] };

  const { symbol, tone } = STATE_STYLES[state] ?? { symbol: 'position', tone: 'partner' };
  const color = theme.tones[tone].graphic;
  const circle = createAccuracyCircle(point, point.accuracyM, color);
  const routeColor = state === 'stale' ? color : theme.tones.partner.graphic;
  const polylines =
    liveRoutePoints.length > 1
      ? [{ id: 'liveRoute', coordinates: liveRoutePoints, color: routeColor }]
      : [];

  return point.level === 'approximate'
    ? { markers: [], circles: [{ ...circle, id: 'area', strokeColor: color }], polylines }
    : {
        markers: [createMarker(symbol, point, getMarkerColor(tone, theme))],
        circles: [circle],
        polylines,
      };
}
