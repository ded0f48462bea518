import { screen } from '@testing-library/react-native';
import { DISK_FULL_ERROR, IO_ERROR } from '../../../dev/sql-faults';
import { DEFAULT_CATEGORIES } from '../../lib/default-categories';
import { useWrite } from '../../queries/use-write';
import { press, runAndFlush } from '../support/interactions';
import { renderAppHook } from '../support/render-app-hook';

const [category] = DEFAULT_CATEGORIES;

function renameCategory(database) {
  return database.write((session) =>
    session.saveRecords('category', [{ ...category, name: 'Renamed' }]),
  );
}

async function setUp() {
  const { app, result } = await renderAppHook(useWrite);
  const { write } = result.current;
  return {
    app,
    write,
    save: () =>
      runAndFlush(() => write(renameCategory, { successMessage: 'Saved' })),
    async readName() {
      const rows = await app.connection.selectAll(
        'SELECT name FROM categories WHERE id = ?',
        [category.id],
      );
      return rows[0].name;
    },
  };
}

it('confirms a commit with a toast and a haptic', async () => {
  const { app, save } = await setUp();

  await save();

  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(app.services.haptics.playedFeedback).toEqual(['success']);
});

it('ignores a second call while the first is pending', async () => {
  const { write } = await setUp();

  const results = await runAndFlush(() =>
    Promise.all([write(renameCategory), write(renameCategory)]),
  );

  expect(results).toMatchObject([
    { ok: true },
    { ok: false, reason: 'ignored' },
  ]);
});

it('undoes the write after its screen has closed', async () => {
  const { save, readName } = await setUp();
  await save();
  await press('Back');

  await press('Undo');

  expect(await readName()).toBe(category.name);
});

it.each([
  [IO_ERROR, 'failed', /^Couldn’t save. Nothing was changed/],
  [DISK_FULL_ERROR, 'diskFull', /storage is full/],
])('reports the failure "%s"', async (error, reason, message) => {
  const { app, save } = await setUp();
  app.sqlFaults.writeError = error;

  expect(await save()).toEqual({ ok: false, reason });
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('can write again after a failure', async () => {
  const { app, save, readName } = await setUp();
  app.sqlFaults.writeError = IO_ERROR;
  await save();
  app.sqlFaults.writeError = null;

  await save();

  expect(await readName()).toBe('Renamed');
});

it('reports a failed undo', async () => {
  const { app, save } = await setUp();
  await save();
  app.sqlFaults.writeError = IO_ERROR;

  await press('Undo');

  expect(screen.getByText(/^Couldn’t undo/)).toBeOnTheScreen();
});
