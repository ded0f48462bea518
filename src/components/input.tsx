import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typography } from '../theme';
import { MAX_FONT_SCALE } from './text';
import { useTheme } from './use-theme';

export type InputProps = TextInputProps & {
  /** Read by VoiceOver. */
  label: string;
  ref?: Ref<TextInput>;
};

/** A themed `TextInput` with no surface. On a number pad, `returnKeyType` makes iOS add a Done bar. */
export function Input({ label, style, ...props }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      returnKeyType={props.multiline ? 'default' : 'done'}
      selectionColor={colors.primary}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it displaces the text of a single-line input on iOS.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
