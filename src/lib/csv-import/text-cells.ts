import { unescapeFormula } from '../csv-export';
import { LIMITS } from '../records';
import type {
  ColumnMapping,
  ColumnRole,
  ImportRow,
  ImportSource,
} from './types';

export type RowText = Pick<
  ImportRow,
  'name' | 'note' | 'categoryName' | 'subcategoryName'
>;

const FALLBACK_NAME = 'Imported payment';
const ACTUAL_SPLIT_PREFIX = /^\(SPLIT\s\d+\sOF\s\d+\)\s*/;

/** Never cuts a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const head = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${head.trimEnd()}…`;
}

function cleanText(cell: string): string {
  const text = unescapeFormula(cell.trim());
  if (/^[ -~]*$/.test(text)) return text;
  return text
    .normalize('NFC')
    .replace(/(?![\t\n])\p{Cc}/gu, '')
    .trim();
}

function cleanLine(cell: string): string {
  return cleanText(cell).replace(/\s+/g, ' ');
}

/** Dueline's own text is read as it is. Other text is cleaned and fitted to the record's limits. */
export function readRowText(
  cells: readonly string[],
  mapping: ColumnMapping,
  source: ImportSource,
): RowText {
  function readText(role: ColumnRole): string {
    const cell = cells[mapping[role] ?? -1] ?? '';
    if (cell === '') return '';
    if (source === 'dueline') {
      return unescapeFormula(role === 'note' ? cell : cell.trim());
    }
    return role === 'note' ? cleanText(cell) : cleanLine(cell);
  }

  const [categoryName = '', subcategoryName = ''] = [
    readText('category'),
    readText('subcategory'),
  ]
    .filter((text) => text !== '')
    .map((text) => truncateText(text, LIMITS.categoryNameLength));
  const note =
    source === 'actual'
      ? readText('note').replace(ACTUAL_SPLIT_PREFIX, '')
      : readText('note');
  const name =
    readText('name') ||
    cleanLine(note) ||
    subcategoryName ||
    categoryName ||
    FALLBACK_NAME;

  // A name that does not fit is kept whole in the note.
  const fullNote =
    name.length > LIMITS.nameLength && name !== cleanLine(note)
      ? `${name}\n${note}`.trim()
      : note;
  return {
    name: truncateText(name, LIMITS.nameLength),
    note: truncateText(fullNote, LIMITS.noteLength),
    categoryName,
    subcategoryName,
  };
}
