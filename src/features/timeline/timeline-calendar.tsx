import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/card';
import { MonthGrid } from '../../components/month-grid';
import {
  getMonthRange,
  isDateInRange,
  type LocalDate,
} from '../../lib/local-date';
import type { Timeline } from '../../lib/timeline';
import { spacing } from '../../theme';
import { buildDayMarkers } from './day-markers';

type TimelineCalendarProps = {
  month: LocalDate;
  /** Until `month` has loaded, this is absent or holds the previous period. */
  timeline: Timeline | undefined;
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
};

export const TimelineCalendar = memo(function TimelineCalendar({
  timeline,
  ...gridProps
}: TimelineCalendarProps): ReactElement {
  const { month } = gridProps;
  const markers = useMemo(() => {
    const range = getMonthRange(month);
    return buildDayMarkers(
      timeline?.days.filter(({ date }) => isDateInRange(date, range)) ?? [],
    );
  }, [timeline, month]);

  return (
    <Card style={styles.card}>
      <MonthGrid {...gridProps} markers={markers} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.row,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
