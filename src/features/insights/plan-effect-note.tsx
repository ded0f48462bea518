import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { getPlanEffect } from '../../lib/forecast/plan-effect';
import type { Ledger } from '../../lib/schedules/ledger';
import { useForecast } from '../../queries/forecast';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { useFormatComingMonth } from './use-format-coming-month';

/** What saving the plan in `ledger` does to the next 12 months. Renders nothing when there is nothing to say. */
export function PlanEffectNote({
  ledger,
}: {
  ledger: Ledger;
}): ReactElement | null {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const formatComingMonth = useFormatComingMonth();
  const { currency } = ledger.schedule;
  const forecast = useForecast(currency).data;
  const effect =
    forecast?.currency === currency &&
    getPlanEffect(forecast.expenses, ledger, today);
  if (!effect) return null;

  const verb = effect.isPeakChanged ? 'becomes' : 'stays';
  const total = formatAmount(effect.peak.totalMinor, currency);
  const month = formatComingMonth(effect.peak.month.from);
  return (
    <View style={styles.note}>
      <Icon icon={TrendingUp} color="textSecondary" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {`Your busiest month ${verb} ${total}, in ${month}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  text: { flex: 1 },
});
