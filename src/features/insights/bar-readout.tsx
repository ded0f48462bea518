import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/amount';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useFormatter } from '../../components/use-formatter';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import { getFigureTotal } from '../../lib/insights/figures';
import type { TrendBar } from '../../lib/insights/trend';
import { radii, sizes, spacing } from '../../theme';

type BarReadoutProps = {
  bar: TrendBar;
  currency: CurrencyCode;
  onPress: (bar: TrendBar) => void;
};

/** The selected bar's amounts. It sits above the chart, where a scrubbing finger does not cover it. */
export function BarReadout({
  bar,
  currency,
  onPress,
}: BarReadoutProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate, formatMonth, formatShortMonth } = useFormatter();
  const formatName = useIsNarrowWindow() ? formatShortMonth : formatMonth;
  const { from, to } = bar.range;
  const incomeMinor = getFigureTotal(bar.income);
  const expenseMinor = getFigureTotal(bar.expense);
  const amountProps = { variant: 'caption', currency } as const;

  return (
    <Touchable
      accessibilityHint="Opens the breakdown of the selected bar"
      onPress={() => onPress(bar)}
      style={[styles.readout, { backgroundColor: colors.primaryContainer }]}
    >
      <View style={styles.texts}>
        <Text variant="control" style={styles.name}>
          {/* The period's title already has the year. */}
          {from === to ? formatDate(from, from) : formatName(from)}
        </Text>
        {incomeMinor > 0 && (
          <Amount {...amountProps} amountMinor={incomeMinor} kind="income" />
        )}
        {(expenseMinor > 0 || incomeMinor === 0) && (
          <Amount {...amountProps} amountMinor={expenseMinor} />
        )}
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  readout: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  name: { flexGrow: 1 },
});
