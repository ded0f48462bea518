import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { IMPORT_LIMITS, readTable } from '../../../lib/csv-import';
import { runTask } from '../../../lib/sliced-task';
import {
  encodeLines,
  parseBytes,
  parseLines,
  summarizeRows,
} from '../../support/csv-files';

const HEADER = 'Date,Name,Amount';
const RENT = '2026-11-03,Rent,950.00';
const CAFE = '2026-11-20,"Café ""Öl"", Köln",7.45';
const CLEAN_TEXT = `${HEADER}\n${RENT}\n${CAFE}\n`;
const EXPECTED_ROWS = [
  '2026-11-03 Rent expense 95000 USD',
  '2026-11-20 Café "Öl", Köln expense 745 USD',
];

describe('encodings', () => {
  it.each([
    ['UTF-8', Buffer.from(CLEAN_TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${CLEAN_TEXT}`)],
    ['decomposed UTF-8', Buffer.from(CLEAN_TEXT.normalize('NFD'))],
    ['UTF-16LE', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le')],
    ['UTF-16LE without a BOM', Buffer.from(CLEAN_TEXT, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CLEAN_TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', createSinglebyteEncoder('windows-1252')(CLEAN_TEXT)],
  ])('reads %s', (_, bytes) => {
    expect(summarizeRows(parseBytes(bytes))).toEqual(EXPECTED_ROWS);
  });

  it.each([20, 20_000])(
    'reads a single UTF-8 accent after %i rows of English',
    (rowCount) => {
      const englishRows = Array(rowCount).fill(
        '2026-11-03,Rent for the flat,950',
      );
      const result = parseLines([HEADER, ...englishRows, '2026-11-20,Café,7']);
      expect(result.rows.at(-1).name).toBe('Café');
    },
  );

  it('reads UTF-8 whose characters straddle the sample and the slices', () => {
    const name = '電気料金のお支払い😀';
    const result = parseLines([
      HEADER,
      ...Array(12_000).fill(`2026-11-03,${name},9`),
    ]);
    expect(new Set(result.rows.map((row) => row.name))).toEqual(
      new Set([name]),
    );
  });

  it('decodes with the encoding that the user chose', () => {
    const bytes = createSinglebyteEncoder('windows-1250')(
      `${HEADER}\n2026-11-03,Čaj,2`,
    );
    const { table } = runTask(readTable(bytes, 'windows-1250'));
    expect(table.rows[0].cells[1]).toBe('Čaj');
  });
});

describe('layouts', () => {
  const name = '"Café ""Öl"", Köln"';

  it.each([
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', `${HEADER}\r\n${RENT}\n${CAFE}\r\n`],
    [
      'semicolons',
      `Date;Name;Amount\n2026-11-03;Rent;950,00\n2026-11-20;${name};7,45`,
    ],
    [
      'tabs',
      `Date\tName\tAmount\n2026-11-03\tRent\t950\n2026-11-20\t${name}\t7.45`,
    ],
    ['bars', `Date|Name|Amount\n2026-11-03|Rent|950\n2026-11-20|${name}|7.45`],
    [
      'a space after each separator',
      `Date, Name, Amount\n2026-11-03, Rent, 950\n2026-11-20, ${name}, 7.45`,
    ],
    [
      'a space before unquoted cells only',
      `Date, Name, Amount\n2026-11-03, Rent, 950\n2026-11-20,${name}, 7.45`,
    ],
    ['a title', `Household, 2026\n\n${CLEAN_TEXT}`],
    [
      'account details',
      `Account,12345678\nDate,2026-12-01\nBalance,80.10\n${CLEAN_TEXT}`,
    ],
    ['a sep line', `sep=,\n${CLEAN_TEXT}`],
    ['empty rows', `${HEADER}\n\n${RENT}\n,,\n  \n${CAFE}\n,,\n`],
    ['a trailing separator', `${HEADER},\n${RENT},\n${CAFE},`],
    [
      'another case and order',
      `AMOUNT,name, DATE \n950,Rent,2026-11-03\n7.45,${name},2026-11-20`,
    ],
    ['no header', `${RENT}\n${CAFE}`],
    ['a header in an unknown language', `Dyddiad,Enw,Swm\n${RENT}\n${CAFE}`],
  ])('reads a file with %s', (_, text) => {
    expect(summarizeRows(parseLines([text]))).toEqual(EXPECTED_ROWS);
  });

  it('numbers rows as a spreadsheet does', () => {
    const result = parseLines(['Title', '', HEADER, '', RENT]);
    expect(result.rows[0].rowNumber).toBe(5);
  });

  it('keeps quoted line breaks that straddle chunks', () => {
    const rows = Array(20_000).fill(
      '2026-11-03,"Rent",950,"first\r\nsecond"\r',
    );
    const result = parseLines([`${HEADER},Note\r`, ...rows, '']);
    expect(
      result.rows.filter((row) => row.note === 'first\nsecond'),
    ).toHaveLength(20_000);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', [''], 'noRows'],
    ['a header alone', [HEADER], 'noRows'],
    ['prose', ['Dear customer,', 'thank you.'], 'notCsv'],
    ['JSON', ['{"version":1,"transactions":[]}'], 'notCsv'],
  ])('refuses %s', (_, lines, reason) => {
    expect(parseLines(lines)).toEqual({ ok: false, reason });
  });

  it('refuses UTF-8 with a damaged character', () => {
    const text = `${CLEAN_TEXT}${`${RENT}\n`.repeat(200)}2026-11-21,Caf`;
    const bytes = Buffer.concat([
      Buffer.from(text),
      Buffer.from('é,7', 'latin1'),
    ]);
    expect(parseBytes(bytes).reason).toBe('invalidText');
  });

  it('refuses a zip archive', () => {
    const bytes = Uint8Array.from([0x50, 0x4b, 3, 4, 0, 0, 0xff, 0x93, 8, 0]);
    expect(parseBytes(bytes).reason).toBe('invalidText');
  });

  it.each([1, 30_000])(
    'names the row of a quote left open above %i rows',
    (rowCount) => {
      const lines = [
        HEADER,
        RENT,
        '2026-11-04,"Gym,30',
        ...Array(rowCount).fill(RENT),
      ];
      expect(parseLines(lines)).toEqual({
        ok: false,
        reason: 'malformedQuotes',
        rowNumber: 3,
      });
    },
  );

  it('refuses a file above the size limit in its first slice', () => {
    const step = readTable(new Uint8Array(IMPORT_LIMITS.byteCount + 1)).next();
    expect(step.value).toEqual({ ok: false, reason: 'fileTooLarge' });
  });

  it.each([
    [IMPORT_LIMITS.rowCount, undefined],
    [IMPORT_LIMITS.rowCount + 1, 'tooManyRows'],
  ])('with %i rows gives the reason %s', (rowCount, reason) => {
    const bytes = encodeLines([HEADER].concat(Array(rowCount).fill(RENT)));
    expect(runTask(readTable(bytes)).reason).toBe(reason);
  });
});
