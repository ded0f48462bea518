import fc from 'fast-check';
import { postAutopayPayments } from '../../db/autopay';
import { readForecast } from '../../db/forecast';
import { readBreakdown, readFigureRows, readTrend } from '../../db/insights';
import { readOverview } from '../../db/overview';
import { createPayoffTransaction } from '../../db/payments';
import { readTimeline } from '../../db/timeline';
import { sumNumbers } from '../../lib/arrays';
import { getDefaultCategoryId } from '../../lib/default-categories';
import { sumMonthlyExpenses } from '../../lib/forecast/monthly-expenses';
import { sumFigures } from '../../lib/insights/figures';
import { mergeBars } from '../../lib/insights/trend';
import { addDays, getMonthRange, getYearRange } from '../../lib/local-date';
import { getTotalMinor } from '../../lib/period-totals';
import { isUnpaid } from '../../lib/schedules/occurrences';
import {
  addScenarioSchedule,
  runStep,
  scenarioArbitrary,
} from '../support/schedule-operations';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  TODAY,
} from '../support/test-database';

const CURRENCIES = ['USD', 'EUR', 'JPY'];
const KINDS = ['expense', 'income'];
const CATEGORY_IDS = [
  ...['housing', 'rent', 'repairs', 'food', 'groceries', 'uncategorized'].map(
    getDefaultCategoryId,
  ),
  'missing-category',
];
const CURRENCY_KIND_PAIRS = CURRENCIES.flatMap((currency) =>
  KINDS.map((kind) => ({ currency, kind })),
);
const THIS_MONTH = getMonthRange(TODAY);
const THIS_YEAR = getYearRange(TODAY);
const MONTHS = ['2026-12-01', TODAY, '2027-02-01', '2027-05-01'].map(
  getMonthRange,
);
const ROW_LIMIT = 10_000;

const classificationArbitrary = fc.record({
  currency: fc.constantFrom(...CURRENCIES),
  kind: fc.constantFrom('expense', 'expense', 'income'),
  categoryId: fc.constantFrom(...CATEGORY_IDS),
});
const dateArbitrary = fc
  .integer({ min: -45, max: 45 })
  .map((offset) => addDays(TODAY, offset));
const dataSetArbitrary = fc.record({
  schedules: fc.array(
    fc.record({
      scenario: scenarioArbitrary,
      classification: classificationArbitrary,
      hasAutopay: fc.boolean(),
      isPaidOff: fc.nat(2).map((value) => value === 0),
    }),
    { minLength: 10, maxLength: 10 },
  ),
  openEndedBill: classificationArbitrary,
  transactions: fc.array(
    fc.tuple(
      classificationArbitrary,
      dateArbitrary,
      fc.integer({ min: 1, max: 99_999 }),
    ),
    { minLength: 40, maxLength: 40 },
  ),
});

async function addSchedule(
  database,
  { scenario, classification, hasAutopay, isPaidOff },
) {
  const schedule = {
    ...scenario.fields.schedule,
    ...classification,
    autopayStartDate: hasAutopay ? addDays(TODAY, -40) : null,
  };
  const id = await addScenarioSchedule(database, {
    ...scenario,
    fields: { ...scenario.fields, schedule },
  });
  await postAutopayPayments(database, TODAY);
  const steps = scenario.steps.filter(({ name }) => name !== 'deleteSchedule');
  for (const step of steps) await runStep(database, id, step);
  if (scenario.isPlan && isPaidOff) {
    await createPayoffTransaction(database, id, {
      amountMinor: 7777,
      date: TODAY,
    });
  }
}

const sumAmounts = (rows) =>
  sumNumbers(rows.map(({ amountMinor }) => amountMinor));

/** The figure that the rows of the Transaction List add up to. */
async function sumListedRows(database, filter) {
  const rows = await readFigureRows(database, filter, ROW_LIMIT, TODAY);
  const figure = {
    paidMinor: sumAmounts(rows.transactions),
    projectedMinor: sumAmounts(rows.occurrences),
  };
  expect(rows.figure).toEqual(figure);
  return figure;
}

async function readTrendTotal(database, range, { currency, kind }) {
  const { barsByCurrency } = await readTrend(database, range, TODAY);
  return mergeBars(barsByCurrency.get(currency) ?? [], range)[kind];
}

