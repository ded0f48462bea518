import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/chip';
import { GroupCaption } from '../../components/list-group';
import { PeriodTabScreen } from '../../components/period-tab-screen';
import { QueryContent } from '../../components/query-content';
import { useFormatter } from '../../components/use-formatter';
import { usePeriod } from '../../components/use-period';
import type { CurrencyCode } from '../../lib/currencies';
import { getCurrencyName } from '../../lib/currency-names';
import { getCurrencyChoice, type Trend } from '../../lib/insights/trend';
import { useTrend } from '../../queries/insights';
import { useSettings } from '../../stores/settings-store';
import { describeProjectionLimit } from '../timeline/projection-limit';
import { EmptyTrendCard } from './empty-trend-card';
import { useDescribeRange } from './figure-labels';
import { ForecastSection } from './forecast-section';
import { TrendCard } from './trend-card';

type InsightsContentProps = {
  trend: Trend;
  chosenCurrency: CurrencyCode | null;
  onChooseCurrency: (currency: CurrencyCode) => void;
  onShowToday: () => void;
};

function InsightsContent({
  trend,
  chosenCurrency,
  onChooseCurrency,
  onShowToday,
}: InsightsContentProps): ReactElement {
  const formatter = useFormatter();
  const preferredCurrency = useSettings((settings) => settings.currency);
  const { currency, options } = getCurrencyChoice(
    trend,
    chosenCurrency,
    preferredCurrency,
  );
  const { range, barsByCurrency, projectionEndDate } = trend;
  const bars = barsByCurrency.get(currency);

  return (
    <>
      {options.length > 1 && (
        <View role="radiogroup" aria-label="Currency">
          <ChipRow>
            {options.map((option) => (
              <Chip
                key={option}
                label={option}
                accessibilityLabel={`${option}, ${getCurrencyName(option)}`}
                isSelected={option === currency}
                onPress={() => onChooseCurrency(option)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {bars ? (
        <TrendCard
          // Each chart grows anew and starts with its own selection.
          key={`${range.from}/${range.to}/${currency}`}
          range={range}
          bars={bars}
          currency={currency}
        />
      ) : (
        <EmptyTrendCard
          trend={trend}
          currency={currency}
          onShowToday={onShowToday}
        />
      )}
      {bars && projectionEndDate && (
        <GroupCaption>
          {describeProjectionLimit(projectionEndDate, formatter)}
        </GroupCaption>
      )}
      <ForecastSection currency={currency} />
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const describeRange = useDescribeRange();
  const period = usePeriod('year');
  const query = useTrend(period.range);
  const [chosenCurrency, setChosenCurrency] = useState<CurrencyCode | null>(
    null,
  );

  return (
    <PeriodTabScreen
      title="Insights"
      period={period}
      periodTitle={describeRange(period.range)}
    >
      <QueryContent query={query} hasHero>
        {(trend) => (
          <InsightsContent
            trend={trend}
            chosenCurrency={chosenCurrency}
            onChooseCurrency={setChosenCurrency}
            onShowToday={period.showToday}
          />
        )}
      </QueryContent>
    </PeriodTabScreen>
  );
}
