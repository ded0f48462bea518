import { postAutopayPayments } from '../../db/autopay';
import { restoreBackup } from '../../db/backup-restore';
import {
  createCategory,
  deleteCategory,
  moveCategory,
  updateCategory,
} from '../../db/categories';
import { saveImport } from '../../db/import';
import {
  overrideOccurrence,
  skipOccurrence,
  unskipOccurrence,
} from '../../db/occurrences';
import { addPastPayments, createPayoffTransaction } from '../../db/payments';
import {
  acceptScheduleSuggestion,
  readScheduleSuggestions,
} from '../../db/recurring-suggestions';
import {
  archiveSchedule,
  deleteSchedule,
  pauseSchedule,
  resumeSchedule,
  unarchiveSchedule,
  updateSchedule,
} from '../../db/schedules';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { parseImportFile } from '../../lib/csv-import';
import {
  getDefaultCategoryId,
  UNCATEGORIZED_ID,
} from '../../lib/default-categories';
import { createBackup } from './backups';
import {
  addBill,
  addPlan,
  addTransaction,
  payOccurrence,
  TODAY,
} from './test-database';

const FOOD_ID = getDefaultCategoryId('food');
const IMPORT_FILE =
  'Date,Name,Amount,Category\n2027-01-04,Bus,-2.90,Travel\n2027-01-05,Tram,-3.10,Travel\n';

/** Records for every write in `WRITES` to act on. */
export async function seedWriteTargets(database) {
  const billId = await addBill(
    database,
    { startDate: '2026-10-01', autopayStartDate: '2027-01-01' },
    { paidCount: 1 },
  );
  const skippedKey = { scheduleId: billId, occurrenceDate: '2026-11-01' };
  await skipOccurrence(database, skippedKey, TODAY);
  const archivedId = await addBill(database, { name: 'Gym' });
  await archiveSchedule(database, archivedId, TODAY);
  for (const month of ['09', '10', '11', '12']) {
    await addTransaction(database, {
      name: 'Streaming',
      date: `2026-${month}-20`,
    });
  }
  return {
    backup: await createBackup(database),
    billId,
    skippedKey,
    archivedId,
    dueKey: { scheduleId: billId, occurrenceDate: '2027-02-01' },
    planId: await addPlan(database, { categoryId: FOOD_ID }),
    pausedId: await addBill(database, {
      name: 'Club',
      pauses: [{ from: '2027-01-05', until: null }],
    }),
    transactionId: await addTransaction(database, { categoryId: FOOD_ID }),
    deletion: await deleteTransaction(database, await addTransaction(database)),
    suggestion: (await readScheduleSuggestions(database, TODAY)).suggestions[0],
  };
}

/** Each kind of write, as a function of the database and the result of `seedWriteTargets`. */
export const WRITES = {
  'adding a transaction': (database) => addTransaction(database),
  'editing a transaction': (database, { transactionId }) =>
    updateTransaction(database, transactionId, { name: 'Market' }),
  'deleting a transaction': (database, { transactionId }) =>
    deleteTransaction(database, transactionId),
  'adding a plan with payments': (database) =>
    addPlan(database, {}, { paidCount: 2 }),
  'converting a transaction': (database, { transactionId }) =>
    addBill(database, {}, { convertedTransactionId: transactionId }),
  'editing a schedule': (database, { billId }) =>
    updateSchedule(
      database,
      billId,
      { terms: { effectiveDate: '2027-02-01', firstDate: '2027-02-15' } },
      TODAY,
    ),
  pausing: (database, { billId }) =>
    pauseSchedule(database, billId, { from: TODAY, until: null }),
  resuming: (database, { pausedId }) =>
    resumeSchedule(database, pausedId, TODAY),
  archiving: (database, { billId }) => archiveSchedule(database, billId, TODAY),
  unarchiving: (database, { archivedId }) =>
    unarchiveSchedule(database, archivedId, TODAY),
  'deleting a schedule': (database, { billId }) =>
    deleteSchedule(database, billId, { keepPayments: false }),
  'paying and adjusting a plan': (database, { planId }) =>
    payOccurrence(database, planId, '2027-01-20', {
      amountMinor: 5000,
      carriesDifference: true,
    }),
  'paying off': (database, { planId }) =>
    createPayoffTransaction(database, planId, {
      amountMinor: 9000,
      date: TODAY,
    }),
  'adding past payments': (database, { billId }) =>
    addPastPayments(
      database,
      billId,
      [{ occurrenceDate: '2026-12-01', amountMinor: 1 }],
      TODAY,
    ),
  autopay: (database) => postAutopayPayments(database, TODAY),
  skipping: (database, { dueKey }) => skipOccurrence(database, dueKey, TODAY),
  unskipping: (database, { skippedKey }) =>
    unskipOccurrence(database, skippedKey, TODAY),
  'overriding an occurrence': (database, { dueKey }) =>
    overrideOccurrence(
      database,
      dueKey,
      { amountMinor: 1, date: '2027-02-03' },
      TODAY,
    ),
  undoing: (database, { deletion }) => undoChanges(database, deletion),
  'adding a category': (database) =>
    createCategory(database, {
      name: 'Pets',
      icon: 'tag',
      color: '#3565C9',
      kind: 'expense',
      parentId: null,
    }),
  'renaming a category': (database) =>
    updateCategory(database, FOOD_ID, { name: 'Meals' }),
  'reordering categories': (database) => moveCategory(database, FOOD_ID, 1),
  'deleting a category': (database) =>
    deleteCategory(database, FOOD_ID, UNCATEGORIZED_ID),
  importing: (database) =>
    saveImport(
      database,
      parseImportFile(new TextEncoder().encode(IMPORT_FILE), {
        currency: 'USD',
        decimalSeparator: '.',
      }),
      { today: TODAY, reminderDaysBefore: 1 },
    ),
  'accepting a suggested bill': (database, { suggestion }) =>
    acceptScheduleSuggestion(database, suggestion, 1),
  'restoring a backup': (database, { backup }) =>
    restoreBackup(database, backup, TODAY),
  erasing: (database) => database.erase(),
};
