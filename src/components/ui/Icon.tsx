import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme, type ToneName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ToneName;
  /** Takes precedence over `tone`. */
  color?: string;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 20, tone, color }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  const toneColor = tone ? tones[tone].text : colors.text;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
