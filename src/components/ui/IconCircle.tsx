import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme, type ToneName } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: ToneName;
  size?: number;
}

export function IconCircle({ icon, tone = 'self', size = 44 }: IconCircleProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
