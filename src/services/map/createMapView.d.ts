import type { ComponentType } from 'react';
import type { MapConfig, MapViewProps } from './MapView';

export function createMapView(config: MapConfig): ComponentType<MapViewProps>;
