import { useState } from 'react';
import {
  addDays,
  type DateRange,
  getMonthRange,
  getYearRange,
  isDateInRange,
  type LocalDate,
} from '../lib/local-date';
import { useToday } from '../stores/device-store';

type PeriodUnit = 'month' | 'year';

export type Period = {
  unit: PeriodUnit;
  range: DateRange;
  /** Today, or the first date of the period that was chosen. */
  anchorDate: LocalDate;
  isCurrent: boolean;
  setUnit(unit: PeriodUnit): void;
  showMonth(date: LocalDate): void;
  showPrevious(): void;
  showNext(): void;
  showToday(): void;
};

export const PERIOD_UNIT_OPTIONS = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
] as const;

const RANGE_FUNCTIONS = { month: getMonthRange, year: getYearRange };

/** The state behind a `PeriodNavigator`. `onNavigate` runs when the unit or the period changes. */
export function usePeriod(
  initialUnit: PeriodUnit,
  onNavigate?: () => void,
): Period {
  const today = useToday();
  const [unit, setUnit] = useState(initialUnit);
  // Null follows today, so the period changes at midnight unless another one was chosen.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const range = RANGE_FUNCTIONS[unit](chosenDate ?? today);

  function changeUnit(nextUnit: PeriodUnit): void {
    setUnit(nextUnit);
    onNavigate?.();
  }

  function showPeriod(nextUnit: PeriodUnit, date: LocalDate): void {
    const nextRange = RANGE_FUNCTIONS[nextUnit](date);
    changeUnit(nextUnit);
    setChosenDate(isDateInRange(today, nextRange) ? null : nextRange.from);
  }

  return {
    unit,
    range,
    anchorDate: chosenDate ?? today,
    isCurrent: isDateInRange(today, range),
    setUnit: changeUnit,
    showMonth: (date) => showPeriod('month', date),
    showPrevious: () => showPeriod(unit, addDays(range.from, -1)),
    showNext: () => showPeriod(unit, addDays(range.to, 1)),
    showToday: () => showPeriod(unit, today),
  };
}
