import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** Values above 1 draw a full bar. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { tones } = useTheme();
  const percent = Math.floor(Math.min(progress, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tones.self.tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones.self.graphic }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, overflow: 'hidden', borderRadius: radius.pill },
});
