import type { ReactNode } from 'react';
import type { Coordinates } from '../../domain/coordinates';
import type { Camera, Size } from '../../domain/mapProjection';

export const POLYLINE_WIDTH = 6;
export const CIRCLE_STROKE_WIDTH = 2;

export type MarkerSymbol = 'position' | 'start' | 'pause' | 'clock' | 'flag';

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  symbol: MarkerSymbol;
  color: string;
}

export interface MapCircle {
  id: string;
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinates[];
  color: string;
}

export interface MapOverlays {
  markers: MapMarker[];
  circles: MapCircle[];
  polylines: MapPolyline[];
}

export interface MapViewProps extends MapOverlays {
  /** `camera.center` is drawn at the center of `size`. */
  camera: Camera;
  /** The visible viewport. The view fills its parent, which is `bottomInset` taller than this. */
  size: Size;
  /** Height that a sheet covers. The map provider's attribution must stay above it. */
  bottomInset: number;
  colorScheme: 'light' | 'dark';
  /** Rendered instead of the map on a phone that cannot draw one. */
  fallback: ReactNode;
}

export interface MapConfig {
  hasGoogleMapsKey: boolean;
}
