import type { Kind } from '../records';
import { normalizeKeyword, parseKeywords } from './header-names';

export type KindCell = Kind | 'transfer' | 'unknown';

const EXPENSE_KEYWORDS = parseKeywords(
  'expense, expenses, exp, bill, spending, debit, dr, d, dbit, out, outflow, withdrawal, ausgabe, ausgang, ' +
    'soll, s, af, dépense, gasto, despesa, uscita, расход, 支出',
);
const INCOME_KEYWORDS = parseKeywords(
  'income, salary, credit, cr, c, crdt, in, inflow, deposit, einnahme, eingang, haben, h, bij, revenu, ' +
    'recette, ingreso, receita, entrata, доход, 収入, 收入',
);

/** With `isIncomeFlag`, the column is named "income" and holds booleans. Returns null for an empty cell. */
export function parseKindCell(
  cell: string,
  isIncomeFlag: boolean,
): KindCell | null {
  const keyword = normalizeKeyword(cell);
  if (keyword === '') return null;
  if (isIncomeFlag && (keyword === 'true' || keyword === 'yes'))
    return 'income';
  if (isIncomeFlag && (keyword === 'false' || keyword === 'no'))
    return 'expense';
  if (EXPENSE_KEYWORDS.includes(keyword)) return 'expense';
  if (INCOME_KEYWORDS.includes(keyword)) return 'income';
  return /^(transfer|umbuchung)( in| out)?$/.test(keyword)
    ? 'transfer'
    : 'unknown';
}

export function isKind(cell: KindCell | null): cell is Kind {
  return cell === 'expense' || cell === 'income';
}
