import { postAutopayPayments } from '../../../db/autopay';
import {
  overrideOccurrence,
  skipOccurrence,
  unskipOccurrence,
} from '../../../db/occurrences';
import {
  createPayoffTransaction,
  markOccurrencePaid,
} from '../../../db/payments';
import { createSchedule } from '../../../db/schedule-creation';
import {
  archiveSchedule,
  deleteSchedule,
  pauseSchedule,
  resumeSchedule,
  unarchiveSchedule,
  updateSchedule,
} from '../../../db/schedules';
import { selectRecords } from '../../../db/tables';
import {
  createTransaction,
  deleteTransaction,
  updateTransaction,
} from '../../../db/transactions';
import { undoChanges } from '../../../db/undo';
import { DEFAULT_CATEGORIES } from '../../../lib/default-categories';
import { addDays } from '../../../lib/local-date';
import {
  buildBillDraft,
  buildPlanDraft,
  buildTransactionDraft,
} from '../../../lib/schedules/drafts';
import { listOccurrences } from '../../../lib/schedules/occurrences';

const CADENCES = [
  {},
  { intervalUnit: 'week', intervalCount: 2 },
  { monthDays: [15, 31] },
  { monthWeekday: { ordinal: -1, weekday: 5 } },
  { weekendAdjustment: 'previousFriday' },
  { monthDays: [1], weekendAdjustment: 'nextMonday' },
];

/** Few values, so that devices often make the same edit. */
const AMOUNTS_MINOR = [1000, 2500, 120_000];
const NAMES = ['Rent', 'Úklid', '家賃', 'Gym 💪', 'A "quoted" name'];

/** Few categories, so that devices often edit the same one. */
const EDITED_CATEGORY_IDS = DEFAULT_CATEGORIES.slice(1, 4).map(({ id }) => id);

function listCreations({ database, today, random, name, amountMinor }) {
  const id = database.createId();
  const fields = { id, name, currency: 'USD' };
  const startDate = addDays(today, -random.nextInteger(0, 60));
  const scheduleFields = {
    ...fields,
    ...random.pickItem(CADENCES),
    startDate,
    autopayStartDate: random.pickItem([null, startDate]),
  };
  const planFields = {
    ...scheduleFields,
    totalMinor: 10_000,
    occurrenceCount: 6,
  };
  return [
    () =>
      createSchedule(
        database,
        buildBillDraft({ ...scheduleFields, amountMinor }),
        { today },
      ),
    () =>
      createSchedule(database, buildPlanDraft(planFields), {
        today,
        paidCount: 1,
      }),
    () =>
      createTransaction(
        database,
        buildTransactionDraft({ ...fields, amountMinor, date: today }),
      ),
  ];
}

function listCategoryEdits({ database, random, name }) {
  const id = random.pickItem(EDITED_CATEGORY_IDS);
  const category = DEFAULT_CATEGORIES.find((item) => item.id === id);
  return [
    () =>
      database.write((session) =>
        session.saveRecords('category', [{ ...category, name }]),
      ),
    () => database.write((session) => session.deleteRecords('category', [id])),
  ];
}

async function listTransactionEdits({ database, random, name, amountMinor }) {
  const transactions = await database.read((session) =>
    selectRecords(session, 'transaction', 'visible_transactions ORDER BY id'),
  );
  if (transactions.length === 0) return [];
  const { id } = random.pickItem(transactions);
  return [
    () => updateTransaction(database, id, { name }),
    () => updateTransaction(database, id, { amountMinor }),
    () => deleteTransaction(database, id),
    () => deleteTransaction(database, id),
  ];
}

function listOccurrenceEdits({ database, today, random, amountMinor }, ledger) {
  const range = { from: addDays(today, -45), to: addDays(today, 45) };
  const occurrences = listOccurrences(ledger, range, today);
  if (occurrences.length === 0) return [];

  const { occurrenceDate, date, state } = random.pickItem(occurrences);
  const { id: scheduleId, type } = ledger.schedule;
  const key = { scheduleId, occurrenceDate };
  if (state === 'paid') return [];
  if (state === 'skipped') return [() => unskipOccurrence(database, key)];

  const movedDate = addDays(occurrenceDate, random.nextInteger(-5, 12));
  const changeTerms = (terms) =>
    updateSchedule(
      database,
      scheduleId,
      { terms: { effectiveDate: occurrenceDate, ...terms } },
      today,
    );
  return [
    () => markOccurrencePaid(database, key, { today }),
    () =>
      markOccurrencePaid(database, key, {
        today,
        amountMinor,
        carriesDifference: true,
      }),
    () => skipOccurrence(database, key, today),
    () =>
      overrideOccurrence(
        database,
        key,
        { amountMinor, date: movedDate },
        today,
      ),
    () => changeTerms({ firstDate: movedDate }),
    type === 'installment'
      ? () =>
          createPayoffTransaction(database, scheduleId, { amountMinor, date })
      : () => changeTerms({ amountMinor }),
  ];
}

async function listScheduleEdits(context) {
  const { database, today, random, name } = context;
  const ledgers = await database.read((session) => session.listLedgers());
  if (ledgers.length === 0) return [];

  const ledger = random.pickItem(ledgers);
  const { id, status, pauses, autopayStartDate } = ledger.schedule;
  const pause = {
    from: today,
    until: random.pickItem([null, addDays(today, 40)]),
  };
  const changeDetails = (details) =>
    updateSchedule(database, id, { details }, today);
  const keepPayments = random.pickItem([true, false]);
  return [
    ...listOccurrenceEdits(context, ledger),
    () => changeDetails({ name }),
    () => changeDetails({ autopayStartDate: autopayStartDate ? null : today }),
    () => postAutopayPayments(database, today),
    () => postAutopayPayments(database, today),
    () =>
      pauses.length > 0
        ? resumeSchedule(database, id, today)
        : pauseSchedule(database, id, pause),
    random.pickItem([
      () =>
        (status === 'archived' ? unarchiveSchedule : archiveSchedule)(
          database,
          id,
          today,
        ),
      () => deleteSchedule(database, id, { keepPayments }),
    ]),
  ];
}

/** Makes one edit through the app's repositories. */
export async function makeRandomEdit(device, random) {
  const { database, lastChangeSet } = device;
  const context = {
    database,
    today: device.getToday(),
    random,
    name: random.pickItem(NAMES),
    amountMinor: random.pickItem(AMOUNTS_MINOR),
  };
  const edits = [
    random.pickItem(listCreations(context)),
    random.pickItem(listCategoryEdits(context)),
    ...(await listTransactionEdits(context)),
    ...(await listScheduleEdits(context)),
    ...(lastChangeSet ? [() => undoChanges(database, lastChangeSet)] : []),
  ];
  try {
    device.lastChangeSet = await random.pickItem(edits)();
  } catch (error) {
    // The rules refuse some edits, such as a pause before a paid occurrence.
    if (!error.message.includes('refused')) throw error;
  }
}
