import HandCoins from 'lucide-react-native/icons/hand-coins';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { InlineAmountInput } from '../../components/amount-input';
import { Input } from '../../components/input';
import { ListRow } from '../../components/list-row';
import { useIsLargeText } from '../../components/use-is-large-text';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import { fonts, radii, sizes, spacing } from '../../theme';
import { usePlanField } from './use-plan-field';

export function DownPaymentField({
  currency,
}: {
  currency: CurrencyCode;
}): ReactElement {
  const { value, onChange, error, inputRef } = usePlanField(
    'terms.downPaymentText',
  );
  return (
    <ListRow
      icon={HandCoins}
      label="Down payment"
      isTrailingWide
      error={error}
      trailing={
        <InlineAmountInput
          ref={inputRef}
          label="Down payment"
          placeholder="None"
          currency={currency}
          value={value}
          onChangeText={onChange}
          hasError={Boolean(error)}
        />
      }
    />
  );
}

export function AnnualRateField(): ReactElement {
  const { colors } = useTheme();
  const { value, onChange, error, inputRef } = usePlanField(
    'terms.annualRateText',
  );
  const width = useIsLargeText() ? 168 : 104;
  const borderColor = error ? colors.danger : colors.background;
  return (
    <ListRow
      icon={Percent}
      label="Yearly rate, %"
      isTrailingWide
      error={error}
      trailing={
        <Input
          ref={inputRef}
          label="Yearly interest rate, in percent"
          placeholder="None"
          keyboardType="decimal-pad"
          maxLength={7}
          selectTextOnFocus
          value={value}
          onChangeText={onChange}
          style={[
            styles.rateInput,
            { backgroundColor: colors.background, borderColor, width },
          ]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  rateInput: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.field,
    fontFamily: fonts.bold,
    textAlign: 'right',
  },
});
