import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorToken,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme';
import { Amount } from './amount';
import { FieldError } from './field-error';
import { Input } from './input';
import { Text } from './text';
import { type AmountFieldProps, useAmountField } from './use-amount-field';
import { useFittedFontSize } from './use-fitted-font-size';
import { useFormatter } from './use-formatter';
import { useTheme } from './use-theme';

type AffixProps = {
  text: string;
  fontSize: number;
  color: ColorToken;
  onWidthChange: (width: number) => void;
};

function Affix({
  text,
  fontSize,
  color,
  onWidthChange,
}: AffixProps): ReactElement {
  return (
    <Text
      variant="hero"
      color={color}
      allowFontScaling={false}
      onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
      style={{ fontSize }}
    >
      {text}
    </Text>
  );
}

/** The large amount at the top of an editor. It shows the typed text while focused, and the formatted amount afterwards. */
export function AmountInput({
  error,
  ...props
}: AmountFieldProps & { error?: string }): ReactElement {
  const { displayedAmountMinor, inputProps } = useAmountField(props);
  const { prefix, suffix } = useFormatter().getCurrencyAffixes(props.currency);
  const [prefixWidth, setPrefixWidth] = useState(0);
  const [suffixWidth, setSuffixWidth] = useState(0);
  const typedText = props.value || '0';
  const { fontSize, onLayout } = useFittedFontSize(
    prefix.length + typedText.length + suffix.length,
    typography.hero.fontSize,
  );
  const affixColor = props.value ? 'text' : 'textSecondary';

  // The input spans the full width, so a tap anywhere focuses it. An invisible copy of its text positions the affixes.
  return (
    <View style={styles.container}>
      <View onLayout={onLayout} style={styles.field}>
        <View aria-hidden style={styles.underlay}>
          {displayedAmountMinor === null ? (
            <>
              <Affix
                text={prefix}
                fontSize={fontSize}
                color={affixColor}
                onWidthChange={setPrefixWidth}
              />
              <Text
                variant="hero"
                allowFontScaling={false}
                numberOfLines={1}
                style={[styles.invisible, { fontSize }]}
              >
                {typedText}
              </Text>
              <Affix
                text={suffix}
                fontSize={fontSize}
                color={affixColor}
                onWidthChange={setSuffixWidth}
              />
            </>
          ) : (
            <View style={styles.fill}>
              <Amount
                variant="hero"
                align="center"
                amountMinor={displayedAmountMinor}
                currency={props.currency}
              />
            </View>
          )}
        </View>
        <Input
          {...inputProps}
          placeholder="0"
          accessibilityHint={error}
          allowFontScaling={false}
          style={[
            styles.heroInput,
            { fontSize, paddingLeft: prefixWidth, paddingRight: suffixWidth },
            displayedAmountMinor !== null && styles.transparentText,
          ]}
        />
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

type InlineAmountInputProps = AmountFieldProps & {
  /** Draws a red border. The row shows the message. */
  hasError?: boolean;
  isDimmed?: boolean;
  /** Defaults to zero in `currency`. */
  placeholder?: string;
};

/** A small amount field for the right side of a row. */
export function InlineAmountInput({
  hasError = false,
  isDimmed = false,
  placeholder,
  ...props
}: InlineAmountInputProps): ReactElement {
  const { colors } = useTheme();
  const { formatAmountInput } = useFormatter();
  const { displayedAmountMinor, inputProps } = useAmountField(props);
  const borderColor = hasError ? colors.danger : colors.background;

  // The text in the flow sizes the field, and the input covers it.
  return (
    <View
      style={[
        styles.inlineField,
        { backgroundColor: colors.background, borderColor },
      ]}
    >
      <View aria-hidden style={styles.inlineContent}>
        {displayedAmountMinor === null ? (
          <Text variant="rowTitle" numberOfLines={1} style={styles.invisible}>
            {`${props.value}0`}
          </Text>
        ) : (
          <Amount
            amountMinor={displayedAmountMinor}
            currency={props.currency}
            color={isDimmed ? 'textSecondary' : 'text'}
            align="right"
          />
        )}
      </View>
      <Input
        {...inputProps}
        placeholder={placeholder ?? formatAmountInput(0, props.currency)}
        style={[
          StyleSheet.absoluteFill,
          styles.inlineInput,
          displayedAmountMinor !== null && styles.transparentText,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  field: { height: 64 },
  underlay: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
  invisible: { opacity: 0 },
  transparentText: { color: 'transparent' },
  heroInput: { flex: 1, fontFamily: fonts.extraBold, textAlign: 'center' },
  error: { justifyContent: 'center', paddingBottom: spacing.xs },
  inlineField: {
    minWidth: 104,
    maxWidth: '60%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
  },
  inlineContent: { paddingHorizontal: spacing.md, pointerEvents: 'none' },
  inlineInput: {
    width: '100%',
    paddingHorizontal: spacing.md,
    fontFamily: fonts.bold,
    textAlign: 'right',
  },
});
