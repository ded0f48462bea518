import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/badge';
import { EntryRow } from '../../components/entry-row';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { useFormatAmount } from '../../components/use-format-amount';
import type { CurrencyCode } from '../../lib/currencies';
import type {
  ForecastHighlight,
  PeakMonthHighlight,
  PriceChangeHighlight,
  ScheduleEndHighlight,
} from '../../lib/forecast/highlights';
import type { Schedule } from '../../lib/records';
import { getScheduleRoute } from '../../lib/routes';
import { describeRate } from '../../lib/schedules/descriptions';
import { useCategoryIndex } from '../../queries/category-index';
import { useForecast } from '../../queries/forecast';
import { accentColors } from '../../theme';
import { getBreakdownRoute } from './routes';
import { useFormatComingMonth } from './use-format-coming-month';

const ROWS_PER_PAGE = 5;

type HighlightText = { title: string; subtitle: string };

function useDescribeHighlight(
  currency: CurrencyCode,
): (highlight: ForecastHighlight) => HighlightText {
  const formatAmount = useFormatAmount();
  const formatMonth = useFormatComingMonth();

  function describePeak(peak: PeakMonthHighlight): HighlightText {
    const { month, isTied, cause, totalMinor } = peak;
    const rank = isTied ? 'one of your busiest months' : 'your busiest month';
    const isEstimate = cause?.schedule.isAmountEstimated;
    return {
      title: `${formatMonth(month.from)} is ${rank}`,
      subtitle: cause
        ? `${cause.schedule.name} adds ${formatAmount(cause.excessMinor, currency, { isEstimate })}`
        : `${formatAmount(totalMinor, currency)} in all`,
    };
  }

  function describeEnd(end: ScheduleEndHighlight): HighlightText {
    const { schedule, date, paymentMinor } = end;
    const verb = schedule.type === 'installment' ? 'is paid off' : 'ends';
    const isEstimate = schedule.isAmountEstimated;
    return {
      title: `${schedule.name} ${verb} in ${formatMonth(date)}`,
      subtitle: `Frees up ${formatAmount(paymentMinor, currency, { isEstimate })} ${describeRate(schedule)}`,
    };
  }

  function describePriceChange(change: PriceChangeHighlight): HighlightText {
    const { schedule, date, previousMinor, amountMinor } = change;
    const direction = amountMinor > previousMinor ? 'up' : 'down';
    return {
      title: `${schedule.name} goes ${direction} in ${formatMonth(date)}`,
      subtitle: `${formatAmount(previousMinor, currency)} to ${formatAmount(amountMinor, currency)}`,
    };
  }

  return (highlight) => {
    switch (highlight.type) {
      case 'peakMonth':
        return describePeak(highlight);
      case 'scheduleEnd':
        return describeEnd(highlight);
      case 'priceChange':
        return describePriceChange(highlight);
    }
  };
}

function getSchedule(highlight: ForecastHighlight): Schedule | undefined {
  return highlight.type === 'peakMonth'
    ? highlight.cause?.schedule
    : highlight.schedule;
}

type HighlightRowProps = {
  highlight: ForecastHighlight;
  currency: CurrencyCode;
};

const HighlightRow = memo(function HighlightRow({
  highlight,
  currency,
}: HighlightRowProps): ReactElement {
  const { getCategory } = useCategoryIndex();
  const describeHighlight = useDescribeHighlight(currency);
  const schedule = getSchedule(highlight);
  const route =
    highlight.type === 'peakMonth'
      ? getBreakdownRoute({ ...highlight.month, currency, kind: 'expense' })
      : getScheduleRoute(highlight.schedule.id);

  return (
    <EntryRow
      variant="grouped"
      {...describeHighlight(highlight)}
      category={schedule && getCategory(schedule.categoryId)}
      leading={
        schedule ? undefined : (
          <Badge icon={TrendingUp} color={accentColors.slate} />
        )
      }
      hasChevron
      onPress={() => router.push(route)}
    />
  );
});

/** "Looking ahead". Renders nothing when there is nothing to say. */
export function ForecastSection({
  currency,
}: {
  currency: CurrencyCode;
}): ReactElement | null {
  const { data: forecast, isError } = useForecast(currency);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  if (isError || !forecast || forecast.highlights.length === 0) return null;

  const { highlights } = forecast;
  return (
    <View>
      <SectionHeader title="Looking ahead" detail="Next 12 months" />
      <ListGroup>
        {highlights.slice(0, rowLimit).map((highlight, index) => (
          <HighlightRow
            key={index}
            highlight={highlight}
            currency={forecast.currency}
          />
        ))}
        {highlights.length > rowLimit && (
          <ListRow
            icon={ChevronDown}
            label="Show more"
            hasChevron={false}
            onPress={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}
          />
        )}
      </ListGroup>
    </View>
  );
}
