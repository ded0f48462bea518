import Papa from 'papaparse';
import { scaleProgress, type SlicedTask } from '../sliced-task';
import { parseAmountCell } from './amount-cells';
import { parseDateCell } from './date-cells';
import { type DecodedText, decodeText } from './decode-text';
import { countNamedRoles } from './header-names';
import {
  IMPORT_LIMITS,
  type ImportTable,
  type TableFailure,
  type TableRow,
} from './types';

export type ReadTableResult = { ok: true; table: ImportTable } | TableFailure;

type Dialect = {
  delimiter: string;
  newline: '\n' | '\r';
  /** Has only empty strings when the file has no header. */
  columnNames: string[];
  firstDataIndex: number;
  /** The highest score wins. */
  score: number;
};

// papaparse's own guess is misled by titles and decimal commas. On equal scores the earlier one wins.
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 32 * 1024;
const SAMPLE_ROW_COUNT = 60;
const MAX_COLUMN_COUNT = 256;
const CHARACTERS_PER_SLICE = 256 * 1024;

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function isDataRow(cells: readonly string[]): boolean {
  return (
    cells.some((cell) => parseDateCell(cell) !== null) &&
    cells.some((cell) => parseAmountCell(cell) !== null)
  );
}

/** The index of the header row, -1 when there is none, or null when `rows` are not a table. */
function findHeaderIndex(rows: readonly string[][]): number | null {
  const roleCounts = rows.map((cells) =>
    cells.length < 2 || isDataRow(cells) ? 0 : countNamedRoles(cells),
  );
  const maxRoleCount = Math.max(...roleCounts);
  if (maxRoleCount >= 2) return roleCounts.indexOf(maxRoleCount);

  const dataIndex = rows.findIndex(isDataRow);
  if (dataIndex === -1) return null;
  const hasHeader =
    (rows[dataIndex - 1] ?? []).filter((cell) => !isBlank(cell)).length >= 2;
  return hasHeader ? dataIndex - 1 : -1;
}

function evaluateDelimiter(
  sample: string,
  delimiter: string,
  newline: Dialect['newline'],
): Dialect | null {
  const { data: rows, errors } = Papa.parse<string[]>(sample, {
    delimiter,
    newline,
    preview: SAMPLE_ROW_COUNT,
  });
  if (rows.some((cells) => cells.length > MAX_COLUMN_COUNT)) return null;
  const headerIndex = findHeaderIndex(rows);
  if (headerIndex === null) return null;

  const columnNames =
    rows[headerIndex]?.map((cell) => cell.trim()) ??
    rows.find(isDataRow)!.map(() => '');
  const alignedRowCount = rows.filter(
    (cells) => cells.length === columnNames.length,
  ).length;
  return {
    delimiter,
    newline,
    columnNames,
    firstDataIndex: headerIndex + 1,
    score:
      countNamedRoles(columnNames) * SAMPLE_ROW_COUNT +
      alignedRowCount -
      errors.length,
  };
}

function detectDialect(text: string): Dialect | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  // Splitting at LF also reads CRLF and a mix of both, because cells are trimmed.
  const { linebreak } = Papa.parse(sample, { preview: 1 }).meta;
  const newline = linebreak === '\r' ? '\r' : '\n';
  // papaparse does not see a quote that follows a space, unless the space is part of the delimiter.
  const spacedDelimiters = DELIMITERS.map(
    (delimiter) => `${delimiter} `,
  ).filter((delimiter) => sample.includes(`${delimiter}"`));
  return [...spacedDelimiters, ...DELIMITERS]
    .map((delimiter) => evaluateDelimiter(sample, delimiter, newline))
    .filter((dialect) => dialect !== null)
    .sort((left, right) => right.score - left.score)[0];
}

/** Runs papaparse one chunk at a time. */
function* parseChunks(
  text: string,
  { delimiter, newline }: Dialect,
): Generator<Papa.ParseResult<string[]>> {
  const pending: { result: Papa.ParseResult<string[]>; parser: Papa.Parser }[] =
    [];
  const config = {
    delimiter,
    newline,
    chunkSize: CHARACTERS_PER_SLICE,
    chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
      pending.push({ result, parser });
      parser.pause();
    },
  };
  Papa.parse<string[]>(text, config);
  for (let chunk = pending.pop(); chunk; chunk = pending.pop()) {
    yield chunk.result;
    chunk.parser.resume();
  }
}

function* readRows(
  { text, legacyEncoding }: DecodedText,
  dialect: Dialect,
): SlicedTask<ReadTableResult> {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  for (const { data, errors, meta } of parseChunks(text, dialect)) {
    // An error past the chunk's last row is in a partial row, which the next chunk parses again.
    const errorIndex = errors.find(({ row = 0 }) => row < data.length)?.row;
    const isRowUnterminated = data.length === 0 && meta.cursor < text.length;
    if (errorIndex !== undefined || isRowUnterminated) {
      rowNumber += (errorIndex ?? 0) + 1;
      return { ok: false, reason: 'malformedQuotes', rowNumber };
    }
    for (const cells of data) {
      rowNumber += 1;
      if (rowNumber > dialect.firstDataIndex && !cells.every(isBlank)) {
        rows.push({ rowNumber, cells });
      }
    }
    if (rows.length > IMPORT_LIMITS.rowCount) {
      return { ok: false, reason: 'tooManyRows' };
    }
    if (meta.cursor < text.length) yield meta.cursor / text.length;
  }
  if (rows.length === 0) return { ok: false, reason: 'noRows' };
  return {
    ok: true,
    table: { columnNames: dialect.columnNames, rows, legacyEncoding },
  };
}

/** Decodes a file and splits it into a header and rows, without interpreting the cells. `encoding` replaces the detected one. */
export function* readTable(
  bytes: Uint8Array,
  encoding?: string,
): SlicedTask<ReadTableResult> {
  if (bytes.length > IMPORT_LIMITS.byteCount) {
    return { ok: false, reason: 'fileTooLarge' };
  }
  const decoded = yield* scaleProgress(decodeText(bytes, encoding), 0, 0.5);
  if (decoded === null) return { ok: false, reason: 'invalidText' };
  const { text } = decoded;
  if (isBlank(text)) return { ok: false, reason: 'noRows' };

  const dialect = detectDialect(text);
  if (!dialect) return { ok: false, reason: 'notCsv' };
  return yield* scaleProgress(readRows(decoded, dialect), 0.5, 1);
}
