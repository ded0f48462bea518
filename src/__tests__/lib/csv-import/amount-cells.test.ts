import { listSkipReasons, parseLines } from '../../support/csv-files';

function parseAmounts(amounts, options) {
  return parseLines(
    [
      'Date;Name;Amount',
      ...amounts.map((amount) => `2026-03-19;Gym;${amount}`),
    ],
    options,
  );
}

function listAmounts(result) {
  return result.rows.map((row) => row.amountMinor);
}

it.each([
  ['1234.5', 123450],
  ['1,234.50', 123450],
  ['1.234,50', 123450],
  ['1\u00a0234,5', 123450],
  ["1'234.50", 123450],
  ['1,23,456.00', 12345600],
  ['.5', 50],
  ['12,-', 1200],
  ['47.8000', 4780],
  ['4.78E+01', 4780],
  ['47.800000000000004', 4780],
  ['１２．５', 1250],
  ['Rs.12', 1200],
])('reads %s as %i', (amount, expectedMinor) => {
  expect(listAmounts(parseAmounts([amount]))).toEqual([expectedMinor]);
});

it.each([
  '-12.50',
  '−12.50',
  '12.50-',
  '(12.50)',
  '-$12.50',
  '$-12.50',
  '($12.50)',
  '12.50 DR',
])('reads %s as an expense', (amount) => {
  const { rows } = parseAmounts([amount, '-1', '2']);
  expect(rows[0]).toMatchObject({ kind: 'expense', amountMinor: 1250 });
});

it.each([
  ['€12', 'USD', 'EUR'],
  ['12 EUR', 'USD', 'EUR'],
  ['$12', 'CAD', 'CAD'],
  ['$12', 'EUR', 'USD'],
  ['R$ 12', 'USD', 'BRL'],
  ['12 kr.', 'DKK', 'DKK'],
  ['12 zł', 'USD', 'PLN'],
])(
  'reads the currency of %s, with %s as the default, as %s',
  (amount, currency, expected) => {
    expect(parseAmounts([amount], { currency }).rows[0].currency).toBe(
      expected,
    );
  },
);

it('takes the currency from the column name', () => {
  const result = parseLines([
    'Date,Name,Amount (JPY)',
    '2026-03-19,Gym,1200.0',
  ]);
  expect(result.rows[0]).toMatchObject({ currency: 'JPY', amountMinor: 1200 });
});

it.each([
  ['', 'missingAmount'],
  ['n/a', 'invalidAmount'],
  ['#REF!', 'invalidAmount'],
  ['about 12', 'invalidAmount'],
  ['1.2.3', 'invalidAmount'],
  ['0.00', 'zeroAmount'],
  ['12.3456', 'tooManyDecimals'],
  ['1000000000', 'amountTooLarge'],
  ['12 kr', 'unknownCurrency'],
])('skips "%s" as %s', (amount, reason) => {
  expect(listSkipReasons(parseAmounts(['5', amount]))).toEqual([reason]);
});

describe('a separator before three digits', () => {
  it('follows the other cells of the column, not the region', () => {
    expect(listAmounts(parseAmounts(['1.200', '7,45']))).toEqual([120000, 745]);
  });

  it.each([
    ['1,200', 'USD', '.', 120000],
    ['1.200', 'EUR', ',', 120000],
    ['1.200', 'KWD', '.', 1200],
  ])(
    'reads %s %s in a "%s" region as %i',
    (amount, currency, decimalSeparator, expected) => {
      expect(
        listAmounts(parseAmounts([amount], { currency, decimalSeparator })),
      ).toEqual([expected]);
    },
  );

  it.each([[['1.200']], [['1,200', '7,45', '7.45']]])(
    'asks about %j',
    (amounts) => {
      expect(parseAmounts(amounts).reason).toBe('ambiguousDecimalSeparator');
    },
  );

  it('follows the answer', () => {
    expect(
      listAmounts(parseAmounts(['1.200'], { fileDecimalSeparator: ',' })),
    ).toEqual([120000]);
  });
});
