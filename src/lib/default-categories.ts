import { type Category, type Kind, LOWEST_TIMESTAMP } from './records';

export const CATEGORY_COLORS = {
  blue: '#3565C9',
  amber: '#B06A00',
  teal: '#0C7F99',
  violet: '#6B52CC',
  orange: '#C2532B',
  green: '#1F8A50',
  pink: '#C23C72',
  purple: '#9343B8',
  slate: '#55688A',
  olive: '#5B8222',
} as const;

type CategoryDefinition = [
  idNumber: number,
  name: string,
  icon: string,
  color: keyof typeof CATEGORY_COLORS,
  parentIdNumber?: number,
];

// `idNumber` becomes the id that every device shares: never change or reuse one.
const EXPENSE_DEFINITIONS = {
  housing: [10, 'Housing', 'house', 'blue'],
  rent: [11, 'Rent', 'house', 'blue', 10],
  mortgage: [12, 'Mortgage', 'landmark', 'blue', 10],
  repairs: [13, 'Repairs', 'wrench', 'blue', 10],
  utilities: [20, 'Utilities', 'zap', 'amber'],
  electricity: [21, 'Electricity', 'zap', 'amber', 20],
  water: [22, 'Water', 'droplets', 'teal', 20],
  gas: [23, 'Gas', 'flame', 'orange', 20],
  internet: [24, 'Internet', 'wifi', 'violet', 20],
  phone: [25, 'Phone', 'smartphone', 'slate', 20],
  food: [30, 'Food', 'shopping-basket', 'olive'],
  groceries: [31, 'Groceries', 'shopping-basket', 'olive', 30],
  eatingOut: [32, 'Eating out', 'utensils', 'orange', 30],
  transport: [40, 'Transport', 'car', 'orange'],
  carPayment: [41, 'Car payment', 'car', 'orange', 40],
  fuel: [42, 'Fuel', 'fuel', 'amber', 40],
  publicTransport: [43, 'Public transport', 'bus', 'teal', 40],
  shopping: [50, 'Shopping', 'shopping-bag', 'slate'],
  electronics: [51, 'Electronics', 'laptop', 'slate', 50],
  clothing: [52, 'Clothing', 'shirt', 'pink', 50],
  subscriptions: [60, 'Subscriptions', 'tv', 'purple'],
  streaming: [61, 'Streaming', 'tv', 'purple', 60],
  music: [62, 'Music', 'music', 'pink', 60],
  health: [70, 'Health', 'heart-pulse', 'pink'],
  fitness: [71, 'Fitness', 'dumbbell', 'pink', 70],
  medical: [72, 'Medical', 'pill', 'teal', 70],
  insurance: [80, 'Insurance', 'shield', 'teal'],
  loans: [90, 'Loans and cards', 'credit-card', 'violet'],
  education: [100, 'Education', 'graduation-cap', 'blue'],
  leisure: [110, 'Leisure', 'ticket', 'green'],
  uncategorized: [1, 'Uncategorized', 'tag', 'slate'],
} satisfies Record<string, CategoryDefinition>;

const INCOME_DEFINITIONS = {
  salary: [200, 'Salary', 'briefcase', 'green'],
  otherIncome: [210, 'Other income', 'banknote', 'teal'],
} satisfies Record<string, CategoryDefinition>;

const DEFINITIONS = { ...EXPENSE_DEFINITIONS, ...INCOME_DEFINITIONS };

export type DefaultCategoryKey = keyof typeof DEFINITIONS;

function formatCategoryId(idNumber: number): string {
  return `00000000-0000-4000-8000-${String(idNumber).padStart(12, '0')}`;
}

export function getDefaultCategoryId(key: DefaultCategoryKey): string {
  return formatCategoryId(DEFINITIONS[key][0]);
}

function buildCategories(
  definitions: Record<string, CategoryDefinition>,
  kind: Kind,
): Category[] {
  return Object.values(definitions).map(
    ([idNumber, name, icon, color, parentIdNumber], sortOrder) => ({
      id: formatCategoryId(idNumber),
      name,
      parentId: parentIdNumber ? formatCategoryId(parentIdNumber) : null,
      icon,
      color: CATEGORY_COLORS[color],
      kind,
      sortOrder,
      updatedAt: LOWEST_TIMESTAMP,
    }),
  );
}

export const DEFAULT_CATEGORIES: readonly Category[] = [
  ...buildCategories(EXPENSE_DEFINITIONS, 'expense'),
  ...buildCategories(INCOME_DEFINITIONS, 'income'),
];

/** Serves both kinds and cannot be deleted. */
export const UNCATEGORIZED_ID = getDefaultCategoryId('uncategorized');
