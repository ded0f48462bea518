import { createCadenceInput } from '../../../lib/forms/cadence-input';
import { createNewPlanSchema } from '../../../lib/forms/new-plan';
import { createPlanTermsInput } from '../../../lib/forms/plan-input';

const CONTEXT = {
  today: '2027-01-10',
  decimalSeparator: '.',
  describeAmountError: (reason) => reason,
};

function parseTerms(fields) {
  const input = createPlanTermsInput({
    amountText: '100',
    currency: 'USD',
    date: '2027-01-20',
    ...fields,
  });
  return createNewPlanSchema(input, CONTEXT).safeParse(input);
}

it.each([
  [{ paymentCount: '1' }, 'paymentCount'],
  [{ paymentCount: '361' }, 'paymentCount'],
  [{ paidCount: '3' }, 'paidCount'],
  [{ amountText: '0.02' }, 'amountText'],
  [{ amountMode: 'payment', amountText: '999999999' }, 'amountText'],
  [{ amountMode: 'price', downPaymentText: '100' }, 'downPaymentText'],
  [{ amountMode: 'price', annualRateText: '100.01' }, 'annualRateText'],
  [{ amountMode: 'price', annualRateText: '6.125' }, 'annualRateText'],
  [
    { paymentCount: '360', cadence: createCadenceInput('year', 99) },
    'paymentCount',
  ],
  [{ date: '9998-12-01' }, 'paymentCount'],
  [
    {
      amountMode: 'payment',
      paidCount: '2',
      cadence: createCadenceInput('year', 99),
    },
    'paidCount',
  ],
])('refuses %j at %s', (fields, field) => {
  expect(parseTerms(fields).error.issues.map(({ path }) => path)).toEqual([
    [field],
  ]);
});

it('splits a currency with no minor unit', () => {
  const { ledger } = parseTerms({ currency: 'JPY', amountText: '10000' }).data;

  expect(ledger.schedule.installmentAmountsMinor).toEqual([3333, 3333, 3334]);
});

it.each([
  ['4.25', 425],
  ['4,5', 450],
  ['6%', 600],
  ['0', 0],
  ['', null],
])('reads the rate "%s" as %s basis points', (annualRateText, expected) => {
  const { ledger } = parseTerms({ amountMode: 'price', annualRateText }).data;

  expect(ledger.schedule.annualRateBasisPoints).toBe(expected);
});

it('ignores the loan fields that a simple plan hides', () => {
  const plan = parseTerms({ downPaymentText: '40', annualRateText: 'x' }).data;

  expect(plan).toMatchObject({
    downPayment: undefined,
    ledger: { schedule: { totalMinor: 10_000 } },
  });
});
