import { type ReactElement, useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { PeriodTabScreen } from '../../components/period-tab-screen';
import { QueryContent } from '../../components/query-content';
import { useFormatter } from '../../components/use-formatter';
import { useIsLargeText } from '../../components/use-is-large-text';
import { getYear, type LocalDate } from '../../lib/local-date';
import { useTimeline } from '../../queries/timeline';
import { useToday } from '../../stores/device-store';
import { TimelineCalendar } from './timeline-calendar';
import { TimelineEmptyState } from './timeline-empty-state';
import { TimelineList } from './timeline-list';
import { useTimelinePeriod } from './use-timeline-period';

/** In a shorter window the calendar leaves room for fewer than three rows. */
const MIN_CALENDAR_WINDOW_HEIGHT = 740;

export function TimelineScreen(): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const period = useTimelinePeriod();
  const { unit, range, anchorDate, selection, selectDate } = period;
  const query = useTimeline(range);

  const { height } = useWindowDimensions();
  const isCompact = useIsLargeText() || height < MIN_CALENDAR_WINDOW_HEIGHT;
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const canShowCalendar = unit === 'month' && !query.isError;
  const hasCalendar = canShowCalendar && isExpanded;

  const selectCalendarDate = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      if (isCompact) setIsExpanded(false);
    },
    [isCompact, selectDate],
  );

  const title =
    unit === 'month'
      ? formatter.formatMonthYear(range.from)
      : String(getYear(range.from));

  return (
    <PeriodTabScreen
      title="Timeline"
      period={period}
      periodTitle={title}
      isScrollable={false}
      disclosure={
        canShowCalendar
          ? {
              isExpanded,
              hint: `${isExpanded ? 'Hides' : 'Shows'} the calendar`,
              onToggle: () => setIsExpanded(!isExpanded),
            }
          : undefined
      }
      pinnedContent={
        hasCalendar && (
          <TimelineCalendar
            month={range.from}
            timeline={query.data}
            selectedDate={selection?.date ?? today}
            onSelectDate={selectCalendarDate}
          />
        )
      }
    >
      <QueryContent
        query={query}
        isFullScreen
        isEmpty={({ days }) => days.length === 0}
        emptyState={
          <TimelineEmptyState
            periodName={title}
            projectionEndDate={query.data?.projectionEndDate ?? null}
            date={anchorDate}
            hasIcon={!hasCalendar}
            onShowToday={period.showToday}
          />
        }
      >
        {(timeline) => (
          <TimelineList
            // Each period is a new list, which opens at its own date.
            key={`${timeline.range.from}/${timeline.range.to}/${today}`}
            timeline={timeline}
            initialDate={anchorDate}
            selection={selection}
            onOpenMonth={period.showMonth}
          />
        )}
      </QueryContent>
    </PeriodTabScreen>
  );
}
