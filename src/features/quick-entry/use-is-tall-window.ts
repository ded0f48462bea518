import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 740;

/** Whether the full-size amount and keypad leave room for the fields between them. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
