import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** Returns true on small phones, where illustrations and numerals take a smaller size. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
