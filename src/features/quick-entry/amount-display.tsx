import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Input } from '../../components/input';
import { Text } from '../../components/text';
import { useFittedFontSize } from '../../components/use-fitted-font-size';
import { useFormatter } from '../../components/use-formatter';
import { AMOUNT_MASK } from '../../lib/formatting';
import type { ParseAmountOptions } from '../../lib/money';
import { applyMaskedEdit } from '../../lib/quick-entry';
import { useIsTallWindow } from './use-is-tall-window';

const TALL_SIZES = { maxFontSize: 56, height: 68 };
const SHORT_SIZES = { maxFontSize: 40, height: 48 };
const MASK_LETTER_SPACING = 20;
const MAX_TEXT_LENGTH = 18;

type AmountDisplayProps = ParseAmountOptions & {
  amountText: string;
  isMasked: boolean;
  onChangeText: (text: string) => void;
};

/** The typed amount. An invisible field over it takes a hardware keyboard, pasting and VoiceOver. */
export function AmountDisplay({
  amountText,
  isMasked,
  currency,
  decimalSeparator,
  onChangeText,
}: AmountDisplayProps): ReactElement {
  const { formatNumber, getCurrencyAffixes } = useFormatter();
  const { maxFontSize, height } = useIsTallWindow() ? TALL_SIZES : SHORT_SIZES;
  const isEmpty = amountText === '';

  function formatAmountText(): string {
    const { prefix, suffix } = getCurrencyAffixes(currency);
    const [whole = '', ...fractions] = amountText.split(decimalSeparator);
    const groupedWhole = /^\d*$/.test(whole)
      ? formatNumber(Number(whole))
      : whole;
    return (
      prefix + [groupedWhole, ...fractions].join(decimalSeparator) + suffix
    );
  }

  const text = isMasked ? AMOUNT_MASK : formatAmountText();
  const { fontSize, onLayout } = useFittedFontSize(text.length, maxFontSize);

  return (
    <View onLayout={onLayout} style={[styles.container, { height }]}>
      <Text
        aria-hidden
        variant="hero"
        color={isEmpty ? 'textSecondary' : 'text'}
        align="center"
        allowFontScaling={false}
        numberOfLines={1}
        style={[{ fontSize, lineHeight: height }, isMasked && styles.mask]}
      >
        {text}
      </Text>
      <Input
        label="Amount"
        accessibilityHint={isMasked ? 'Amount hidden' : currency}
        value={isMasked && !isEmpty ? AMOUNT_MASK : amountText}
        onChangeText={(fieldText) =>
          onChangeText(
            isMasked ? applyMaskedEdit(amountText, fieldText) : fieldText,
          )
        }
        inputMode="none"
        autoCorrect={false}
        caretHidden
        maxLength={MAX_TEXT_LENGTH}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', justifyContent: 'center' },
  // The padding balances the spacing that follows the last bullet.
  mask: {
    letterSpacing: MASK_LETTER_SPACING,
    paddingLeft: MASK_LETTER_SPACING,
  },
  input: { color: 'transparent', textAlign: 'center' },
});
