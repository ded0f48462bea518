import {
  type DefaultCategoryKey,
  getDefaultCategoryId,
} from '../../src/lib/default-categories';
import {
  addDays,
  addMonths,
  getDateInMonth,
  getMonthNumber,
  getWeekday,
  type LocalDate,
} from '../../src/lib/local-date';
import type { Draft, Schedule } from '../../src/lib/records';
import { buildBillDraft, buildPlanDraft } from '../../src/lib/schedules/drafts';
import { buildDraftLedger } from '../../src/lib/schedules/ledger';
import { applyTermChange } from '../../src/lib/schedules/term-change';

export const SAMPLE_HISTORY_MONTH_COUNT = 24;

const FRIDAY = 5;

function repriceSchedule(
  draft: Draft<Schedule>,
  effectiveDate: LocalDate,
  amountMinor: number,
): Draft<Schedule> {
  const { schedule } = buildDraftLedger(draft);
  return applyTermChange(schedule, { effectiveDate, amountMinor });
}

/** A household's bills, income and plans, placed around `today`. */
export function buildSampleSchedules(
  today: LocalDate,
  createId: () => string,
): Draft<Schedule>[] {
  const getDate = (monthOffset: number, day: number): LocalDate =>
    getDateInMonth(getMonthNumber(today) + monthOffset, day);
  /** The start of a monthly schedule that falls due `dayOffset` days from today. */
  const getStartDate = (
    dayOffset: number,
    monthCount = SAMPLE_HISTORY_MONTH_COUNT,
  ): LocalDate => addMonths(addDays(today, dayOffset), -monthCount);
  const buildFields = (
    name: string,
    category: DefaultCategoryKey,
    startDate: LocalDate,
  ) => ({
    id: createId(),
    name,
    categoryId: getDefaultCategoryId(category),
    startDate,
    currency: 'USD',
  });
  const firstMonthStart = getDate(-SAMPLE_HISTORY_MONTH_COUNT, 1);
  const nextFriday = addDays(today, ((FRIDAY - getWeekday(today) + 6) % 7) + 1);
  const autopay = { autopayStartDate: firstMonthStart };
  const reminder = { reminderEnabled: true };

  const rent = buildBillDraft({
    ...buildFields('Rent', 'rent', firstMonthStart),
    ...reminder,
    amountMinor: 115_000,
  });
  const streaming = buildBillDraft({
    ...buildFields('Streaming', 'streaming', getStartDate(14)),
    ...autopay,
    amountMinor: 1549,
  });

  return [
    repriceSchedule(rent, getDate(-12, 1), 120_000),
    repriceSchedule(streaming, addMonths(addDays(today, 14), 2), 1799),
    buildBillDraft({
      ...buildFields('Salary', 'salary', addDays(nextFriday, -14 * 53)),
      kind: 'income',
      amountMinor: 215_000,
      intervalUnit: 'week',
      intervalCount: 2,
    }),
    buildBillDraft({
      ...buildFields('Electricity', 'electricity', getStartDate(-2)),
      ...reminder,
      amountMinor: 9600,
      isAmountEstimated: true,
    }),
    buildBillDraft({
      ...buildFields('Water bill', 'water', getStartDate(18)),
      amountMinor: 4780,
      isAmountEstimated: true,
    }),
    buildBillDraft({
      ...buildFields('Gym', 'fitness', getStartDate(1, 18)),
      ...autopay,
      amountMinor: 3999,
    }),
    buildBillDraft({
      ...buildFields('Internet', 'internet', getStartDate(10)),
      ...reminder,
      amountMinor: 7450,
    }),
    buildBillDraft({
      ...buildFields('Phone', 'phone', getStartDate(-4)),
      ...autopay,
      amountMinor: 4500,
    }),
    buildBillDraft({
      ...buildFields('Car insurance', 'insurance', getDate(-22, 18)),
      ...reminder,
      amountMinor: 88_000,
      intervalUnit: 'year',
      advanceNoticeDays: 30,
      note: 'Compare quotes before it renews.',
    }),
    buildBillDraft({
      ...buildFields('Swimming lessons', 'leisure', getDate(-9, 7)),
      amountMinor: 6000,
      pauses: [{ from: getDate(-1, 1), until: getDate(3, 1) }],
    }),
    buildPlanDraft({
      ...buildFields('Laptop', 'electronics', getStartDate(3, 3)),
      ...reminder,
      totalMinor: 90_000,
      occurrenceCount: 8,
    }),
    buildPlanDraft({
      ...buildFields('Car loan', 'carPayment', getStartDate(5, 14)),
      ...reminder,
      totalMinor: 41_237 * 60,
      occurrenceCount: 60,
    }),
    buildPlanDraft({
      ...buildFields('Sofa', 'shopping', getDate(-16, 22)),
      totalMinor: 124_900,
      occurrenceCount: 6,
    }),
  ];
}
