import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Text } from '../ui';
import { useMapInsets } from './MapLayout';
import { useLayoutSize } from './useLayoutSize';

interface MapPlaceholderProps {
  maxGraphicSize: number;
  /** Receives the side of the largest square that fits above the caption. */
  renderGraphic: (size: number) => ReactNode;
  title?: string;
  caption: string;
}

/** The backdrop of a `MapLayout` that has no map: a graphic above a short text. */
export function MapPlaceholder({
  maxGraphicSize,
  renderGraphic,
  title,
  caption,
}: MapPlaceholderProps): ReactElement {
  const { topInset, bottomInset } = useMapInsets();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View style={[styles.container, { marginTop: topInset, marginBottom: bottomInset }]}>
      <View onLayout={handleLayout} style={[styles.graphicArea, { height: maxGraphicSize }]}>
        {renderGraphic(size ? Math.min(size.width, size.height) : maxGraphicSize)}
      </View>
      <View style={styles.gap} />
      {title !== undefined && (
        <Text variant="heading" align="center" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
      )}
      <Text variant="callout" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  graphicArea: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  title: { marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  gap: { height: spacing.xl, flexShrink: 1.6 },
});
