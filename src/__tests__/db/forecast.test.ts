import { readForecast } from '../../db/forecast';
import { archiveSchedule, updateSchedule } from '../../db/schedules';
import { getPlanEffect } from '../../lib/forecast/plan-effect';
import { buildPlanDraft } from '../../lib/schedules/drafts';
import { buildDraftLedger } from '../../lib/schedules/ledger';
import {
  addBill,
  addPlan,
  addTransaction,
  openTestDatabase,
  TODAY,
} from '../support/test-database';

const INSURANCE = {
  name: 'Car insurance',
  amountMinor: 88_000,
  intervalUnit: 'year',
  startDate: '2027-03-18',
};

let database;
let rentId;

beforeEach(async () => {
  database = await openTestDatabase();
  rentId = await addBill(database);
});
afterEach(() => database.close());

async function readHighlights(type) {
  const { highlights } = await readForecast(database, 'USD', TODAY);
  return highlights.filter((highlight) => highlight.type === type);
}

function changeRent(terms) {
  return updateSchedule(database, rentId, { terms }, TODAY);
}

it('has no highlight when every month is alike', async () => {
  expect((await readForecast(database, 'USD', TODAY)).highlights).toEqual([]);
});

describe('the peak month', () => {
  it('names the schedule that is unusual, not the largest', async () => {
    await addBill(database, INSURANCE);
    expect(await readHighlights('peakMonth')).toMatchObject([
      {
        month: { from: '2027-03-01', to: '2027-03-31' },
        totalMinor: 208_000,
        isTied: false,
        cause: { schedule: { name: 'Car insurance' }, excessMinor: 88_000 },
      },
    ]);
  });

  it('is the first of several equal months', async () => {
    await addBill(database, {
      ...INSURANCE,
      intervalUnit: 'month',
      intervalCount: 3,
    });
    expect(await readHighlights('peakMonth')).toMatchObject([
      { month: { from: '2027-03-01' }, isTied: true },
    ]);
  });

  it('has no cause when a transaction makes it', async () => {
    await addTransaction(database, { date: '2027-04-02', amountMinor: 50_000 });
    expect(await readHighlights('peakMonth')).toMatchObject([
      { totalMinor: 170_000, cause: null },
    ]);
  });

  it.each([
    ['a small bill', { amountMinor: 1000 }],
    ['another currency', { currency: 'EUR' }],
    ['income', { kind: 'income' }],
    ['a bill after the 12 months', { startDate: '2028-02-01' }],
  ])('does not come from %s', async (_, fields) => {
    await addBill(database, { ...INSURANCE, ...fields });
    expect(await readHighlights('peakMonth')).toEqual([]);
  });
});

describe('a schedule that ends', () => {
  it('frees up its regular payment', async () => {
    await addPlan(database);
    expect(await readHighlights('scheduleEnd')).toMatchObject([
      { date: '2027-03-20', paymentMinor: 3333 },
    ]);
  });

  it.each([
    ['after the 12 months', { occurrenceCount: 14 }],
    ['in the past, unpaid', { startDate: '2026-06-01' }],
  ])('is left out when it ends %s', async (_, fields) => {
    await addPlan(database, fields);
    expect(await readHighlights('scheduleEnd')).toEqual([]);
  });

  it('is not a one-off bill', async () => {
    await addBill(database, { ...INSURANCE, occurrenceCount: 1 });
    expect(await readHighlights('scheduleEnd')).toEqual([]);
  });
});

describe('a price change', () => {
  const RISE = { effectiveDate: '2027-06-01', amountMinor: 130_000 };

  it('has both prices and the first date', async () => {
    await changeRent(RISE);
    expect(await readHighlights('priceChange')).toMatchObject([
      { date: '2027-06-01', previousMinor: 120_000, amountMinor: 130_000 },
    ]);
  });

  it('is left out once the bill is archived', async () => {
    await changeRent(RISE);
    await archiveSchedule(database, rentId, TODAY);
    expect(await readHighlights('priceChange')).toEqual([]);
  });

  it('is not a change of frequency', async () => {
    const cadence = {
      intervalUnit: 'year',
      intervalCount: 1,
      monthDays: null,
      monthWeekday: null,
      weekendAdjustment: 'none',
    };
    await changeRent({ ...RISE, cadence });
    expect(await readHighlights('priceChange')).toEqual([]);
  });
});

describe('the effect of a draft plan', () => {
  async function readEffect(fields) {
    const draft = buildPlanDraft({
      id: 'draft',
      name: 'Headphones',
      totalMinor: 10_000,
      occurrenceCount: 3,
      currency: 'USD',
      startDate: '2027-01-20',
      ...fields,
    });
    const { expenses } = await readForecast(database, 'USD', TODAY);
    return getPlanEffect(expenses, buildDraftLedger(draft), TODAY);
  }

  beforeEach(() => addBill(database, INSURANCE));

  it('adds its payment to the peak month', async () => {
    expect(await readEffect()).toMatchObject({
      peak: { month: { from: '2027-03-01' }, totalMinor: 211_334 },
      isPeakChanged: true,
    });
  });

  it('leaves a peak that it does not touch', async () => {
    expect(await readEffect({ startDate: '2027-04-20' })).toMatchObject({
      peak: { totalMinor: 208_000 },
      isPeakChanged: false,
    });
  });

  it('replaces the saved plan with its id', async () => {
    const id = await addPlan(database);
    expect((await readEffect({ id, totalMinor: 30_000 })).peak.totalMinor).toBe(
      218_000,
    );
  });

  it.each([
    ['income', { kind: 'income' }],
    ['a plan that starts after the 12 months', { startDate: '2028-02-01' }],
  ])('is null for %s', async (_, fields) => {
    expect(await readEffect(fields)).toBeNull();
  });
});
