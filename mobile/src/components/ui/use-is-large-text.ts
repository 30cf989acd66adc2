import { useWindowDimensions } from 'react-native';

/** The width, in points at the default text size, below which two columns of text do not fit. */
const MINIMUM_TWO_COLUMN_WIDTH = 280;

export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MINIMUM_TWO_COLUMN_WIDTH;
}
