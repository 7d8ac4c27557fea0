import { memo, type ReactElement } from 'react';
import type { LocationFix } from '../../domain/location';
import type { RoutePoint } from '../../domain/route';
import { useTheme } from '../../theme';
import { FittedMap, type MapInsets } from '../location/FittedMap';
import { createRouteOverlays } from '../location/mapOverlays';

interface RouteMapProps extends MapInsets {
  points: readonly RoutePoint[];
  currentFix?: LocationFix | null;
}

export const RouteMap = memo(function RouteMap({
  points,
  currentFix = null,
  ...insets
}: RouteMapProps): ReactElement {
  const overlays = createRouteOverlays(points, currentFix, useTheme());
  return <FittedMap label="Map of your route" overlays={overlays} {...insets} />;
});
