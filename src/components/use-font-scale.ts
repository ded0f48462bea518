import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './text';

/** The factor by which body text and inputs are enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
