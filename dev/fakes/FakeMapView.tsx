import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline, SvgXml } from 'react-native-svg';
import {
  calculateMetersPerPixel,
  formatSvgPoints,
  projectToScreen,
} from '../../src/domain/mapProjection';
import {
  CIRCLE_STROKE_WIDTH,
  POLYLINE_WIDTH,
  type MapViewProps,
} from '../../src/services/map/MapView';
import { formatMarkerSvg, MARKER_SIZE } from '../../src/services/map/markerSvg';
import { Basemap, BASEMAP_COLORS } from './map/Basemap';

/** Draws the overlays in Web Mercator above a procedural city. It does not pan or zoom. */
export function FakeMapView({
  camera,
  size,
  bottomInset,
  colorScheme,
  circles,
  polylines,
  markers,
}: MapViewProps): ReactElement {
  return (
    <View style={[styles.map, { backgroundColor: BASEMAP_COLORS[colorScheme].land }]}>
      <Svg width={size.width} height={size.height + bottomInset}>
        <Basemap camera={camera} size={size} colorScheme={colorScheme} />
        {circles.map(({ id, center, radiusM, fillColor, strokeColor }) => {
          const { x, y } = projectToScreen(center, camera, size);
          return (
            <Circle
              key={id}
              testID={`map-circle-${id}`}
              cx={x}
              cy={y}
              r={radiusM / calculateMetersPerPixel({ center, zoom: camera.zoom })}
              fill={fillColor}
              stroke={strokeColor}
              strokeWidth={CIRCLE_STROKE_WIDTH}
            />
          );
        })}
        {polylines.map(({ id, coordinates, color }) => (
          <Polyline
            key={id}
            testID="map-polyline"
            points={formatSvgPoints(coordinates, camera, size)}
            fill="none"
            stroke={color}
            strokeWidth={POLYLINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map((marker) => {
        const { x, y } = projectToScreen(marker.coordinates, camera, size);
        return (
          <View
            key={marker.id}
            testID={`map-marker-${marker.symbol}`}
            style={[styles.marker, { left: x - MARKER_SIZE / 2, top: y - MARKER_SIZE / 2 }]}
          >
            <SvgXml xml={formatMarkerSvg(marker)} width={MARKER_SIZE} height={MARKER_SIZE} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  marker: { position: 'absolute' },
});
