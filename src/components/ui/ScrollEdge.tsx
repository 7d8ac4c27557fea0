import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '../../theme';

/** Fades content that scrolls under a header or a footer. At rest it covers only padding. */
export function ScrollEdge({ side }: { side: 'top' | 'bottom' }): ReactElement {
  const { background } = useTheme().colors;
  // The `transparent` keyword is transparent black, which iOS would blend through grey.
  const transparentBackground = `${background}00`;
  return (
    <LinearGradient
      colors={
        side === 'top' ? [background, transparentBackground] : [transparentBackground, background]
      }
      style={[styles.edge, styles[side]]}
    />
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', left: 0, right: 0, height: spacing.sm, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
