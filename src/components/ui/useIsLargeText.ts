import { useWindowDimensions } from 'react-native';

/** The narrowest window, divided by the font scale, in which text fits side by side. */
const MIN_SCALED_WIDTH = 300;

/** Returns true when the system's text size is so large that columns of text must be stacked. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
