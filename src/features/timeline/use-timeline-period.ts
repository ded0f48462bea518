import { useState } from 'react';
import { type Period, usePeriod } from '../../components/use-period';
import { isDateInRange, type LocalDate } from '../../lib/local-date';

/** A new object for each tap on the calendar, so a second tap on one day scrolls again. */
export type DaySelection = { date: LocalDate };

type TimelinePeriod = Period & {
  selection: DaySelection | null;
  selectDate(date: LocalDate): void;
};

/** `anchorDate` is the date at which the list opens. */
export function useTimelinePeriod(): TimelinePeriod {
  const [lastSelection, setLastSelection] = useState<DaySelection | null>(null);
  const period = usePeriod('month', () => setLastSelection(null));
  const selection =
    lastSelection && isDateInRange(lastSelection.date, period.range)
      ? lastSelection
      : null;

  return {
    ...period,
    anchorDate: selection?.date ?? period.anchorDate,
    selection,
    selectDate: (date) => setLastSelection({ date }),
  };
}
