import {
  cadenceSchema,
  createCadenceInput,
  setIntervalUnit,
  setMonthPattern,
} from '../../../lib/forms/cadence-input';

const monthly = createCadenceInput('month');

describe('cadenceSchema', () => {
  it('sorts the days of the month', () => {
    const { monthDays } = cadenceSchema.parse({
      ...monthly,
      monthDays: [20, 5],
    });

    expect(monthDays).toEqual([5, 20]);
  });

  it.each([[[15, 15]], [[28, 31]]])('refuses the days %j', (monthDays) => {
    const { error } = cadenceSchema.safeParse({ ...monthly, monthDays });

    expect(error.issues).toMatchObject([{ path: ['monthDays'] }]);
  });
});

describe('setMonthPattern', () => {
  it.each([
    ['2027-01-01', [1, 15]],
    ['2027-01-15', [15, 31]],
    ['2027-01-20', [6, 20]],
    ['2027-01-31', [15, 31]],
  ])('starts twice a month from %s on the days %j', (startDate, expected) => {
    const { monthDays } = setMonthPattern(monthly, 'twiceMonthly', startDate);

    expect(monthDays).toEqual(expected);
  });

  it.each([
    ['2027-01-12', { ordinal: 2, weekday: 2 }],
    ['2027-01-29', { ordinal: -1, weekday: 5 }],
  ])('takes the weekday from %s', (startDate, expected) => {
    const { monthWeekday } = setMonthPattern(monthly, 'weekday', startDate);

    expect(monthWeekday).toEqual(expected);
  });
});

it('clears the days of the month when the unit changes', () => {
  const input = setIntervalUnit({ ...monthly, monthDays: [1, 15] }, 'year');

  expect(input.monthDays).toBeNull();
});
