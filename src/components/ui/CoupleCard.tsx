import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';

/** A card for figures that belong to both people, in a gradient between their tones. */
export function CoupleCard({ children }: { children: ReactNode }): ReactElement {
  const { tones } = useTheme();
  return (
    <LinearGradient
      colors={[tones.self.tint, tones.partner.tint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg, borderRadius: radius.card },
});
