import {
  darkColors,
  darkTones,
  lightColors,
  lightTones,
  type Colors,
  type Tone,
  type ToneName,
} from '../theme/palettes';

/** Android widgets accept only this colour notation. */
export type HexColor = `#${string}`;
export type WidgetTone = Record<keyof Tone, HexColor>;

export interface WidgetPalette {
  surface: HexColor;
  border: HexColor;
  text: HexColor;
  textSecondary: HexColor;
  own: WidgetTone;
  partner: WidgetTone;
}

export interface WidgetNotice {
  title: string;
  message: string;
}

export interface WidgetResources {
  light: WidgetPalette;
  dark: WidgetPalette;
  homeUrl: string;
  lockedNotice: WidgetNotice;
  /** The ring fractions of the logo, drawn where there is no progress to show. */
  logoFractions: { own: number; partner: number };
}

function createPalette(colors: Colors, tones: Record<ToneName, Tone>): WidgetPalette {
  const { surface, border, text, textSecondary } = colors;
  const palette = { surface, border, text, textSecondary, own: tones.self, partner: tones.partner };
  return palette as WidgetPalette;
}

/** Plain data, because the iOS widget runs in another process and receives it as a prop. */
export const widgetResources: WidgetResources = {
  light: createPalette(lightColors, lightTones),
  dark: createPalette(darkColors, darkTones),
  homeUrl: 'alongside://home',
  lockedNotice: { title: 'Part of Plus', message: 'Open Alongside to unlock widgets.' },
  logoFractions: { own: 0.78, partner: 0.62 },
};