/** Every breakdown that the screens can reach from `range`, up to subcategories. */
async function readReachableBreakdowns(database, range) {
  const breakdowns = [];
  for (const pair of CURRENCY_KIND_PAIRS) {
    const root = await readBreakdown(database, { ...range, ...pair }, TODAY);
    breakdowns.push(root);
    for (const { filter } of [...root.categoryRows, ...root.intervalRows]) {
      breakdowns.push(await readBreakdown(database, filter, TODAY));
    }
  }
  return breakdowns;
}

describe.each(
  fc
    .sample(dataSetArbitrary, { seed: 4, numRuns: 6 })
    .map((dataSet, index) => [index, dataSet]),
)('data set %i', (_, dataSet) => {
  let database;

  beforeAll(async () => {
    database = await openTestDatabase();
    for (const schedule of dataSet.schedules) {
      await addSchedule(database, schedule);
    }
    await addBill(database, dataSet.openEndedBill);
    for (const [classification, date, amountMinor] of dataSet.transactions) {
      await addTransaction(database, { ...classification, date, amountMinor });
    }
  });
  afterAll(() => database.close());

  it('gives every bar the sum of the rows that it opens', async () => {
    // Open-ended projection stops within 2032.
    for (const range of [THIS_MONTH, THIS_YEAR, getYearRange('2032-01-01')]) {
      const { barsByCurrency } = await readTrend(database, range, TODAY);
      expect(barsByCurrency.size).toBeGreaterThan(0);
      for (const { currency, kind } of CURRENCY_KIND_PAIRS) {
        for (const bar of barsByCurrency.get(currency) ?? []) {
          const filter = { ...bar.range, currency, kind };
          expect(await sumListedRows(database, filter)).toEqual(bar[kind]);
        }
      }
    }
  });

  it('gives every breakdown row the sum of the rows that it opens', async () => {
    const breakdowns = [
      ...(await readReachableBreakdowns(database, THIS_MONTH)),
      ...(await readReachableBreakdowns(database, THIS_YEAR)),
    ];
    const rows = breakdowns.flatMap(({ filter, total, categoryRows }) => [
      { filter, figure: total },
      ...categoryRows,
    ]);
    for (const { filter, figure } of [
      ...rows,
      ...breakdowns.flatMap(({ intervalRows }) => intervalRows),
    ]) {
      expect(await sumListedRows(database, filter)).toEqual(figure);
    }
  });

  it('splits every breakdown into categories that sum to its total', async () => {
    const breakdowns = await readReachableBreakdowns(database, THIS_MONTH);
    for (const { total, categoryRows } of breakdowns) {
      expect(sumFigures(categoryRows.map(({ figure }) => figure))).toEqual(
        total,
      );
    }
  });

  it('agrees with Overview on this month', async () => {
    const { totals } = await readOverview(database, TODAY, 'USD');
    for (const currency of CURRENCIES) {
      const [expense, income] = await Promise.all(
        KINDS.map((kind) =>
          readTrendTotal(database, THIS_MONTH, { currency, kind }),
        ),
      );
      expect({
        paid: expense.paidMinor,
        due: expense.projectedMinor,
        income: income.paidMinor + income.projectedMinor,
      }).toEqual({
        paid: getTotalMinor(totals.paid, currency),
        due: getTotalMinor(totals.due, currency),
        income: getTotalMinor(totals.income, currency),
      });
    }
  });

  it('agrees with Timeline on past, present and future months', async () => {
    for (const month of MONTHS) {
      const { days } = await readTimeline(database, month, TODAY);
      const transactions = days.flatMap((day) => day.transactions);
      const unpaid = days.flatMap((day) => day.occurrences).filter(isUnpaid);
      for (const pair of CURRENCY_KIND_PAIRS) {
        const isInPair = ({ currency, kind }) =>
          currency === pair.currency && kind === pair.kind;
        expect(await readTrendTotal(database, month, pair)).toEqual({
          paidMinor: sumAmounts(transactions.filter(isInPair)),
          projectedMinor: sumAmounts(
            unpaid.filter(({ schedule }) => isInPair(schedule)),
          ),
        });
      }
    }
  });

  it('forecasts each coming month at the height of its bar', async () => {
    const { barsByCurrency } = await readTrend(database, THIS_YEAR, TODAY);
    for (const [currency, bars] of barsByCurrency) {
      const { expenses } = await readForecast(database, currency, TODAY);
      expect(sumMonthlyExpenses(expenses).slice(0, 11)).toEqual(
        bars
          .slice(1)
          .map(({ expense }) => expense.paidMinor + expense.projectedMinor),
      );
    }
  });
});
