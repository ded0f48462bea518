import { useScrollToTop } from 'expo-router';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { type Period, usePeriod } from '../../components/use-period';
import { isDateInRange, type LocalDate } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';

/** A new object for each tap on the calendar, so a second tap on one day scrolls again. */
export type DaySelection = {
  date: LocalDate;
  /** The selection expires when today is another date. */
  selectedOn: LocalDate;
};

type TimelinePeriod = Period & {
  selection: DaySelection | null;
  selectDate(date: LocalDate): void;
};

/** `anchorDate` is the date at which the list opens. A tap on the selected tab returns to today. */
export function useTimelinePeriod(): TimelinePeriod {
  const today = useToday();
  const [lastSelection, setLastSelection] = useState<DaySelection | null>(null);
  const period = usePeriod('month', () => setLastSelection(null));
  const selection =
    lastSelection?.selectedOn === today &&
    isDateInRange(lastSelection.date, period.range)
      ? lastSelection
      : null;

  const selectDate = useCallback(
    (date: LocalDate) => setLastSelection({ date, selectedOn: today }),
    [today],
  );

  const tabPressRef = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(tabPressRef, () => ({
    scrollToTop() {
      period.showToday();
      selectDate(today);
    },
  }));
  useScrollToTop(tabPressRef);

  return {
    ...period,
    anchorDate: selection?.date ?? period.anchorDate,
    selection,
    selectDate,
  };
}
