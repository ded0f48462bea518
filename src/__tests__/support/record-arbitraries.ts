import fc from 'fast-check';
import { CATEGORY_COLORS } from '../../lib/default-categories';
import { addDays } from '../../lib/local-date';
import { TODAY } from './test-database';

const id = fc.uuid();
const text = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 20 }),
  fc.constantFrom(
    '',
    'a\nb\r\n',
    '"\\\u2028',
    '007',
    'null',
    '{"a":1}',
    "';--",
  ),
);
const date = fc
  .integer({ min: -400, max: 400 })
  .map((dayCount) => addDays(TODAY, dayCount));
const amount = fc.integer({ min: 1, max: 99_999_999_999 });
const kind = fc.constantFrom('expense', 'income');
const currency = fc.constantFrom('USD', 'JPY', 'KWD');
const createNullableArbitrary = (arbitrary) =>
  fc.option(arbitrary, { freq: 2 });
const createRecordArbitrary = (shape) =>
  fc.record(shape, { noNullPrototype: true });

const termShape = {
  startDate: date,
  amountMinor: amount,
  intervalUnit: fc.constantFrom('day', 'week', 'month', 'year'),
  intervalCount: fc.integer({ min: 1, max: 99 }),
  monthDays: fc.constantFrom(null, [31], [1, 15]),
  monthWeekday: fc.constantFrom(null, { ordinal: -1, weekday: 5 }),
  weekendAdjustment: fc.constantFrom('none', 'previousFriday', 'nextMonday'),
};

const category = createRecordArbitrary({
  id,
  name: text,
  parentId: createNullableArbitrary(id),
  icon: text,
  color: fc.constantFrom(...Object.values(CATEGORY_COLORS)),
  kind,
  sortOrder: fc.nat(),
});

const billFields = createRecordArbitrary({
  type: fc.constant('recurring'),
  totalMinor: fc.constant(null),
  installmentAmountsMinor: fc.constant(null),
  occurrenceCount: createNullableArbitrary(fc.integer({ min: 1, max: 9999 })),
});

const planFields = fc
  .array(fc.nat(1_000_000), { minLength: 2, maxLength: 12 })
  .map((amounts) => ({
    type: 'installment',
    totalMinor: amounts.reduce((total, value) => total + value, 1),
    installmentAmountsMinor: amounts,
    occurrenceCount: amounts.length,
  }));

const schedule = fc
  .tuple(
    fc.oneof(billFields, planFields),
    createRecordArbitrary({
      ...termShape,
      id,
      name: text,
      kind,
      currency,
      categoryId: id,
      endDate: createNullableArbitrary(date),
      reminderEnabled: fc.boolean(),
      reminderDaysBefore: fc.nat(7),
      advanceNoticeDays: fc.constantFrom(null, 14, 30),
      note: text,
      status: fc.constantFrom('active', 'archived'),
      previousTerms: fc.array(
        createRecordArbitrary({ ...termShape, until: date }),
        {
          maxLength: 1,
        },
      ),
      pauses: fc.array(
        createRecordArbitrary({ from: date, until: fc.constant(null) }),
        {
          maxLength: 1,
        },
      ),
      autopayStartDate: createNullableArbitrary(date),
      isAmountEstimated: fc.boolean(),
      annualRateBasisPoints: createNullableArbitrary(fc.nat(10_000)),
      importKey: createNullableArbitrary(text),
      principalMinor: createNullableArbitrary(
        fc.integer({ min: 1, max: 10_000_000 }),
      ),
    }),
  )
  .map(([typeFields, fields]) => ({ ...typeFields, ...fields }));

function buildTransaction(scheduleId) {
  return createRecordArbitrary({
    id,
    scheduleId: createNullableArbitrary(scheduleId),
    occurrenceDate: createNullableArbitrary(date),
    role: fc.constantFrom(null, 'downPayment', 'payoff'),
    name: text,
    kind,
    amountMinor: amount,
    currency,
    categoryId: id,
    date,
    note: text,
    createdVia: fc.constantFrom(
      ...['editor', 'bulk', 'quick', 'markPaid', 'autopay', 'import'],
    ),
    importKey: createNullableArbitrary(text),
  });
}

function buildOverride(scheduleId) {
  return createRecordArbitrary({
    id,
    scheduleId,
    occurrenceDate: date,
    action: fc.constantFrom('skip', 'amountChange', 'move'),
    amountMinor: amount,
    movedToDate: date,
  });
}

function buildDistinctList(arbitrary) {
  return fc.uniqueArray(arbitrary, {
    selector: (draft) => draft.id,
    maxLength: 6,
  });
}

/** Drafts by record type, which vary every field. Some refer to a schedule that does not exist. */
export const draftsByTypeArbitrary = buildDistinctList(schedule).chain(
  (schedules) => {
    const scheduleId = fc.constantFrom(
      'deleted-schedule',
      ...schedules.map((draft) => draft.id),
    );
    return createRecordArbitrary({
      category: buildDistinctList(category),
      schedule: fc.constant(schedules),
      transaction: buildDistinctList(buildTransaction(scheduleId)),
      occurrenceOverride: buildDistinctList(buildOverride(scheduleId)),
    });
  },
);
