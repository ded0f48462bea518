import { formatBackupEntry, formatBackupHeader } from '../../lib/backup-format';
import { parseBackup } from '../../lib/backup-parser';
import { buildTransactionDraft } from '../../lib/schedules/drafts';
import { runTask } from '../../lib/sliced-task';

const CREATED_AT = '2027-01-10T08:00:00.000Z';

function buildTransaction(id, fields = {}) {
  const draft = buildTransactionDraft({
    id,
    name: 'Café ☕',
    amountMinor: 450,
    currency: 'USD',
    date: '2027-01-09',
  });
  return { ...draft, updatedAt: CREATED_AT, ...fields };
}

function buildFile(transactions, count = transactions.length) {
  const counts = {
    category: 0,
    schedule: 0,
    transaction: count,
    occurrenceOverride: 0,
    deletedTransaction: 0,
  };
  return [
    formatBackupHeader({ version: 1, createdAt: CREATED_AT, counts }),
    ...transactions.map((record) =>
      formatBackupEntry('transaction', JSON.stringify(record)),
    ),
  ].join('');
}

const encodeText = (text) => new TextEncoder().encode(text);
const parseText = (text) => runTask(parseBackup(encodeText(text), 1));

const TRANSACTIONS = [buildTransaction('a'), buildTransaction('b')];
const FILE = buildFile(TRANSACTIONS);

it.each([
  ['as written', FILE],
  ['with a byte order mark', `\uFEFF${FILE}`],
  ['with CRLF line ends', FILE.replaceAll('\n', '\r\n')],
  ['with blank lines', FILE.replaceAll('\n', '\n\n')],
  ['without its last line feed', FILE.trimEnd()],
])('reads a file %s', (_, text) => {
  expect(parseText(text).backup.entries.transaction).toEqual(TRANSACTIONS);
});

it('reads a file that spans several slices', () => {
  const transactions = Array.from({ length: 2000 }, (_, index) =>
    buildTransaction(String(index)),
  );
  const { backup } = parseText(buildFile(transactions));
  expect(backup.entries.transaction).toEqual(transactions);
});

it('refuses a file that ends at any earlier byte as truncated', () => {
  const bytes = encodeText(FILE.trimEnd());
  const reasons = Array.from(
    bytes,
    (_, length) => runTask(parseBackup(bytes.subarray(0, length), 1)).reason,
  );
  expect(new Set(reasons)).toEqual(new Set(['truncated']));
});

it.each([
  ['foreign', 'a CSV file', 'Date,Name,Amount\n2027-01-01,Rent,1200\n'],
  ['foreign', 'other JSON', '{"format":"other","version":1}\n'],
  ['foreign', 'indented JSON', '{\n  "bills": []\n}\n'],
  ['foreign', 'one long line', 'x'.repeat(100_000)],
  ['newerVersion', 'version 2', '{"format":"dueline-backup","version":2}\n'],
  ['damaged', 'no counts', '{"format":"dueline-backup","version":1}\n'],
  ['damaged', 'a line that is not JSON', FILE.replace('"record":', 'record')],
  ['damaged', 'an unknown type', FILE.replace('"type":"tra', '"type":"x')],
  ['damaged', 'a duplicate id', buildFile([TRANSACTIONS[0], TRANSACTIONS[0]])],
  ['damaged', 'more records than counted', buildFile(TRANSACTIONS, 1)],
  [
    'damaged',
    'an invalid date',
    buildFile([buildTransaction('a', { date: '2027-02-30' })]),
  ],
  [
    'damaged',
    'a negative amount',
    buildFile([buildTransaction('a', { amountMinor: -1 })]),
  ],
])('gives the reason %s for %s', (reason, _, text) => {
  expect(parseText(text)).toEqual({ ok: false, reason });
});
