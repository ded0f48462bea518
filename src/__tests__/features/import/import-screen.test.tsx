import { screen } from 'expo-router/testing-library';
import { DISK_FULL_ERROR, IO_ERROR } from '../../../../dev/sql-faults';
import { IMPORT_LIMITS } from '../../../lib/csv-import';
import { WALLOS_HEADER } from '../../support/csv-files';
import { importLines } from '../../support/import-lines';
import { advanceTimers, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { readTransactions } from '../../support/test-database';

const STATEMENT = [
  'Date,Description,Amount,Category,Balance',
  '19/11/2026,Vet,-80.00,Pets,920.00',
  '20/11/2026,Wages,1500.00,Salary,2420.00',
  '21/11/2026,Bus,-2.90,,2417.10',
  '31/11/2026,Gym,-30.00,,2387.10',
];

async function openFile(lines, { file, ...options } = {}) {
  const app = await renderApp({ url: '/import', ...options });
  app.services.files.queuePickedFile({
    name: 'bank.csv',
    content: lines.join('\n'),
    ...file,
  });
  await press('Choose a file');
  return app;
}

function readStored(app) {
  return runAndFlush(() => readTransactions(app.database));
}

it('stays on the introduction when the picker is cancelled', async () => {
  await renderApp({ url: '/import' });
  await press('Choose a file');
  expect(screen.getByText('Bring your history')).toBeOnTheScreen();
});

describe('a file in a code page', () => {
  function openLatin1File(name) {
    const text = `Date,Name,Amount\n2026-11-03,${name},9`;
    return openFile([], { file: { content: Buffer.from(text, 'latin1') } });
  }

  it('cannot be imported until its spelling is confirmed', async () => {
    await openLatin1File('Caffè Nero');
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('can be imported once its spelling is confirmed', async () => {
    await openLatin1File('Müll');
    await press('Yes, that’s right');
    expect(
      screen.getByRole('button', { name: 'Import 1 payment' }),
    ).toBeEnabled();
  });

  it('is imported in the spelling that was chosen', async () => {
    const app = await openLatin1File('Caffè Nero');
    await press('No, show others');
    await press('Western European, Caffè', 'radio');
    await press('Import 1 payment');
    expect(await readStored(app)).toMatchObject([{ name: 'Caffè Nero' }]);
  });

  it('is read again when its alphabet is changed later', async () => {
    // Łódź in Windows-1250.
    await openLatin1File('Rent for the flat in \xa3\xf3d\x9f');
    await press('Yes, that’s right');
    await press(/^Alphabet/);
    await press(/^Central European/, 'radio');
    expect(screen.getByText('Rent for the flat in Łódź')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it.each(['$82.90', '$1,500.00', 'Nov 19, 2026 · Pets', '1 new category'])(
    'shows %s',
    async (text) => {
      await openFile(STATEMENT);
      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('writes nothing', async () => {
    expect(await readStored(await openFile(STATEMENT))).toEqual([]);
  });

  it('lists each skipped row with its reason', async () => {
    await openFile(STATEMENT);
    await press(/^1 row skipped/);
    expect(
      screen.getByText('Not a valid date: “31/11/2026”'),
    ).toBeOnTheScreen();
  });

  it('masks the raw cells while amounts are hidden', async () => {
    await openFile(STATEMENT, { settings: { isAmountMasked: true } });
    await press(/^1 row skipped/);
    expect(screen.queryByText(/30\.00|82\.90/)).toBeNull();
  });

  it('follows a changed column', async () => {
    await openFile(STATEMENT);
    await press('Amount, Amount');
    await press(/^Balance/, 'radio');
    expect(screen.getByText('$5,757.10')).toBeOnTheScreen();
  });

  it('asks for the amount column when it cannot tell', async () => {
    await openFile(['2026-11-03,Rent,50,950']);
    await press('Amount, None');
    await press(/^Column 4/, 'radio');
    expect(
      screen.getByRole('button', { name: 'Import 1 payment' }),
    ).toBeOnTheScreen();
  });

  it('reads UTF-16, which the TextDecoder of Expo cannot', async () => {
    const content = Buffer.from(
      '\ufeffDate\tName\tAmount\n2026-11-03\tMüll\t9',
      'utf16le',
    );
    await openFile([], { file: { content } });
    expect(screen.getByText('Müll')).toBeOnTheScreen();
  });

  it('says that a payment after today counts as paid', async () => {
    await openFile(['Date,Name,Amount', '2027-01-11,Rent,950']);
    expect(screen.getByText('1 payment dated after today')).toBeOnTheScreen();
  });

  it('offers no import of a file that is already stored', async () => {
    await openFile(STATEMENT, {
      seed: (database) => importLines(database, STATEMENT),
    });
    expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });
});

it.each([
  [['04/03/2026,Bus,2.90'], 'Mar 4, 2026 · Day first', { date: '2026-03-04' }],
  [
    ['04/03/2026,Bus,2.90'],
    'Apr 3, 2026 · Month first',
    { date: '2026-04-03' },
  ],
  [
    ['2026-03-04,Rent,1.200'],
    'Decimal comma: 1.234,56',
    { amountMinor: 120000 },
  ],
  [
    ['2026-03-04,Card,-9', ...Array(4).fill('2026-03-05,Bus,2')],
    'Positive amounts',
    { kind: 'income' },
  ],
])(
  'for %j, imports by the answer "%s"',
  async (rows, answer, expectedFields) => {
    const app = await openFile(['Date,Name,Amount', ...rows]);
    await press(answer);
    await press(/^Import \d/);
    expect((await readStored(app))[0]).toMatchObject(expectedFields);
  },
);

describe('refusals', () => {
  it('names the size limit without reading the file', async () => {
    const app = await openFile(STATEMENT, {
      file: { byteCount: IMPORT_LIMITS.byteCount + 1 },
    });
    expect(screen.getByText(/up to 20 MB/)).toBeOnTheScreen();
    expect(app.services.files.pickedReadCount).toBe(0);
  });

  it('names the row limit', async () => {
    await openFile(
      ['Date,Amount'].concat(
        Array(IMPORT_LIMITS.rowCount + 1).fill('2026-03-04,1'),
      ),
    );
    expect(await screen.findByText(/up to 100,000 rows/)).toBeOnTheScreen();
  });

  it.each([
    [['Dear customer'], 'This isn’t a CSV of payments'],
    [['Date,Name,Amount'], 'This file has no rows'],
    [['Date,Name,Amount', '2026-03-04,"Bus,2'], 'Row 2 has a stray quote'],
    [['Date,Name,Amount', 'soon,Bus,2'], 'No row can be imported'],
  ])('for %j, says "%s"', async (lines, title) => {
    await openFile(lines);
    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('says so when a read fails', async () => {
    const app = await openFile(STATEMENT);
    app.sqlFaults.readError = IO_ERROR;
    app.services.files.queuePickedFile({
      name: 'next.csv',
      content: STATEMENT.join('\n'),
    });
    await press('Change file');
    expect(screen.getByText('Couldn’t read this file')).toBeOnTheScreen();
  });
});

describe('the import', () => {
  it('stores the rows of the preview', async () => {
    const app = await openFile(STATEMENT);
    await press('Import 3 payments');
    expect((await readStored(app)).map(({ name }) => name)).toEqual([
      'Vet',
      'Wages',
      'Bus',
    ]);
  });

  it('shows progress until it commits', async () => {
    const app = await openFile(STATEMENT);
    app.sqlFaults.writeDelayMilliseconds = 100;
    await press('Import 3 payments');
    expect(
      screen.getByRole('progressbar', { name: 'Importing' }),
    ).toBeOnTheScreen();
    await advanceTimers(2000);
    expect(screen.getByText('Imported')).toBeOnTheScreen();
  });

  it('is reverted by Undo', async () => {
    const app = await openFile(STATEMENT);
    await press('Import 3 payments');
    await press('Undo import');
    expect(await readStored(app)).toEqual([]);
  });

  it('keeps the preview and names the cause when it fails', async () => {
    const app = await openFile(STATEMENT);
    app.sqlFaults.writeError = DISK_FULL_ERROR;
    await press('Import 3 payments');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Import 3 payments' }),
    ).toBeOnTheScreen();
  });

  it('leads to Find my bills', async () => {
    await openFile(STATEMENT);
    await press('Import 3 payments');
    await press('Find my bills');
    expect(screen).toHavePathname('/find-bills');
  });

  it('asks to send notifications for a subscription with a reminder', async () => {
    const app = await openFile([
      WALLOS_HEADER,
      'Cloud,Monthly,2027-03-01,Manual,,,,$9,,,Enabled,Enabled,,Yes',
    ]);
    await press('Import 1 bill');
    expect(await app.services.notifications.getPermission()).toBe('granted');
  });
});
