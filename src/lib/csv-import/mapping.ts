import {
  COLUMN_ROLES,
  type ColumnMapping,
  type ColumnRole,
  type ImportChoices,
} from './types';

const EXCLUSIVE_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
};

/** Gives `role` the column at `index`, or none for null. A column has one role, and a file one way to state amounts. */
export function assignColumn(
  mapping: ColumnMapping,
  role: ColumnRole,
  index: number | null,
): ColumnMapping {
  const nextMapping = { ...mapping };
  delete nextMapping[role];
  if (index === null) return nextMapping;

  for (const otherRole of COLUMN_ROLES) {
    if (
      mapping[otherRole] === index ||
      EXCLUSIVE_ROLES[role]?.includes(otherRole)
    ) {
      delete nextMapping[otherRole];
    }
  }
  return { ...nextMapping, [role]: index };
}

/** The answers that no longer apply once `role` has another column. */
export function clearAnswers(role: ColumnRole): ImportChoices {
  if (role === 'date') return { dateOrder: undefined };
  return role in EXCLUSIVE_ROLES
    ? { fileDecimalSeparator: undefined, expenseSign: undefined }
    : {};
}
