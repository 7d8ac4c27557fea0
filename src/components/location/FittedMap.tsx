import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { Coordinates } from '../../domain/coordinates';
import { calculateCircleCorners, fitCamera } from '../../domain/mapProjection';
import type { MapOverlays } from '../../services/map/MapView';
import { spacing, useTheme } from '../../theme';
import { IconCircle, Text } from '../ui';
import { MapButton } from './MapButton';
import { useLayoutSize } from './useLayoutSize';
import { useMapCamera } from './useMapCamera';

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

/** The app's one map: fills its parent and keeps `overlays` in view until the user touches it. */
export function FittedMap({
  label,
  overlays,
  topInset = 0,
  bottomInset = 0,
}: FittedMapProps): ReactElement {
  const { MapView } = useServices();
  const { colors, isDark } = useTheme();
  const [layout, handleLayout] = useLayoutSize();
  const [isFollowing, setIsFollowing] = useState(true);
  const [recenterCount, setRecenterCount] = useState(0);
  const size = layout && { width: layout.width, height: Math.max(1, layout.height - bottomInset) };
  const camera = useMapCamera(
    size &&
      fitCamera(listCoordinates(overlays), {
        size,
        topInset,
        padding: PADDING_FRACTION * Math.min(size.width, size.height - topInset),
      }),
    isFollowing,
  );

  function recenterMap(): void {
    setIsFollowing(true);
    setRecenterCount(recenterCount + 1);
  }

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={handleLayout}
        onTouchStart={() => setIsFollowing(false)}
        style={[styles.map, { backgroundColor: colors.surfaceAlt }]}
      >
        {size && camera && (
          <MapView
            // A panned native map ignores an unchanged `camera`, so recentering remounts it.
            key={recenterCount}
            {...overlays}
            camera={camera}
            size={size}
            bottomInset={bottomInset}
            colorScheme={isDark ? 'dark' : 'light'}
            fallback={
              <View
                onTouchStart={(event) => event.stopPropagation()}
                style={[styles.fallback, { paddingTop: topInset, paddingBottom: bottomInset }]}
              >
                <IconCircle icon="map-outline" tone="neutral" size={56} />
                <Text variant="callout" color="textSecondary" align="center">
                  Maps aren’t available in this version of Alongside. Walks and sharing still work.
                </Text>
              </View>
            }
          />
        )}
      </View>
      {!isFollowing && (
        <MapButton
          icon="locate"
          label="Re-centre"
          onPress={recenterMap}
          style={[styles.recenterButton, { bottom: bottomInset + spacing.md }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  recenterButton: { position: 'absolute', right: spacing.md },
  fallback: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
