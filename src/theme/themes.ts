import { useColorScheme } from 'react-native';

import type { Colors, Tone, ToneName } from './palettes';
import { darkColors, darkTones, lightColors, lightTones } from './palettes';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string };
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  shadows: {
    card: '0 1px 2px rgba(74, 56, 40, 0.04), 0 4px 14px rgba(74, 56, 40, 0.06)',
    raised: '0 4px 16px rgba(74, 56, 40, 0.18)',
  },
};

const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  shadows: {
    card: '0 1px 2px rgba(0, 0, 0, 0.2)',
    // A shadow alone is invisible on a dark map, so the first layer draws an outline.
    raised: '0 0 0 1px rgba(255, 255, 255, 0.12), 0 4px 16px rgba(0, 0, 0, 0.5)',
  },
};

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
