import { AppleMaps } from 'expo-maps';
import type { ComponentType, ReactElement } from 'react';
import { convertToRadians } from '../../domain/coordinates';
import { TILE_SIZE, type Camera, type Size } from '../../domain/mapProjection';
import { convertToExpoCoordinates, convertToExpoShapes } from './expoMapShapes';
import type { MapViewProps, MarkerSymbol } from './MapView';

const SYSTEM_IMAGES: Record<MarkerSymbol, string> = {
  position: 'person.fill',
  start: 'circle',
  pause: 'pause.fill',
  clock: 'clock',
  flag: 'flag.fill',
};

/**
 * On iOS expo-maps fits a region of `360 / 2 ** zoom` degrees on both axes into the view, so the
 * scale at a given zoom depends on the view's size and the latitude.
 */
function convertToAppleZoom({ center, zoom }: Camera, { width, height }: Size): number {
  const regionWidth = Math.min(width, height * Math.cos(convertToRadians(center.lat)));
  return zoom + Math.log2(TILE_SIZE / regionWidth);
}

function AppleMapView({
  camera,
  size,
  bottomInset,
  colorScheme,
  markers,
  circles,
  polylines,
}: MapViewProps): ReactElement {
  return (
    <AppleMaps.View
      // The view has no content padding, so only a margin keeps Apple's legal link uncovered.
      style={{ flex: 1, marginBottom: bottomInset }}
      cameraPosition={{
        coordinates: convertToExpoCoordinates(camera.center),
        zoom: convertToAppleZoom(camera, size),
      }}
      colorScheme={
        colorScheme === 'dark' ? AppleMaps.MapColorScheme.DARK : AppleMaps.MapColorScheme.LIGHT
      }
      markers={markers.map(({ id, coordinates, symbol, color }) => ({
        id,
        coordinates: convertToExpoCoordinates(coordinates),
        systemImage: SYSTEM_IMAGES[symbol],
        tintColor: color,
      }))}
      {...convertToExpoShapes({ circles, polylines }, 1)}
      properties={{ selectionEnabled: false }}
      uiSettings={{
        compassEnabled: false,
        myLocationButtonEnabled: false,
        togglePitchEnabled: false,
      }}
    />
  );
}

/** Apple Maps needs no key, and the deployment target excludes iOS versions that cannot draw it. */
export function createMapView(): ComponentType<MapViewProps> {
  return AppleMapView;
}
