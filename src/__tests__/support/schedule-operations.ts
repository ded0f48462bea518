import fc from 'fast-check';
import {
  overrideOccurrence,
  skipOccurrence,
  unskipOccurrence,
} from '../../db/occurrences';
import { markOccurrencePaid } from '../../db/payments';
import {
  archiveSchedule,
  deleteSchedule,
  pauseSchedule,
  resumeSchedule,
  unarchiveSchedule,
  updateSchedule,
} from '../../db/schedules';
import { deleteTransaction } from '../../db/transactions';
import { addDays, ALL_DATES } from '../../lib/local-date';
import { isUnpaid, listOccurrences } from '../../lib/schedules/occurrences';
import {
  addBill,
  addPlan,
  readLedger,
  readTransactions,
  TODAY,
} from './test-database';

const CADENCES = [
  {},
  { intervalUnit: 'week', intervalCount: 2 },
  { intervalUnit: 'day', intervalCount: 10 },
  { intervalCount: 3 },
  { monthDays: [31] },
  { monthDays: [15, 31], weekendAdjustment: 'previousFriday' },
  { monthWeekday: { ordinal: -1, weekday: 5 } },
  { weekendAdjustment: 'nextMonday' },
];
const DEFAULT_CADENCE = {
  intervalUnit: 'month',
  intervalCount: 1,
  monthDays: null,
  monthWeekday: null,
  weekendAdjustment: 'none',
};

/** Each takes the database, a target occurrence with its key, and a random integer from 0 to 99. */
const OPERATIONS = {
  pay: (database, { key }) =>
    markOccurrencePaid(database, key, { today: TODAY }),
  payAndAdjust: (database, { key, occurrence }, seed) =>
    markOccurrencePaid(database, key, {
      today: TODAY,
      amountMinor:
        occurrence.schedule.type === 'installment'
          ? 500 + seed * 20
          : undefined,
      carriesDifference: true,
    }),
  unpay: async (database, _, seed) => {
    const payments = await readTransactions(database);
    return deleteTransaction(
      database,
      payments[seed % payments.length]?.id ?? 'absent',
    );
  },
  skip: (database, { key }) => skipOccurrence(database, key, TODAY),
  unskip: (database, { key }) => unskipOccurrence(database, key, TODAY),
  override: (database, { key, occurrence }, seed) =>
    overrideOccurrence(
      database,
      key,
      {
        amountMinor: isUnpaid(occurrence) ? 900 + seed : occurrence.amountMinor,
        date: addDays(occurrence.date, seed - 50),
      },
      TODAY,
    ),
  reprice: (database, { key, occurrence }, seed) =>
    updateSchedule(
      database,
      key.scheduleId,
      occurrence.schedule.type === 'installment'
        ? {
            installments: {
              totalMinor: 20_000 + seed * 101,
              paymentCount: 6 + (seed % 9),
            },
          }
        : {
            terms: {
              effectiveDate: key.occurrenceDate,
              amountMinor: 100 + seed,
            },
          },
      TODAY,
    ),
  moveDay: (database, { key }, seed) => {
    const firstDate = addDays(key.occurrenceDate, (seed % 25) - 12);
    const terms = { effectiveDate: key.occurrenceDate, firstDate };
    return updateSchedule(database, key.scheduleId, { terms }, TODAY);
  },
  changeCadence: (database, { key }, seed) => {
    const cadence = { ...DEFAULT_CADENCE, ...CADENCES[seed % CADENCES.length] };
    const terms = { effectiveDate: key.occurrenceDate, cadence };
    return updateSchedule(database, key.scheduleId, { terms }, TODAY);
  },
  pause: (database, { key }, seed) =>
    pauseSchedule(database, key.scheduleId, {
      from: key.occurrenceDate,
      until: seed % 4 === 0 ? null : addDays(key.occurrenceDate, seed),
    }),
  resume: (database, { key }) =>
    resumeSchedule(database, key.scheduleId, TODAY),
  archiveAndUnarchive: async (database, { key }) => {
    const archived = await archiveSchedule(database, key.scheduleId, TODAY);
    await unarchiveSchedule(database, key.scheduleId, TODAY);
    return archived;
  },
  deleteSchedule: (database, { key }, seed) =>
    deleteSchedule(database, key.scheduleId, { keepPayments: seed % 2 === 0 }),
};

export const scenarioArbitrary = fc.record({
  isPlan: fc.boolean(),
  fields: fc
    .tuple(
      fc.constantFrom(...CADENCES),
      fc.integer({ min: -120, max: 30 }),
      fc.integer({ min: 4, max: 14 }),
      fc.boolean(),
    )
    .map(([cadence, startOffset, occurrenceCount, isAmountEstimated]) => ({
      schedule: {
        ...cadence,
        startDate: addDays(TODAY, startOffset),
        occurrenceCount,
      },
      isAmountEstimated,
    })),
  steps: fc.array(
    fc.record({
      name: fc.constantFrom(...Object.keys(OPERATIONS)),
      target: fc.nat(13),
      seed: fc.nat(99),
      isUndone: fc.nat(4).map((value) => value === 0),
    }),
    { minLength: 5, maxLength: 20, size: 'max' },
  ),
});

export function addScenarioSchedule(database, { isPlan, fields }) {
  return isPlan
    ? addPlan(database, { ...fields.schedule, totalMinor: 20_003 })
    : addBill(database, {
        ...fields.schedule,
        isAmountEstimated: fields.isAmountEstimated,
      });
}

/** Null when there is nothing to act on, or the rules refuse the step. */
export async function runStep(database, scheduleId, { name, target, seed }) {
  const ledger = await readLedger(database, scheduleId);
  const occurrences = ledger ? listOccurrences(ledger, ALL_DATES, TODAY) : [];
  const occurrence = occurrences[target % occurrences.length];
  if (!occurrence) return null;

  const key = { scheduleId, occurrenceDate: occurrence.occurrenceDate };
  try {
    const changeSet = await OPERATIONS[name](
      database,
      { key, occurrence },
      seed,
    );
    return { changeSet, occurrence };
  } catch (error) {
    if (error.message.includes('refused')) return null;
    throw error;
  }
}
