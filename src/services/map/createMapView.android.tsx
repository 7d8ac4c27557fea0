import { Image, type ImageRef } from 'expo-image';
import { GoogleMaps } from 'expo-maps';
import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { convertToExpoCoordinates, convertToExpoShapes } from './expoMapShapes';
import type { MapConfig, MapMarker, MapViewProps } from './MapView';
import { formatMarkerSvg, MARKER_SIZE } from './markerSvg';

const UI_SETTINGS: GoogleMaps.MapUISettings = {
  compassEnabled: false,
  indoorLevelPickerEnabled: false,
  // The toolbar would pass a marker's coordinates to the Google Maps app.
  mapToolbarEnabled: false,
  myLocationButtonEnabled: false,
  rotationGesturesEnabled: false,
  tiltGesturesEnabled: false,
  zoomControlsEnabled: false,
};

/** Resolves to null if the icon cannot be decoded, so that the marker is drawn as the default pin. */
function loadMarkerIcon(svg: string): Promise<ImageRef | null> {
  const sizePx = PixelRatio.getPixelSizeForLayoutSize(MARKER_SIZE);
  return Image.loadAsync(`data:image/svg+xml;base64,${btoa(svg)}`, {
    maxWidth: sizePx,
    maxHeight: sizePx,
  }).catch(() => null);
}

/** Google markers have no tint or glyph, so each needs an image. It is omitted while that loads. */
function useGoogleMarkers(markers: MapMarker[]): GoogleMaps.Marker[] {
  const [iconsBySvg, setIconsBySvg] = useState<Record<string, ImageRef | null>>({});
  const unloadedSvg = markers.map(formatMarkerSvg).find((svg) => !(svg in iconsBySvg));

  useEffect(() => {
    if (unloadedSvg === undefined) return;
    void loadMarkerIcon(unloadedSvg).then((icon) =>
      setIconsBySvg((icons) => ({ ...icons, [unloadedSvg]: icon })),
    );
  }, [unloadedSvg]);

  return markers.flatMap((marker) => {
    const icon = iconsBySvg[formatMarkerSvg(marker)];
    if (icon === undefined) return [];
    return {
      id: marker.id,
      coordinates: convertToExpoCoordinates(marker.coordinates),
      showCallout: false,
      ...(icon && { icon, anchor: { x: 0.5, y: 0.5 } }),
    };
  });
}

function GoogleMapView({
  camera,
  bottomInset,
  colorScheme,
  markers,
  circles,
  polylines,
}: MapViewProps): ReactElement {
  const googleMarkers = useGoogleMarkers(markers);
  return (
    <GoogleMaps.View
      style={StyleSheet.absoluteFill}
      cameraPosition={{ coordinates: convertToExpoCoordinates(camera.center), zoom: camera.zoom }}
      contentPadding={{ bottom: bottomInset }}
      colorScheme={
        colorScheme === 'dark' ? GoogleMaps.MapColorScheme.DARK : GoogleMaps.MapColorScheme.LIGHT
      }
      markers={googleMarkers}
      // Google Maps takes stroke widths in physical pixels.
      {...convertToExpoShapes({ circles, polylines }, PixelRatio.get())}
      uiSettings={UI_SETTINGS}
    />
  );
}

function MapFallback({ fallback }: MapViewProps): ReactNode {
  return fallback;
}

/** Mounting a Google map without an API key crashes the process. */
export function createMapView({ hasGoogleMapsKey }: MapConfig): ComponentType<MapViewProps> {
  return hasGoogleMapsKey ? GoogleMapView : MapFallback;
}
