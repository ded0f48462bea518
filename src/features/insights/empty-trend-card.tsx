import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { useFormatter } from '../../components/use-formatter';
import { useTheme } from '../../components/use-theme';
import type { CurrencyCode } from '../../lib/currencies';
import type { Trend } from '../../lib/insights/trend';
import { isDateInRange } from '../../lib/local-date';
import { getEntryEditorRoute } from '../../lib/routes';
import { useToday } from '../../stores/device-store';
import { radii, spacing } from '../../theme';
import { getProjectionLimitContent } from '../timeline/projection-limit';
import { useDescribePeriod } from './figure-labels';

const ILLUSTRATION_BAR_HEIGHTS = [36, 60, 44, 76, 52, 64];
const SOLID_BAR_COUNT = 2;

function BarsIllustration(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bars}>
      {ILLUSTRATION_BAR_HEIGHTS.map((height, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height, borderColor: colors.chartIncome },
            index < SOLID_BAR_COUNT && { backgroundColor: colors.chartIncome },
          ]}
        />
      ))}
    </View>
  );
}

type EmptyTrendCardProps = {
  trend: Trend;
  currency: CurrencyCode;
  onShowToday: () => void;
};

export function EmptyTrendCard({
  trend: { range, barsByCurrency, projectionEndDate },
  currency,
  onShowToday,
}: EmptyTrendCardProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const period = useDescribePeriod()(range);

  const date = isDateInRange(today, range) ? today : range.from;
  const addAction = {
    label: 'Add entry',
    onPress: () => router.push(getEntryEditorRoute({ date })),
  };

  function getContent(): ComponentProps<typeof EmptyState> {
    if (barsByCurrency.size > 0) {
      return {
        title: `No ${currency} ${period}`,
        message: 'Choose another currency above, or another period.',
      };
    }
    if (projectionEndDate) {
      return getProjectionLimitContent(
        projectionEndDate,
        formatter,
        onShowToday,
      );
    }
    return {
      title: `Nothing ${period}`,
      message: 'Add a bill or a payment to see income against expenses.',
      secondaryAction: addAction,
    };
  }

  return (
    <Card>
      <EmptyState illustration={<BarsIllustration />} {...getContent()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  bar: { width: 14, borderWidth: 1.5, borderRadius: radii.full },
});
