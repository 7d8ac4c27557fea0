import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { Coordinates } from '../../domain/coordinates';
import {
  areCamerasSimilar,
  calculateCircleCorners,
  fitCamera,
  type Camera,
} from '../../domain/mapProjection';
import type { MapOverlays } from '../../services/map/MapView';
import { spacing, useTheme } from '../../theme';
import { IconCircle, Text } from '../ui';
import { useLayoutSize } from './useLayoutSize';

export interface MapInsets {
  topInset?: number;
  bottomInset?: number;
}

interface FittedMapProps extends MapInsets {
  /** Spoken in place of the map. */
  label: string;
  overlays: MapOverlays;
}

const PADDING_FRACTION = 0.14;

function listCoordinates({ markers, circles, polylines }: MapOverlays): Coordinates[] {
  return [
    ...markers.map(({ coordinates }) => coordinates),
    ...circles.flatMap(({ center, radiusM }) => calculateCircleCorners(center, radiusM)),
    ...polylines.flatMap(({ coordinates }) => coordinates),
  ];
}

/** Every camera change discards the user's pan and zoom, so small changes are ignored. */
function useStableCamera(camera: Camera | null): Camera | null {
  const [stableCamera, setStableCamera] = useState(camera);
  if (camera && stableCamera && areCamerasSimilar(stableCamera, camera)) return stableCamera;
  if (camera) setStableCamera(camera);
  return camera;
}

/** The app's one map: fills its parent and keeps all of `overlays` in view. */
export function FittedMap({
  label,
  overlays,
  topInset = 0,
  bottomInset = 0,
}: FittedMapProps): ReactElement {
  const { MapView } = useServices();
  const { colors, isDark } = useTheme();
  const [layout, handleLayout] = useLayoutSize();
  const size = layout && { width: layout.width, height: Math.max(1, layout.height - bottomInset) };
  const camera = useStableCamera(
    size &&
      fitCamera(listCoordinates(overlays), {
        size,
        topInset,
        padding: PADDING_FRACTION * Math.min(size.width, size.height - topInset),
      }),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: colors.surfaceAlt }]}
    >
      {size && camera && (
        <MapView
          {...overlays}
          camera={camera}
          size={size}
          bottomInset={bottomInset}
          colorScheme={isDark ? 'dark' : 'light'}
          fallback={
            <View style={[styles.fallback, { paddingTop: topInset, paddingBottom: bottomInset }]}>
              <IconCircle icon="map-outline" tone="neutral" size={56} />
              <Text variant="callout" color="textSecondary" align="center">
                Maps aren’t available in this version of Alongside. Walks and sharing still work.
              </Text>
            </View>
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
