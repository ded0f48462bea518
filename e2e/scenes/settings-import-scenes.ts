import type { Scene } from './scene';

const MONTHS = ['07', '08', '09', '10', '11', '12'];

const STATEMENT = [
  'Date,Description,Amount,Currency,Category',
  '2026-12-30,"Hartwell, Abernathy & Montgomery International Holdings Ltd.",-999999999.99,EUR,Legal',
  ...MONTHS.flatMap((month, index) => [
    `2026-${month}-15,Rent,-1200.00,USD,Housing`,
    `2026-${month}-20,City Power,-${84 + index * 7}.40,USD,Utilities`,
    `2026-${month}-25,Salary,3100.00,USD,Salary`,
  ]),
  '2026-11-31,Gym,-30.00,USD,Health',
  '2026-12-02,Refund,0.00,USD,',
].join('\n');

const AMBIGUOUS_DATES = 'Date,Name,Amount\n04/03/2026,Rent,950.00';
const WINDOWS_1252_FILE = Buffer.from(
  'Date,Name,Amount\n2026-11-03,Caffè Nero,3.40\n2026-11-04,Müller,12.00',
  'latin1',
);

export const IMPORT_SCENES: Scene[] = [
  {
    name: 'settings-import',
    options: { url: '/find-bills' },
    async run({ capture, pickFile, reloadAt, scrollBy, tap, waitForText }) {
      await waitForText('Nothing to search yet');
      await capture('find-bills-empty');
      await tap('Import CSV');
      await capture('intro');
      await pickFile('Choose a file', 'notes.txt', 'Buy milk');
      await waitForText('This isn’t a CSV of payments');
      await capture('refused');
      await pickFile('Choose another file', 'rent.csv', AMBIGUOUS_DATES);
      await waitForText('Which date is');
      await capture('date-question');
      await pickFile('Change file', 'excel.csv', WINDOWS_1252_FILE);
      await waitForText('Is this spelled right?');
      await capture('spelling-question');
      await tap('No, show others');
      await capture('alphabets');
      await tap('Close');

      await pickFile('Change file', 'checking-2026.csv', STATEMENT);
      await waitForText('Ready to import');
      await capture('preview');
      await tap('2 rows skipped');
      await capture('skipped');
      await tap('Close');
      await scrollBy(3000);
      await capture('columns');
      await tap('Import 19 payments');
      await waitForText('Undo import');
      await capture('result');
      await tap('Find my bills');
      await waitForText('3 regular payments');
      await tap('Add Rent');
      await waitForText(/^Added$/);
      await capture('find-bills');

      await reloadAt('/import?writes=hang');
      await pickFile(
        'Choose a file',
        'gym.csv',
        'Date,Name,Amount\n2026-11-30,Gym,-30.00',
      );
      await tap('Import 1 payment');
      await waitForText(/^Importing$/);
      await capture('importing');
    },
  },
  {
    name: 'settings-find-no-bills',
    options: { url: '/quick-entry' },
    async run({ capture, enterText, reloadAt, tap, waitForText }) {
      await enterText('Amount', '4');
      await tap('Save');
      await waitForText('Undo');
      await reloadAt('/find-bills');
      await waitForText('No regular payments found');
      await capture('empty');
    },
  },
];
