import { createContext, type ReactElement, useContext } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';
import { type ColorToken, fonts, typography } from '../theme';
import { useTheme } from './use-theme';

export type TextVariant = keyof typeof typography;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
};

export const MAX_FONT_SCALE = 2;
/** A navigation bar keeps its height at every text size. */
export const HEADER_FONT_SCALE = 1.3;

/** The largest scale of any `Text` inside it. */
export const FontScaleLimitContext = createContext(MAX_FONT_SCALE);

// Text that is already large, or sits in a fixed-size control, scales less.
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  headline: 1.5,
  control: 1.6,
  micro: 1.2,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    useContext(FontScaleLimitContext),
    MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}

type SpanProps = NativeTextProps & { color?: ColorToken; isBold?: boolean };

/** A run inside a `Text`, which inherits whatever it does not set. */
export function Span({
  color,
  isBold = false,
  style,
  ...props
}: SpanProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[color && { color: colors[color] }, isBold && styles.bold, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.extraBold },
});
