import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True at the accessibility text sizes, where side-by-side content has to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
