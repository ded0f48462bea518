import fc from 'fast-check';
import { undoChanges } from '../../db/undo';
import { sumNumbers } from '../../lib/arrays';
import { addDays, ALL_DATES, getMonthRange } from '../../lib/local-date';
import { RECORD_SCHEMAS } from '../../lib/record-schemas';
import { countIndexes } from '../../lib/schedules/index-ranges';
import {
  isUnpaid,
  listOccurrences,
  listUnpaidOccurrences,
} from '../../lib/schedules/occurrences';
import {
  addPaymentsToSummary,
  EMPTY_PAYMENT_SUMMARY,
} from '../../lib/schedules/payment-summary';
import { getScheduleProgress } from '../../lib/schedules/schedule-progress';
import { sumUnpaidBefore } from '../../lib/schedules/unpaid-totals';
import {
  addScenarioSchedule,
  runStep,
  scenarioArbitrary,
} from '../support/schedule-operations';
import {
  openTestDatabase,
  readLedger,
  readTransactions,
  TODAY,
} from '../support/test-database';

const SCHEDULE_EDITS = [
  'reprice',
  'moveDay',
  'changeCadence',
  'pause',
  'resume',
  'archiveAndUnarchive',
];

const omitFields = ({ updatedAt, schedule, ...rest }) => rest;
const sumAmounts = (items) =>
  sumNumbers(items.map(({ amountMinor }) => amountMinor));

async function readState(database, scheduleId) {
  const ledger = await readLedger(database, scheduleId);
  return {
    ledger,
    transactions: await readTransactions(database),
    occurrences: ledger ? listOccurrences(ledger, ALL_DATES, TODAY) : [],
  };
}

/** One entry for each step that ran, with the state before it, after it and after its Undo. */
const transitions = [];

beforeAll(async () => {
  const database = await openTestDatabase();
  for (const scenario of fc.sample(scenarioArbitrary, {
    seed: 1,
    numRuns: 150,
  })) {
    await database.erase();
    const scheduleId = await addScenarioSchedule(database, scenario);
    for (const step of scenario.steps) {
      const before = await readState(database, scheduleId);
      const result = await runStep(database, scheduleId, step);
      if (!result) continue;

      const after = await readState(database, scheduleId);
      const isUndone = step.isUndone || step.name === 'deleteSchedule';
      if (isUndone) await undoChanges(database, result.changeSet);
      const undone = isUndone ? await readState(database, scheduleId) : null;
      transitions.push({
        name: step.name,
        target: result.occurrence,
        before,
        after,
        undone,
      });
    }
  }
  await database.close();
});

function listTransitions(isIncluded = () => true) {
  const included = transitions.filter(
    (item) => item.after.ledger && isIncluded(item),
  );
  expect(included.length).toBeGreaterThan(50);
  return included;
}

it('loses no occurrence', () => {
  for (const { after } of listTransitions()) {
    const { occurrenceCount, installmentAmountsMinor } = after.ledger.schedule;
    const cancelledCount =
      installmentAmountsMinor?.filter((amount) => amount === 0).length ?? 0;
    const skippedCount = countIndexes(after.ledger.skippedIndexes);
    const { paidCount, remaining } = getScheduleProgress(after.ledger, TODAY);
    expect(paidCount + skippedCount + remaining.count + cancelledCount).toBe(
      occurrenceCount,
    );
  }
});

it('doubles no occurrence', () => {
  for (const { after } of listTransitions()) {
    const byIndex = [...after.occurrences].sort(
      (left, right) => left.index - right.index,
    );
    const dates = byIndex.map(({ occurrenceDate }) => occurrenceDate);
    expect(dates).toEqual([...new Set(dates)].sort());
  }
});

it('shows exactly the occurrences with a payment as paid', () => {
  for (const { after } of listTransitions()) {
    const paid = after.occurrences.filter(({ state }) => state === 'paid');
    expect(paid.map((item) => item.occurrenceDate).sort()).toEqual(
      after.transactions.map((item) => item.occurrenceDate).sort(),
    );
  }
});

it('changes no transaction in a schedule edit', () => {
  for (const { before, after } of listTransitions(({ name }) =>
    SCHEDULE_EDITS.includes(name),
  )) {
    expect(after.transactions).toEqual(before.transactions);
  }
});

it('changes no occurrence before the effective date of a bill edit', () => {
  const isBillEdit = ({ name, target }) =>
    ['reprice', 'moveDay', 'changeCadence', 'pause'].includes(name) &&
    target.schedule.type === 'recurring';
  for (const { before, after, target } of listTransitions(isBillEdit)) {
    const listEarlier = ({ occurrences }) =>
      occurrences.filter(({ index }) => index < target.index).map(omitFields);
    expect(listEarlier(after)).toEqual(listEarlier(before));
  }
});

it("keeps each occurrence's amount when the day moves", () => {
  const isDayMove = ({ name, before }) =>
    name === 'moveDay' && before.ledger.schedule.pauses.length === 0;
  for (const { before, after } of listTransitions(isDayMove)) {
    const mapAmounts = ({ occurrences }) =>
      new Map(occurrences.map((item) => [item.index, item.amountMinor]));
    expect(mapAmounts(after)).toEqual(mapAmounts(before));
  }
});

it('sums a plan paid at its scheduled amounts to its total', () => {
  const isUnskippedPlan = ({ after }) =>
    after.ledger.schedule.type === 'installment' &&
    after.ledger.skippedIndexes.length === 0;
  for (const { after } of listTransitions(isUnskippedPlan)) {
    const { paidMinor, remaining } = getScheduleProgress(after.ledger, TODAY);
    expect(paidMinor + remaining.amountMinor).toBe(
      after.ledger.schedule.totalMinor,
    );
  }
});

it('restores with Undo what was shown before', () => {
  const undoneTransitions = transitions.filter(({ undone }) => undone);
  expect(undoneTransitions.length).toBeGreaterThan(50);
  for (const { before, undone } of undoneTransitions) {
    expect(
      [...undone.occurrences, ...undone.transactions].map(omitFields),
    ).toEqual([...before.occurrences, ...before.transactions].map(omitFields));
  }
});

it("lists and totals a month as the schedule's full list does", () => {
  listTransitions().forEach(({ after }, index) => {
    const range = getMonthRange(addDays(TODAY, (index % 240) - 90));
    const expected = after.occurrences.filter(
      (item) =>
        isUnpaid(item) && item.date >= range.from && item.date <= range.to,
    );
    const beforeStart = sumUnpaidBefore(after.ledger, range.from);
    const throughEnd = sumUnpaidBefore(after.ledger, addDays(range.to, 1));
    expect({
      count: throughEnd.count - beforeStart.count,
      amountMinor: throughEnd.amountMinor - beforeStart.amountMinor,
      indexes: new Set(
        listUnpaidOccurrences(after.ledger, range, TODAY).map(
          (item) => item.index,
        ),
      ),
    }).toEqual({
      count: expected.length,
      amountMinor: sumAmounts(expected),
      indexes: new Set(expected.map((item) => item.index)),
    });
  });
});

it('keeps the stored payment summary equal to one rebuilt from the payments', () => {
  for (const { after } of listTransitions()) {
    const { schedule, payments } = after.ledger;
    expect(payments).toEqual(
      addPaymentsToSummary(EMPTY_PAYMENT_SUMMARY, schedule, after.transactions),
    );
  }
});

it('stores only schedules that a backup and another device accept', () => {
  for (const { after } of listTransitions()) {
    expect(
      RECORD_SCHEMAS.schedule.safeParse(after.ledger.schedule).error,
    ).toBeUndefined();
  }
});
