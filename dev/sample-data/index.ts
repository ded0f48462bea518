import type { Database } from '../../src/db/database';
import {
  type DefaultCategoryKey,
  getDefaultCategoryId,
} from '../../src/lib/default-categories';
import {
  addDays,
  addMonths,
  type LocalDate,
  MIN_DATE,
} from '../../src/lib/local-date';
import type { Draft, Schedule, Transaction } from '../../src/lib/records';
import {
  buildPaymentDraft,
  buildTransactionDraft,
} from '../../src/lib/schedules/drafts';
import { buildDraftLedger } from '../../src/lib/schedules/ledger';
import { listUnpaidOccurrences } from '../../src/lib/schedules/occurrences';
import { createSeededRandom, type SeededRandom } from '../seeded-random';
import { buildSampleSchedules, SAMPLE_HISTORY_MONTH_COUNT } from './schedules';

type Purchase = {
  name: string;
  category: DefaultCategoryKey;
  amountRangeMinor: [number, number];
  gapRangeDays: [number, number];
  note?: string;
};

const PURCHASES: Purchase[] = [
  {
    name: 'Groceries',
    category: 'groceries',
    amountRangeMinor: [3800, 13_500],
    gapRangeDays: [3, 10],
  },
  {
    name: 'Fuel',
    category: 'fuel',
    amountRangeMinor: [3200, 5800],
    gapRangeDays: [8, 24],
  },
  {
    name: 'Dinner out',
    category: 'eatingOut',
    amountRangeMinor: [2800, 9200],
    gapRangeDays: [6, 35],
  },
  {
    name: 'Café',
    category: 'eatingOut',
    amountRangeMinor: [450, 1600],
    gapRangeDays: [3, 20],
  },
  {
    name: 'Pharmacy',
    category: 'medical',
    amountRangeMinor: [800, 4500],
    gapRangeDays: [25, 90],
  },
  {
    name: 'Clothes',
    category: 'clothing',
    amountRangeMinor: [2900, 14_000],
    gapRangeDays: [30, 110],
  },
  {
    name: 'Cinema',
    category: 'leisure',
    amountRangeMinor: [1800, 4200],
    gapRangeDays: [20, 80],
  },
  {
    name: 'Plumber',
    category: 'repairs',
    amountRangeMinor: [9000, 22_000],
    gapRangeDays: [200, 330],
    note: 'Hot water tank',
  },
];

/** A bill whose amount varies and that fell due this recently is left overdue. */
const OVERDUE_DAY_COUNT = 3;

function buildPayments(
  schedule: Draft<Schedule>,
  today: LocalDate,
  random: SeededRandom,
): Draft<Transaction>[] {
  const { isAmountEstimated, autopayStartDate } = schedule;
  const to = addDays(today, isAmountEstimated ? -OVERDUE_DAY_COUNT : -1);
  const range = { from: MIN_DATE, to };
  return listUnpaidOccurrences(buildDraftLedger(schedule), range, today).map(
    ({ occurrenceDate, date, amountMinor }) =>
      buildPaymentDraft(schedule, {
        occurrenceDate,
        date,
        amountMinor: isAmountEstimated
          ? Math.round((amountMinor * random.nextInteger(82, 125)) / 100)
          : amountMinor,
        createdVia: autopayStartDate ? 'autopay' : 'markPaid',
      }),
  );
}

function buildPurchases(
  { name, category, amountRangeMinor, gapRangeDays, note = '' }: Purchase,
  today: LocalDate,
  random: SeededRandom,
  createId: () => string,
): Draft<Transaction>[] {
  const purchases: Draft<Transaction>[] = [];
  const firstDate = addMonths(today, -SAMPLE_HISTORY_MONTH_COUNT);
  let date = addDays(today, -random.nextInteger(1, gapRangeDays[0]));
  while (date >= firstDate) {
    purchases.push(
      buildTransactionDraft({
        id: createId(),
        name,
        note,
        date,
        amountMinor: random.nextInteger(...amountRangeMinor),
        currency: 'USD',
        categoryId: getDefaultCategoryId(category),
      }),
    );
    date = addDays(date, -random.nextInteger(...gapRangeDays));
  }
  return purchases;
}

/** Two years of a household's bills and everyday spending, ending at `today`. */
export async function seedSampleData(
  database: Database,
  today: LocalDate,
): Promise<void> {
  const random = createSeededRandom(1);
  const { createId } = database;
  const schedules = buildSampleSchedules(today, createId);
  const transactions = [
    ...schedules.flatMap((schedule) => buildPayments(schedule, today, random)),
    ...PURCHASES.flatMap((item) =>
      buildPurchases(item, today, random, createId),
    ),
  ];
  await database.write(async (session) => {
    await session.saveRecords('schedule', schedules);
    await session.saveRecords('transaction', transactions);
  });
}
