import {
  type DefaultCategoryKey,
  getDefaultCategoryId,
} from './default-categories';
import type { Kind } from './records';

/** A starting point for a repeating entry. */
export type CommonEntry = {
  name: string;
  categoryId: string;
  frequency: 'monthly' | 'biweekly';
};

function createCommonEntry(
  name: string,
  categoryKey: DefaultCategoryKey,
  frequency: CommonEntry['frequency'] = 'monthly',
): CommonEntry {
  return { name, categoryId: getDefaultCategoryId(categoryKey), frequency };
}

export const COMMON_ENTRIES: Record<Kind, readonly CommonEntry[]> = {
  expense: [
    createCommonEntry('Rent', 'rent'),
    createCommonEntry('Electricity', 'electricity'),
    createCommonEntry('Phone', 'phone'),
    createCommonEntry('Streaming', 'streaming'),
    createCommonEntry('Internet', 'internet'),
    createCommonEntry('Water', 'water'),
    createCommonEntry('Mortgage', 'mortgage'),
    createCommonEntry('Insurance', 'insurance'),
    createCommonEntry('Gym', 'fitness'),
  ],
  income: [
    createCommonEntry('Salary', 'salary'),
    createCommonEntry('Paycheck', 'salary', 'biweekly'),
    createCommonEntry('Pension', 'otherIncome'),
  ],
};
