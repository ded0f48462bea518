import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencyTotals } from '../../components/amount';
import { Icon } from '../../components/icon';
import { Stat, StatRow } from '../../components/stat';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useTheme } from '../../components/use-theme';
import { type PeriodTotals, sumPeriod } from '../../lib/period-totals';
import type { TimelineDay } from '../../lib/timeline';
import { useSettings } from '../../stores/settings-store';
import { radii, spacing } from '../../theme';

function useDayTotals(days: readonly TimelineDay[]): PeriodTotals {
  const currency = useSettings((settings) => settings.currency);
  return useMemo(
    () =>
      sumPeriod(
        days.flatMap(({ transactions }) => transactions),
        days.flatMap(({ occurrences }) => occurrences),
        currency,
      ),
    [days, currency],
  );
}

type TotalsPanelProps = {
  title: string;
  days: readonly TimelineDay[];
  onPress?: () => void;
};

/** The totals of a month or a year. */
export const TotalsPanel = memo(function TotalsPanel({
  title,
  days,
  onPress,
}: TotalsPanelProps): ReactElement {
  const { colors } = useTheme();
  const { paid, due, income } = useDayTotals(days);
  const defaultCurrency = useSettings((settings) => settings.currency);
  const currency =
    (due[0] ?? paid[0] ?? income[0])?.currency ?? defaultCurrency;
  const panelStyle = [
    styles.panel,
    { backgroundColor: colors.primaryContainer },
  ];

  const content = (
    <>
      <View style={styles.titleRow}>
        <Text variant="section" role="heading" style={styles.fill}>
          {title}
        </Text>
        {onPress && <Icon icon={ChevronRight} color="primary" size={18} />}
      </View>
      <StatRow>
        <Stat label="Paid">
          <CurrencyTotals totals={paid} fallbackCurrency={currency} />
        </Stat>
        <Stat label="Still due">
          <CurrencyTotals totals={due} fallbackCurrency={currency} />
        </Stat>
        <Stat label="Income">
          <CurrencyTotals totals={income} fallbackCurrency={currency} />
        </Stat>
      </StatRow>
    </>
  );
  if (!onPress) return <View style={panelStyle}>{content}</View>;
  return (
    <Touchable
      accessibilityHint="Opens this month"
      onPress={() => onPress()}
      style={panelStyle}
    >
      {content}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    gap: spacing.row,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
});
