import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme, type ToneName } from '../../theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollEdge } from './ScrollEdge';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenHeaderProps {
  /** Pinned below the content, above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Fades this tone's tint into the background from the top. */
  gradientTone?: ToneName;
  /** Pass false when the child scrolls itself; it then gets the full area without padding. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Padding of scrolling content. The bottom value clears the tab bar's raised button. */
export const screenPadding = {
  paddingTop: spacing.sm,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.xxl,
} satisfies ViewStyle;

export function Screen({
  footer,
  gradientTone,
  isScrollable = true,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors, tones } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const contentBottomPadding = spacing.lg + (footer ? 0 : insets.bottom);

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, spacing.sm),
          paddingBottom: footer && !isAboveTabBar ? insets.bottom : 0,
        },
      ]}
    >
      {gradientTone && (
        <LinearGradient
          colors={[tones[gradientTone].tint, colors.background]}
          style={styles.gradient}
        />
      )}
      <ScreenHeader {...headerProps} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="interactive"
              refreshControl={refreshControl}
              contentContainerStyle={[
                styles.content,
                !isAboveTabBar && { paddingBottom: contentBottomPadding },
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {!gradientTone && <ScrollEdge side="top" />}
          {footer ? <ScrollEdge side="bottom" /> : null}
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '55%' },
  content: { ...screenPadding, flexGrow: 1, gap: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.sm },
});
