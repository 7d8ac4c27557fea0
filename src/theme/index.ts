export { fontSources } from './fontSources';
export { DISABLED_OPACITY, MIN_TOUCH_SIZE, radius, spacing } from './metrics';
export type { Colors, Tone, ToneName } from './palettes';
export { lightTheme, useTheme, type Theme } from './themes';
export { fontFamilies, typography, type FontWeight, type TextVariant } from './typography';
