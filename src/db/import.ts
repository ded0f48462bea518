import { splitIntoChunks } from '../lib/arrays';
import type {
  ImportRow,
  ImportSchedule,
  ParsedImport,
} from '../lib/csv-import';
import { createCategoryMatcher } from '../lib/csv-import/category-matcher';
import type { LocalDate } from '../lib/local-date';
import type { Category, Draft, Schedule, Transaction } from '../lib/records';
import { buildBillDraft, buildTransactionDraft } from '../lib/schedules/drafts';
import {
  mapInSlices,
  type ProgressListener,
  runTaskInSlices,
} from '../lib/sliced-task';
import { selectCategoryIndex } from './category-index';
import type { ChangeSet } from './changes';
import type { Database, ReadSession } from './database';
import {
  deriveImportedScheduleId,
  listNewSchedules,
  selectNewRows,
} from './import-duplicates';
import { BATCH_SIZE } from './sql';

export type ImportContent = Pick<ParsedImport, 'rows' | 'schedules'>;

export type CategorizedRow<Row> = { row: Row; category: Draft<Category> };

/** What an import adds to the stored records. */
export type ImportPlan = {
  payments: CategorizedRow<ImportRow>[];
  schedules: CategorizedRow<ImportSchedule>[];
  newCategories: Draft<Category>[];
  duplicateCount: number;
};

export type SaveImportOptions = {
  today: LocalDate;
  reminderDaysBefore: number;
  onProgress?: ProgressListener;
};

// The share of an import's time that planning takes.
const PLANNING_SHARE = 0.25;

async function selectImportPlan(
  session: ReadSession,
  content: ImportContent,
  createId: () => string,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const ledgers = await session.listLedgers();
  const schedules = listNewSchedules(
    content.schedules,
    ledgers.map(({ schedule }) => schedule),
  );
  const rows = await selectNewRows(session, content.rows, (progress) =>
    onProgress(progress * 0.7),
  );
  const { matchCategory, newCategories } = createCategoryMatcher(
    await selectCategoryIndex(session),
    createId,
  );
  const payments = await runTaskInSlices(
    mapInSlices(rows, (row) => ({ row, category: matchCategory(row) })),
    (progress) => onProgress(0.7 + progress * 0.3),
  );
  return {
    payments,
    schedules: schedules.map((row) => ({ row, category: matchCategory(row) })),
    newCategories,
    duplicateCount:
      content.rows.length -
      rows.length +
      content.schedules.length -
      schedules.length,
  };
}

/** For the preview. Nothing is written. */
export function readImportPlan(
  database: Database,
  content: ImportContent,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  return database.read((session) =>
    selectImportPlan(session, content, database.createId, onProgress),
  );
}

function buildImportedTransaction(
  id: string,
  { row, category }: CategorizedRow<ImportRow>,
): Draft<Transaction> {
  const { name, kind, amountMinor, currency, date, note, importKey } = row;
  return buildTransactionDraft({
    id,
    name,
    kind,
    amountMinor,
    currency,
    date,
    note,
    importKey,
    categoryId: category.id,
    createdVia: 'import',
  });
}

function buildImportedSchedule(
  { row, category }: CategorizedRow<ImportSchedule>,
  { today, reminderDaysBefore }: SaveImportOptions,
): Draft<Schedule> {
  return buildBillDraft({
    id: deriveImportedScheduleId(row),
    name: row.name,
    kind: row.kind,
    amountMinor: row.amountMinor,
    currency: row.currency,
    categoryId: category.id,
    note: row.note,
    startDate: row.date,
    intervalUnit: row.intervalUnit,
    intervalCount: row.intervalCount,
    endDate: row.endDate,
    reminderEnabled: row.reminderEnabled,
    reminderDaysBefore,
    autopayStartDate: row.isAutopay ? today : null,
  });
}

/** One write. It plans again, because records may have changed since the preview. */
export function saveImport(
  database: Database,
  content: ImportContent,
  options: SaveImportOptions,
): Promise<ChangeSet<ImportPlan>> {
  const { onProgress } = options;
  return database.write(async (session) => {
    const plan = await selectImportPlan(
      session,
      content,
      database.createId,
      (progress) => onProgress?.(progress * PLANNING_SHARE),
    );
    await session.saveRecords('category', plan.newCategories);
    await session.saveRecords(
      'schedule',
      plan.schedules.map((schedule) =>
        buildImportedSchedule(schedule, options),
      ),
    );

    const batches = splitIntoChunks(plan.payments, BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await session.saveRecords(
        'transaction',
        batch.map((payment) =>
          buildImportedTransaction(database.createId(), payment),
        ),
      );
      onProgress?.(
        PLANNING_SHARE + ((index + 1) / batches.length) * (1 - PLANNING_SHARE),
      );
    }
    return plan;
  });
}
