import fc from 'fast-check';
import { DISK_FULL_ERROR, IO_ERROR } from '../../../dev/sql-faults';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { postAutopayPayments } from '../../db/autopay';
import { readBackupFile, restoreBackup } from '../../db/backup-restore';
import { deleteCategory } from '../../db/categories';
import { insertDefaultCategories } from '../../db/database';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { MAX_BACKUP_BYTE_COUNT } from '../../lib/backup-format';
import {
  getDefaultCategoryId,
  UNCATEGORIZED_ID,
} from '../../lib/default-categories';
import { RECORD_TYPES } from '../../lib/records';
import { buildOverrideDraft } from '../../lib/schedules/drafts';
import { createBackup, readAllDrafts } from '../support/backups';
import { draftsByTypeArbitrary } from '../support/record-arbitraries';
import {
  addScenarioSchedule,
  runStep,
  scenarioArbitrary,
} from '../support/schedule-operations';
import { expectAtomicWrite } from '../support/statement-faults';
import {
  openSyncDevice,
  readTransactionNames,
  syncDevices,
} from '../support/sync-device';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  payOccurrence,
  readLedger,
  readTransactions,
  readUnpaid,
  TODAY,
} from '../support/test-database';

const AUTOPAY_FIELDS = {
  startDate: '2027-01-05',
  autopayStartDate: '2027-01-01',
};

let source;
let target;
beforeEach(async () => {
  source = await openTestDatabase();
  target = await openTestDatabase();
});
afterEach(() => Promise.all([source.close(), target.close()]));

async function copyToTarget() {
  await restoreBackup(target, await createBackup(source), TODAY);
}

const eraseBoth = () => Promise.all([source.erase(), target.erase()]);

describe('a backup restored into an empty app', () => {
  it('gives the same records apart from updatedAt', () =>
    fc.assert(
      fc
        .asyncProperty(draftsByTypeArbitrary, async (draftsByType) => {
          await source.write(async (session) => {
            for (const recordType of RECORD_TYPES) {
              await session.saveRecords(recordType, draftsByType[recordType]);
            }
          });
          await copyToTarget();
          expect(await readAllDrafts(target)).toEqual(
            await readAllDrafts(source),
          );
        })
        .beforeEach(eraseBoth),
      { seed: 5, numRuns: 60 },
    ));

  it('gives the same unpaid occurrences after any sequence of edits', () =>
    fc.assert(
      fc
        .asyncProperty(scenarioArbitrary, async (scenario) => {
          const scheduleId = await addScenarioSchedule(source, scenario);
          for (const step of scenario.steps) {
            await runStep(source, scheduleId, step);
          }
          await copyToTarget();
          fc.pre((await readLedger(source, scheduleId)) !== null);
          expect(await readUnpaid(target, scheduleId)).toEqual(
            await readUnpaid(source, scheduleId),
          );
        })
        .beforeEach(eraseBoth),
      { seed: 5, numRuns: 25 },
    ));

  it('keeps a deleted autopay payment from being posted again', async () => {
    await addBill(source, AUTOPAY_FIELDS);
    const { changes } = await postAutopayPayments(source, TODAY);
    await deleteTransaction(source, changes[0].id);
    await copyToTarget();
    await postAutopayPayments(target, TODAY);
    expect(await readTransactions(target)).toEqual([]);
  });

  it('keeps an ignored payment, which stays hidden', async () => {
    const scheduleId = await addBill(source, AUTOPAY_FIELDS);
    await postAutopayPayments(source, TODAY);
    await source.write((session) =>
      session.saveRecords('occurrenceOverride', [
        buildOverrideDraft(scheduleId, '2027-01-05', 'skip'),
      ]),
    );
    await copyToTarget();
    expect((await readAllDrafts(target)).transaction).toHaveLength(1);
    expect(await readTransactions(target)).toEqual([]);
  });

  it('keeps a deleted default category deleted at the next launch', async () => {
    const id = getDefaultCategoryId('leisure');
    await deleteCategory(source, id, UNCATEGORIZED_ID);
    await copyToTarget();
    const { changes } = await target.write(insertDefaultCategories);
    expect(changes).toEqual([]);
  });
});

