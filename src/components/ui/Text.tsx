import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { FontWeight, TextVariant, ToneName } from '../../theme';
import { fontFamilies, typography, useTheme } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: 'text' | 'textSecondary' | 'onPrimary';
  /** Takes precedence over `color`. */
  tone?: ToneName;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

/** Large variants scale less than body text, as they do in the system's own type scale. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.5,
  stat: 1.5,
  heading: 1.7,
};

/** Inter's tabular feature also widens hyphens, so sentences keep proportional numerals. */
const TABULAR_VARIANTS: TextVariant[] = ['display', 'title', 'stat'];

export function Text({
  variant = 'body',
  color = 'text',
  tone,
  weight,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        TABULAR_VARIANTS.includes(variant) && styles.tabular,
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}

/** Emphasis inside a `Text`; inherits its size and colour. */
export function Strong({ children }: Pick<NativeTextProps, 'children'>): ReactElement {
  return <NativeText style={styles.strong}>{children}</NativeText>;
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  strong: { fontFamily: fontFamilies.semibold },
});
