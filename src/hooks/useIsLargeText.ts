import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.35;

/** True when the system text size is too large for texts to share a line. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