describe('a backup restored over other records', () => {
  it('deletes what the backup lacks', async () => {
    await addTransaction(source, { name: 'In the backup' });
    await payOccurrence(target, await addBill(target), '2027-01-01');
    await copyToTarget();
    expect(await readAllDrafts(target)).toEqual(await readAllDrafts(source));
  });

  it('never deletes Uncategorized', async () => {
    const backup = await createBackup(source);
    backup.entries.category = [];
    await restoreBackup(target, backup, TODAY);
    expect((await readAllDrafts(target)).category).toMatchObject([
      { id: UNCATEGORIZED_ID },
    ]);
  });

  it('leaves no bill overdue that autopay paid after the backup', async () => {
    await addBill(source, AUTOPAY_FIELDS);
    await postAutopayPayments(source, TODAY);
    const backup = await createBackup(source);
    await postAutopayPayments(source, '2027-02-10');
    await restoreBackup(source, backup, '2027-02-10');
    expect(await readTransactions(source)).toMatchObject([
      { date: '2027-01-05' },
      { date: '2027-02-05' },
    ]);
  });

  it('reaches another device and is not undone by the next pull', async () => {
    const cloud = createFakeCloud();
    const phone = await openSyncDevice(cloud);
    const tablet = await openSyncDevice(cloud, { localTime: `${TODAY}T23:00` });
    const id = await addTransaction(phone.database, { name: 'Original' });
    const backup = await createBackup(phone.database);
    await syncDevices(phone, tablet);
    await updateTransaction(tablet.database, id, { name: 'Edited' });
    await addTransaction(tablet.database, { name: 'Added' });
    await syncDevices(tablet);

    await phone.engine.runAfterPull(() =>
      restoreBackup(phone.database, backup, TODAY),
    );
    await syncDevices(phone, tablet, phone);
    expect(await readTransactionNames(phone)).toEqual(['Original']);
    expect(await readTransactionNames(tablet)).toEqual(['Original']);
  });

  it.each([
    ['an I/O error', IO_ERROR],
    ['a full disk', DISK_FULL_ERROR],
  ])('changes nothing when any statement fails with %s', async (_, error) => {
    await payOccurrence(source, await addBill(source), '2027-01-01');
    await deleteTransaction(source, await addTransaction(source));
    const backup = await createBackup(source);
    await expectAtomicWrite({
      seed: async (database) =>
        payOccurrence(database, await addBill(database), '2027-01-01'),
      write: (database) => restoreBackup(database, backup, TODAY),
      error,
    });
  });
});

describe('readBackupFile', () => {
  it('refuses an oversized file without reading it', async () => {
    const file = { byteCount: MAX_BACKUP_BYTE_COUNT + 1, readBytes: jest.fn() };
    expect(await readBackupFile(file)).toMatchObject({ reason: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be read', async () => {
    const file = { byteCount: 1, readBytes: () => Promise.reject(IO_ERROR) };
    expect(await readBackupFile(file)).toMatchObject({ reason: 'unreadable' });
  });
});

describe('the indexes', () => {
  const readSchema = (database) =>
    database.read((session) =>
      session.selectAll('SELECT name, sql FROM sqlite_schema ORDER BY name'),
    );

  it('are the same after a restore', async () => {
    await copyToTarget();

    expect(await readSchema(target)).toEqual(await readSchema(source));
  });

  it('are the same after a restore that failed midway', async () => {
    const backup = await createBackup(source);

    await expect(
      restoreBackup(target, backup, TODAY, () => {
        throw IO_ERROR;
      }),
    ).rejects.toBe(IO_ERROR);

    expect(await readSchema(target)).toEqual(await readSchema(source));
  });
});
