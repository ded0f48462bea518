import { type ReactElement, useState } from 'react';
import { Chip, ChipRow } from '../../components/chip';
import { GroupCaption } from '../../components/list-group';
import { PeriodNavigator } from '../../components/period-navigator';
import { QueryContent } from '../../components/query-content';
import { TabScreen } from '../../components/screen';
import { SegmentedControl } from '../../components/segmented-control';
import { useFormatter } from '../../components/use-formatter';
import { PERIOD_UNIT_OPTIONS, usePeriod } from '../../components/use-period';
import type { CurrencyCode } from '../../lib/currencies';
import { getCurrencyName } from '../../lib/currency-names';
import { getCurrencyChoice, type Trend } from '../../lib/insights/trend';
import { MAX_DATE, MIN_DATE } from '../../lib/local-date';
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
};

function InsightsContent({
  trend,
  chosenCurrency,
  onChooseCurrency,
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
        <EmptyTrendCard trend={trend} currency={currency} />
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
  const { unit, range } = period;
  const query = useTrend(range);
  const [chosenCurrency, setChosenCurrency] = useState<CurrencyCode | null>(
    null,
  );

  return (
    <TabScreen
      title="Insights"
      actions={
        <SegmentedControl
          isCompact
          label="Period"
          options={PERIOD_UNIT_OPTIONS}
          value={unit}
          onChange={period.setUnit}
        />
      }
      pinnedContent={
        <PeriodNavigator
          title={describeRange(range)}
          unit={unit}
          onPrevious={period.showPrevious}
          onNext={period.showNext}
          isPreviousDisabled={range.from <= MIN_DATE}
          isNextDisabled={range.to >= MAX_DATE}
          onToday={period.isCurrent ? undefined : period.showToday}
        />
      }
    >
      <QueryContent query={query} hasHero>
        {(trend) => (
          <InsightsContent
            trend={trend}
            chosenCurrency={chosenCurrency}
            onChooseCurrency={setChosenCurrency}
          />
        )}
      </QueryContent>
    </TabScreen>
  );
}
