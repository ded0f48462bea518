import {
  addDays,
  addMonths,
  type DateRange,
  getMonthRange,
  getYearRange,
  type LocalDate,
} from './local-date';

export const DATE_PRESETS = {
  thisMonth: { label: 'This month', getRange: getMonthRange },
  lastMonth: {
    label: 'Last month',
    getRange: (today) => getMonthRange(addMonths(today, -1)),
  },
  last90Days: {
    label: 'Last 90 days',
    getRange: (today) => ({ from: addDays(today, -89), to: today }),
  },
  thisYear: { label: 'This year', getRange: getYearRange },
  lastYear: {
    label: 'Last year',
    getRange: (today) => getYearRange(addMonths(today, -12)),
  },
} satisfies Record<
  string,
  { label: string; getRange(today: LocalDate): DateRange }
>;

export type DatePreset = keyof typeof DATE_PRESETS;

/** A preset, which follows today, or a custom range. */
export type DateFilter = DatePreset | DateRange;

export function resolveDateFilter(
  filter: DateFilter,
  today: LocalDate,
): DateRange {
  return typeof filter === 'string'
    ? DATE_PRESETS[filter].getRange(today)
    : filter;
}
