import type { TextStyle } from 'react-native';

/** Android ignores `fontWeight` for fonts loaded at run time, so each weight is its own family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

const { regular, semibold, bold } = fontFamilies;

export const typography = {
  display: { fontFamily: bold, fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  stat: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  heading: { fontFamily: bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  label: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.2 },
  callout: { fontFamily: regular, fontSize: 14, lineHeight: 20, letterSpacing: -0.1 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: semibold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
