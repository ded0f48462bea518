import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

// The widest digit of Manrope ExtraBold, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.68;

/** The size of an amount's decimals relative to its whole part. */
export const DECIMALS_SIZE_RATIO = 26 / 46;

type FittedFontSize = {
  fontSize: number;
  /** Attach to the view whose width the text has to fit. */
  onLayout: (event: LayoutChangeEvent) => void;
};

/** `adjustsFontSizeToFit` does not apply to a TextInput, and large amounts and amount fields must shrink alike. */
export function useFittedFontSize(
  characterCount: number,
  maxFontSize: number,
): FittedFontSize {
  const [width, setWidth] = useState(0);
  const fittedSize = width / (characterCount * CHARACTER_WIDTH_RATIO);
  return {
    fontSize: width > 0 ? Math.min(maxFontSize, fittedSize) : maxFontSize,
    onLayout: (event) => setWidth(event.nativeEvent.layout.width),
  };
}
