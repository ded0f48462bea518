import { parseAmountCell } from './amount-cells';
import { parseDateCell } from './date-cells';
import {
  COLUMN_NAMES_BY_ROLE,
  normalizeColumnName,
  parseKeywords,
} from './header-names';
import { isKind, parseKindCell } from './kind-cells';
import {
  COLUMN_ROLES,
  type ColumnMapping,
  type ColumnRole,
  type ImportSource,
  type ImportTable,
} from './types';

type Column = { index: number; name: string; values: string[] };

const SAMPLE_ROW_COUNT = 200;

const SIGNATURES: [ImportSource, string[]][] = [
  ['dueline', parseKeywords('kind, subcategory, schedule, due date, id')],
  ['actual', parseKeywords('account, payee, notes, amount, cleared')],
  ['cashew', parseKeywords('account, amount, income, category name')],
  ['ivy', parseKeywords('transfer amount, to account, due date')],
  ['wallos', parseKeywords('name, next payment, paid by, price')],
  ['dime', parseKeywords('date, note, amount, category, type')],
];
const PARENT_CATEGORY_NAMES = parseKeywords('category group, parent category');
const BALANCE_NAME = /balance|saldo|solde|kontostand/;

export function detectSource({ columnNames }: ImportTable): ImportSource {
  const names = columnNames.map(normalizeColumnName);
  const [source = 'generic'] =
    SIGNATURES.find(([, signature]) =>
      signature.every((name) => names.includes(name)),
    ) ?? [];
  // Dime's columns are common ones, but it has no name column.
  const hasName = COLUMN_NAMES_BY_ROLE.name.some((name) =>
    names.includes(name),
  );
  return source === 'dime' && hasName ? 'generic' : source;
}

function sampleColumns({ columnNames, rows }: ImportTable): Column[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  return columnNames.map((columnName, index) => ({
    index,
    name: normalizeColumnName(columnName),
    values: sampleRows
      .map(({ cells }) => cells[index]?.trim() ?? '')
      .filter((value) => value !== ''),
  }));
}

function hasMostly(column: Column, parse: (cell: string) => unknown): boolean {
  return column.values.filter(parse).length * 2 > column.values.length;
}

function hasKinds({ name, values }: Column): boolean {
  return values.some((value) =>
    isKind(parseKindCell(value, name === 'income')),
  );
}

/** A name alone can mislead: "Type" may hold payment methods, "Income" booleans or amounts, and "Valuta" a date. */
function canHaveRole(column: Column, role: ColumnRole): boolean {
  if (role === 'kind') return hasKinds(column);
  if (role === 'currency') return !hasMostly(column, parseDateCell);
  if (role === 'debit' || role === 'credit') {
    return (
      column.values.every((value) => /^[-–\s]*$/.test(value)) ||
      column.values.some(parseAmountCell)
    );
  }
  return true;
}

function mapColumnsByName(columns: Column[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const unusedColumns = new Set(columns);
  for (const role of COLUMN_ROLES) {
    const names = COLUMN_NAMES_BY_ROLE[role];
    const matches = (role === 'kind' ? ['income', ...names] : names)
      .flatMap((name) =>
        [...unusedColumns].filter((item) => item.name === name),
      )
      .filter((item) => canHaveRole(item, role));
    const column = matches[0];
    if (!column) continue;
    mapping[role] = column.index;
    unusedColumns.delete(column);
  }
  return mapping;
}

/** Low for a column of account numbers, or one that repeats a few values. */
function getDistinctTextLength({ values }: Column): number {
  return [...new Set(values)].join('').replace(/[\d\s*-]/g, '').length;
}

/** Fills the roles that the header does not name. Several candidates for the amount are left to the user. */
function mapColumnsByContent(
  columns: Column[],
  mapping: ColumnMapping,
): ColumnMapping {
  const usedIndexes = Object.values(mapping);
  const unusedColumns = columns.filter(
    ({ index, values }) => !usedIndexes.includes(index) && values.length > 0,
  );
  const dateColumns = unusedColumns.filter((column) =>
    hasMostly(column, parseDateCell),
  );
  const numberColumns = unusedColumns.filter(
    (column) =>
      !dateColumns.includes(column) && hasMostly(column, parseAmountCell),
  );
  const textColumns = unusedColumns
    .filter((column) => ![...dateColumns, ...numberColumns].includes(column))
    .sort(
      (left, right) =>
        getDistinctTextLength(right) - getDistinctTextLength(left),
    );
  const amountColumns = numberColumns.filter(
    ({ name }) => !BALANCE_NAME.test(name),
  );
  const kindColumn = textColumns.find(
    (column) =>
      mapping.kind === undefined &&
      hasMostly(column, (value) => isKind(parseKindCell(value, false))),
  );
  const nameColumn = textColumns.find((column) => column !== kindColumn);
  const hasAmount =
    (mapping.amount ?? mapping.debit ?? mapping.credit) !== undefined;

  return {
    ...(dateColumns[0] && { date: dateColumns[0].index }),
    ...(!hasAmount &&
      amountColumns.length === 1 && { amount: amountColumns[0]!.index }),
    ...(kindColumn && { kind: kindColumn.index }),
    ...(nameColumn &&
      mapping.category === undefined && { name: nameColumn.index }),
    ...mapping,
  };
}

export function detectMapping(table: ImportTable): ColumnMapping {
  const columns = sampleColumns(table);
  const mapping = mapColumnsByName(columns);

  const parent = columns.find(({ name }) =>
    PARENT_CATEGORY_NAMES.includes(name),
  );
  if (parent) {
    mapping.subcategory = mapping.category;
    mapping.category = parent.index;
  }
  if (mapping.name === undefined && mapping.note !== undefined) {
    mapping.name = mapping.note;
    delete mapping.note;
  }
  // Beside debit and credit columns, an "Amount" or a "Total" is redundant or a running sum.
  if (mapping.debit !== undefined && mapping.credit !== undefined) {
    delete mapping.amount;
  } else if (mapping.amount !== undefined) {
    delete mapping.debit;
    delete mapping.credit;
  }
  return mapColumnsByContent(columns, mapping);
}

/** Returns a function that reads, from a row's cells, the first column that has one of `names`. */
export function createCellReader(
  table: ImportTable,
  ...names: string[]
): (cells: readonly string[]) => string {
  const index = table.columnNames.findIndex((columnName) =>
    names.includes(normalizeColumnName(columnName)),
  );
  return (cells) => (index === -1 ? '' : (cells[index]?.trim() ?? ''));
}
