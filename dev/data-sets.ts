import { v4 as createUuidV4 } from 'uuid';
import { createSeededRandom, type SeededRandom } from './seeded-random';
import type { Database } from '../src/db/database';
import { splitIntoChunks } from '../src/lib/arrays';
import { DEFAULT_CATEGORIES } from '../src/lib/default-categories';
import {
  addDays,
  addMonths,
  type LocalDate,
  MIN_DATE,
} from '../src/lib/local-date';
import type { Cadence, Draft, Schedule, Transaction } from '../src/lib/records';
import {
  buildBillDraft,
  buildPaymentDraft,
  buildPlanDraft,
  buildTransactionDraft,
} from '../src/lib/schedules/drafts';
import { buildDraftLedger } from '../src/lib/schedules/ledger';
import { listUnpaidOccurrences } from '../src/lib/schedules/occurrences';

export type DataSet = {
  name: string;
  scheduleCount: number;
  transactionCount: number;
  yearCount: number;
};

/** Every data set ends on this date. */
export const TODAY: LocalDate = '2027-01-10';

/** `large` has the same density as `medium`, so it differs only in older history. */
export const DATA_SETS = {
  small: {
    name: '20 / 500',
    scheduleCount: 20,
    transactionCount: 500,
    yearCount: 1,
  },
  medium: {
    name: '200 / 50,000',
    scheduleCount: 200,
    transactionCount: 50_000,
    yearCount: 10,
  },
  large: {
    name: '200 / 500,000',
    scheduleCount: 200,
    transactionCount: 500_000,
    yearCount: 100,
  },
} satisfies Record<string, DataSet>;

export const BACKLOG_SCHEDULE_NAME = 'Parking';
export const COMMON_NAME = 'Market';
export const RARE_NAME = 'Zahnärztin Łódź';

const WRITE_ROW_COUNT = 20_000;
const WORDS = [
  'North',
  'City',
  'Café',
  'Green',
  'Star',
  'Corner',
  'Express',
  'Union',
  'Lake',
  'Müller',
];
const NOUNS = [
  COMMON_NAME,
  'Energy',
  'Water',
  'Cinema',
  'Books',
  'Garage',
  'Bakery',
  'Mobile',
];
const NOTES = [
  '',
  '',
  '',
  'Paid by card',
  'Shared with the household, settle up later',
];
const MONTHLY = {};
const CADENCES: Partial<Cadence>[] = [
  ...new Array<Partial<Cadence>>(12).fill(MONTHLY),
  { intervalUnit: 'week' },
  { intervalUnit: 'week', intervalCount: 2 },
  { intervalUnit: 'day', intervalCount: 30 },
  { intervalCount: 3 },
  { intervalUnit: 'year' },
  { monthDays: [31] },
  { monthDays: [15, 31], weekendAdjustment: 'previousFriday' },
  { monthWeekday: { ordinal: -1, weekday: 5 } },
];

function buildCommonFields(random: SeededRandom) {
  const { id: categoryId, kind } = random.pickItem(DEFAULT_CATEGORIES);
  return {
    id: createUuidV4({
      random: Uint8Array.from({ length: 16 }, () => random.nextInteger(0, 255)),
    }),
    name: `${random.pickItem(WORDS)} ${random.pickItem(NOUNS)}`,
    currency: random.nextInteger(0, 19) === 0 ? 'EUR' : 'USD',
    amountMinor: random.nextInteger(300, 90_000),
    categoryId,
    kind,
  };
}

/** One in ten is a plan. The first is a daily bill that has gone unpaid for ten years. */
export function buildSchedules(
  { scheduleCount, yearCount }: DataSet,
  seed: number,
): Draft<Schedule>[] {
  const random = createSeededRandom(seed);
  const backlog = buildBillDraft({
    ...buildCommonFields(random),
    name: BACKLOG_SCHEDULE_NAME,
    kind: 'expense',
    startDate: addMonths(TODAY, -120),
    intervalUnit: 'day',
  });
  const schedules = Array.from({ length: scheduleCount - 1 }, (_, index) => {
    const fields = {
      ...buildCommonFields(random),
      reminderEnabled: index % 2 === 0,
    };
    const dayOffset = random.nextInteger(0, 360);
    return index % 10 === 0
      ? buildPlanDraft({
          ...fields,
          startDate: addDays(TODAY, -dayOffset),
          totalMinor: fields.amountMinor * 40,
          occurrenceCount: random.nextInteger(4, 72),
        })
      : buildBillDraft({
          ...fields,
          ...random.pickItem(CADENCES),
          startDate: addDays(addMonths(TODAY, -12 * yearCount), dayOffset),
          isAmountEstimated: index % 7 === 0,
        });
  });
  return [backlog, ...schedules];
}

/** Pays every past occurrence but one in 500, so that old unpaid dates are scattered through the history. */
function buildPayments(
  schedule: Draft<Schedule>,
  random: SeededRandom,
): Draft<Transaction>[] {
  const range = { from: MIN_DATE, to: addDays(TODAY, -1) };
  return listUnpaidOccurrences(buildDraftLedger(schedule), range, TODAY)
    .filter(() => random.nextInteger(1, 500) > 1)
    .map(({ occurrenceDate, date, amountMinor }) =>
      buildPaymentDraft(schedule, {
        occurrenceDate,
        date,
        amountMinor,
        createdVia: 'markPaid',
      }),
    );
}

function buildPurchase(
  index: number,
  yearCount: number,
  random: SeededRandom,
): Draft<Transaction> {
  return buildTransactionDraft({
    ...buildCommonFields(random),
    ...(index % 5000 === 0 && { name: RARE_NAME }),
    note: random.pickItem(NOTES),
    date: addDays(TODAY, -random.nextInteger(0, yearCount * 365)),
  });
}

export async function seedDataSet(
  database: Database,
  dataSet: DataSet,
  seed: number,
): Promise<void> {
  const random = createSeededRandom(seed + 1);
  const schedules = buildSchedules(dataSet, seed);
  const payments = schedules
    .slice(1)
    .flatMap((schedule) => buildPayments(schedule, random));
  const purchases = Array.from(
    { length: dataSet.transactionCount - payments.length },
    (_, index) => buildPurchase(index, dataSet.yearCount, random),
  );

  await database.write((session) => session.saveRecords('schedule', schedules));
  for (const chunk of splitIntoChunks(
    [...payments, ...purchases],
    WRITE_ROW_COUNT,
  )) {
    await database.write((session) =>
      session.saveRecords('transaction', chunk),
    );
  }
}
