import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '../../theme';
import { Row } from '../ui';
import type { MapInsets } from './FittedMap';

interface MapLayoutProps {
  /** Controls that float above `backdrop`. */
  topBar: ReactNode;
  /** A map, or its replacement. It extends under the top bar and the sheet by `useMapInsets()`. */
  backdrop: ReactNode;
  /** Stays visible while the sheet's content scrolls. */
  footer: ReactNode;
  children: ReactNode;
}

function useTopBarOffset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.xs;
}

export function useMapInsets(): Required<MapInsets> {
  return { topInset: useTopBarOffset() + MIN_TOUCH_SIZE, bottomInset: radius.sheet };
}

/** A full-screen map above a rounded sheet. */
export function MapLayout({ topBar, backdrop, footer, children }: MapLayoutProps): ReactElement {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const topBarOffset = useTopBarOffset();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={styles.upperArea}>
        <Row gap="sm" style={[styles.topBar, { marginTop: topBarOffset }]}>
          {topBar}
        </Row>
        <View style={styles.backdrop}>{backdrop}</View>
      </View>
      <View
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            boxShadow: shadows.raised,
            paddingBottom: Math.max(insets.bottom, spacing.md),
          },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </View>
    </View>
  );
}

const MIN_VISIBLE_BACKDROP_HEIGHT = 96;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  upperArea: { flexGrow: 1, paddingBottom: MIN_VISIBLE_BACKDROP_HEIGHT },
  topBar: {
    zIndex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  backdrop: { position: 'absolute', top: 0, right: 0, bottom: -radius.sheet, left: 0 },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
