import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface AvatarProps {
  name: string | null;
  tone: 'self' | 'partner';
  size?: number;
}

export function Avatar({ name, tone, size = 44 }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  // Destructuring iterates by code point, so a surrogate pair stays whole.
  const [initial] = name?.trim() ?? '';
  if (initial === undefined) return <IconCircle icon="person" tone={tone} size={size} />;

  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tones[tone].tint }]}
    >
      <Text
        allowFontScaling={false}
        weight="bold"
        tone={tone}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initial.toLocaleUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
