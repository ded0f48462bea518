import { DISK_FULL_ERROR, IO_ERROR } from '../../../dev/sql-faults';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { postAutopayPayments } from '../../db/autopay';
import {
  createCategory,
  deleteCategory,
  moveCategory,
  readCategoryUsage,
  updateCategory,
} from '../../db/categories';
import { selectCategoryIndex } from '../../db/category-index';
import { updateTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import {
  CATEGORY_COLORS,
  getDefaultCategoryId as getId,
  UNCATEGORIZED_ID,
} from '../../lib/default-categories';
import { readAllDrafts } from '../support/backups';
import { expectAtomicWrite } from '../support/statement-faults';
import { openSyncDevice, syncDevices } from '../support/sync-device';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  payOccurrence,
  readTransactions,
  TODAY,
} from '../support/test-database';

const PETS = {
  name: 'Pets',
  parentId: null,
  icon: 'tag',
  color: CATEGORY_COLORS.blue,
  kind: 'expense',
};

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

const readIndex = () => database.read(selectCategoryIndex);

async function readSubcategoryNames(parentKey) {
  const index = await readIndex();
  return index.listSubcategories(getId(parentKey)).map(({ name }) => name);
}

async function seedHousing(seededDatabase) {
  const categoryId = getId('rent');
  const scheduleId = await addBill(seededDatabase, { categoryId });
  await payOccurrence(seededDatabase, scheduleId, '2027-01-01');
  await addTransaction(seededDatabase, { categoryId: getId('housing') });
}

describe('createCategory', () => {
  it('adds a category after its siblings and before Uncategorized', async () => {
    await createCategory(database, { ...PETS, name: ' Pets ' });
    const categories = (await readIndex()).listTopLevelCategories('expense');
    expect(categories.slice(-2)).toMatchObject([
      { name: 'Pets' },
      { name: 'Uncategorized' },
    ]);
  });

  it('allows a name that only another parent’s subcategory has', async () => {
    const parentId = getId('food');
    await createCategory(database, { ...PETS, name: 'Water', parentId });
    expect(await readSubcategoryNames('food')).toContain('Water');
  });

  it.each([
    ['a blank name', { name: '  ' }, 'Enter a name'],
    ['a name of 31 characters', { name: 'x'.repeat(31) }, '30 characters'],
    ['a sibling’s name', { name: 'HOUSING' }, 'already have'],
    ['a second level', { parentId: getId('rent') }, 'another parent'],
    ['a parent of the other kind', { parentId: getId('salary') }, 'parent'],
    ['Uncategorized as parent', { parentId: UNCATEGORIZED_ID }, 'parent'],
  ])('refuses %s', async (_, fields, message) => {
    await expect(
      createCategory(database, { ...PETS, ...fields }),
    ).rejects.toThrow(message);
  });
});

describe('updateCategory', () => {
  it('renames a category in place', async () => {
    await updateCategory(database, getId('rent'), { name: 'Lease' });
    expect((await readSubcategoryNames('housing'))[0]).toBe('Lease');
  });

  it('moves a subcategory after the siblings of its new parent', async () => {
    await updateCategory(database, getId('rent'), { parentId: getId('food') });
    expect((await readSubcategoryNames('food')).at(-1)).toBe('Rent');
  });

  it('refuses a parent for a category that has subcategories', async () => {
    await expect(
      updateCategory(database, getId('housing'), { parentId: getId('food') }),
    ).rejects.toThrow('another parent');
  });
});

describe('moveCategory', () => {
  it('writes only the two categories that swap', async () => {
    const { changes } = await moveCategory(database, getId('mortgage'), -1);
    expect(changes.map(({ current }) => current.name)).toEqual([
      'Mortgage',
      'Rent',
    ]);
  });

  it('leaves the first category where it is', async () => {
    const { changes } = await moveCategory(database, getId('rent'), -1);
    expect(changes).toEqual([]);
  });

  it('swaps categories that have the same sortOrder', async () => {
    const siblings = (await readIndex()).listSubcategories(getId('housing'));
    await database.write((session) =>
      session.saveRecords(
        'category',
        siblings.map((category) => ({ ...category, sortOrder: 1 })),
      ),
    );
    await moveCategory(database, getId('mortgage'), 1);
    expect(await readSubcategoryNames('housing')).toEqual([
      'Rent',
      'Repairs',
      'Mortgage',
    ]);
  });
});

it('counts the records of subcategories in a category’s usage', async () => {
  await seedHousing(database);
  expect(await readCategoryUsage(database, getId('housing'))).toEqual({
    scheduleCount: 1,
    transactionCount: 2,
  });
});

describe('deleteCategory', () => {
  const deleteHousing = (changedDatabase) =>
    deleteCategory(changedDatabase, getId('housing'), getId('food'));

  it('moves its records, and those of its subcategories, to the replacement', async () => {
    await seedHousing(database);
    await deleteHousing(database);
    expect(await readCategoryUsage(database, getId('food'))).toEqual({
      scheduleCount: 1,
      transactionCount: 2,
    });
  });

  it('deletes its subcategories', async () => {
    await deleteHousing(database);
    expect((await readIndex()).getCategory(getId('rent')).id).toBe(
      UNCATEGORIZED_ID,
    );
  });

  it('can be undone', async () => {
    await seedHousing(database);
    const expectedDrafts = await readAllDrafts(database);
    await undoChanges(database, await deleteHousing(database));
    expect(await readAllDrafts(database)).toEqual(expectedDrafts);
  });

  it.each([
    ['Uncategorized', 'uncategorized', 'food', 'cannot be deleted'],
    ['a replacement of the other kind', 'housing', 'salary', 'replacementId'],
    ['its own subcategory as replacement', 'housing', 'rent', 'replacementId'],
  ])('refuses %s', async (_, key, replacementKey, message) => {
    await expect(
      deleteCategory(database, getId(key), getId(replacementKey)),
    ).rejects.toThrow(message);
  });

  it('lets an earlier edit of an autopay payment on another device win', async () => {
    const cloud = createFakeCloud();
    const phone = await openSyncDevice(cloud, { localTime: `${TODAY}T20:00` });
    const tablet = await openSyncDevice(cloud);
    await addBill(phone.database, {
      categoryId: getId('rent'),
      autopayStartDate: '2027-01-01',
    });
    const { changes } = await postAutopayPayments(phone.database, TODAY);
    await syncDevices(phone, tablet);

    await updateTransaction(tablet.database, changes[0].id, { amountMinor: 5 });
    await deleteHousing(phone.database);
    await syncDevices(phone, tablet, phone);
    expect(await readTransactions(phone.database)).toMatchObject([
      { amountMinor: 5 },
    ]);
  });

  it.each([
    ['an I/O error', IO_ERROR],
    ['a full disk', DISK_FULL_ERROR],
  ])('changes nothing when any statement fails with %s', (_, error) =>
    expectAtomicWrite({ seed: seedHousing, write: deleteHousing, error }),
  );
});
