import { useState } from 'react';
import {
  addDays,
  type DateRange,
  getMonthRange,
  getYearRange,
  isDateInRange,
  type LocalDate,
} from '../../lib/local-date';
import { useToday } from '../../stores/device-store';

export type PeriodUnit = 'month' | 'year';

/** A new object for each tap on the calendar, so a second tap on one day scrolls again. */
export type DaySelection = { date: LocalDate };

type TimelinePeriod = {
  unit: PeriodUnit;
  range: DateRange;
  /** The date at which the list opens. */
  anchorDate: LocalDate;
  selection: DaySelection | null;
  isCurrent: boolean;
  selectDate(date: LocalDate): void;
  setUnit(unit: PeriodUnit): void;
  showMonth(date: LocalDate): void;
  showPrevious(): void;
  showNext(): void;
  showToday(): void;
};

const RANGE_FUNCTIONS = { month: getMonthRange, year: getYearRange };

export function useTimelinePeriod(): TimelinePeriod {
  const today = useToday();
  const [unit, setUnit] = useState<PeriodUnit>('month');
  // Null follows today, so the period changes at midnight unless another one was chosen.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [lastSelection, setLastSelection] = useState<DaySelection | null>(null);
  const range = RANGE_FUNCTIONS[unit](chosenDate ?? today);
  const selection =
    lastSelection && isDateInRange(lastSelection.date, range)
      ? lastSelection
      : null;

  function showPeriod(nextUnit: PeriodUnit, date: LocalDate): void {
    const nextRange = RANGE_FUNCTIONS[nextUnit](date);
    setUnit(nextUnit);
    setLastSelection(null);
    setChosenDate(isDateInRange(today, nextRange) ? null : nextRange.from);
  }

  return {
    unit,
    range,
    anchorDate: selection?.date ?? chosenDate ?? today,
    selection,
    isCurrent: isDateInRange(today, range),
    selectDate: (date) => setLastSelection({ date }),
    setUnit,
    showMonth: (date) => showPeriod('month', date),
    showPrevious: () => showPeriod(unit, addDays(range.from, -1)),
    showNext: () => showPeriod(unit, addDays(range.to, 1)),
    showToday: () => showPeriod(unit, today),
  };
}
