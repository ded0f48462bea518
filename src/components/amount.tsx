import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import type { CurrencyCode } from '../lib/currencies';
import { type ColorToken, typography } from '../theme';
import { Span, Text, type TextProps, type TextVariant } from './text';
import { DECIMALS_SIZE_RATIO, useFittedFontSize } from './use-fitted-font-size';
import {
  type AmountOptions,
  useFormatAmount,
  useIsAmountMasked,
} from './use-format-amount';
import { useFormatter } from './use-formatter';

export type AmountValue = AmountOptions & {
  amountMinor: number;
  currency: CurrencyCode;
};

type AmountStyleProps = {
  /** Defaults to `rowTitle`. `hero` fills its parent's width, shrinks to fit it and dims the decimals. */
  variant?: TextVariant;
  /** Defaults to `income` for income and `text` otherwise. */
  color?: ColorToken;
  align?: TextProps['align'];
  style?: StyleProp<TextStyle>;
};

type AmountProps = AmountValue &
  AmountStyleProps & {
    /** Splits the formatted or masked text into `Span`s. The `hero` variant ignores it. */
    renderText?: (text: string) => ReactNode;
  };

type HeroAmountProps = TextProps & { text: string; decimals: string };

function HeroAmount({
  text,
  decimals,
  color,
  style,
  ...textProps
}: HeroAmountProps): ReactElement {
  const splitIndex = decimals ? text.lastIndexOf(decimals) : -1;
  const largeText = splitIndex === -1 ? text : text.slice(0, splitIndex);
  const smallText = text.slice(largeText.length);
  const { fontSize, onLayout } = useFittedFontSize(
    largeText.length + smallText.length * DECIMALS_SIZE_RATIO,
    typography.hero.fontSize,
  );

  return (
    <View onLayout={onLayout} style={styles.heroContainer}>
      <Text
        variant="hero"
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.hero, { fontSize }, style]}
        {...textProps}
      >
        {largeText}
        <Span
          color={color === 'onHero' ? 'onHeroSecondary' : 'textSecondary'}
          style={{ fontSize: fontSize * DECIMALS_SIZE_RATIO }}
        >
          {smallText}
        </Span>
      </Text>
    </View>
  );
}

/** Renders every stand-alone amount, so that one setting masks them all. */
export function Amount({
  amountMinor,
  currency,
  kind,
  isEstimate,
  precision,
  variant = 'rowTitle',
  color = kind === 'income' ? 'income' : 'text',
  align,
  style,
  renderText,
}: AmountProps): ReactElement {
  const formatAmount = useFormatAmount();
  const { splitMoney } = useFormatter();
  const isMasked = useIsAmountMasked();
  const text = formatAmount(amountMinor, currency, {
    kind,
    isEstimate,
    precision,
  });
  const textProps = {
    color,
    align,
    style,
    accessibilityHint: isMasked ? 'Amount hidden' : undefined,
  };

  if (variant === 'hero') {
    const decimals =
      (precision ?? 'exact') === 'exact'
        ? splitMoney(amountMinor, currency).decimals
        : '';
    return <HeroAmount text={text} decimals={decimals} {...textProps} />;
  }
  return (
    <Text variant={variant} {...textProps}>
      {renderText?.(text) ?? text}
    </Text>
  );
}

type CurrencyTotalsProps = AmountOptions &
  AmountStyleProps & {
    totals: readonly { currency: CurrencyCode; amountMinor: number }[];
    /** Shown as zero when `totals` is empty. */
    fallbackCurrency?: CurrencyCode;
  };

/** One line per currency, because amounts are never converted. After a `hero` line the others are smaller. */
export function CurrencyTotals({
  totals,
  fallbackCurrency,
  variant,
  ...amountProps
}: CurrencyTotalsProps): ReactElement {
  const lines =
    totals.length === 0 && fallbackCurrency
      ? [{ currency: fallbackCurrency, amountMinor: 0 }]
      : totals;
  return (
    <View style={variant === 'hero' && styles.heroContainer}>
      {lines.map(({ currency, amountMinor }, index) => (
        <Amount
          key={currency}
          currency={currency}
          amountMinor={amountMinor}
          variant={variant === 'hero' && index > 0 ? 'headline' : variant}
          {...amountProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heroContainer: { alignSelf: 'stretch' },
  hero: { letterSpacing: -1 },
});
