import { listSkipReasons, parseLines } from '../../support/csv-files';

function parseColumns(columnNames, cells, options) {
  return parseLines(
    [
      `Date,Name,${columnNames}`,
      ...cells.map((cell) => `2026-03-19,Gym,${cell}`),
    ],
    options,
  );
}

function listKinds(result) {
  return result.rows.map((row) => row.kind);
}

it.each([
  ['signs', 'Amount', ['-30', '900']],
  ['a plus sign', 'Amount', ['30', '+900']],
  ['a CR suffix', 'Amount', ['30', '900 CR']],
  ['debit and credit columns', 'Debit,Credit', ['30,', ',900']],
  ['zeros in the unused column', 'Money out,Money in', ['30,0.00', '-,900']],
  ['negative debits', 'Soll,Haben', ['-30,', ',900']],
  ['expense and income columns', 'Expense,Income', ['30,', ',900']],
  ['a kind column', 'Amount,Type', ['30,Expense', '900,INCOME']],
  [
    'a kind column against the signs',
    'Amount,Type',
    ['30,Debit', '-900,Credit'],
  ],
  ['an abbreviated kind', 'Amount,Type', ['30,Exp.', '900,Income']],
  ['signs beside payment methods', 'Amount,Type', ['-30,CARD', '900,TRANSFER']],
  [
    'signs beside bank transfers',
    'Amount,Type',
    ['-30,Transfer', '900,Credit'],
  ],
])('tells expense from income by %s', (_, columnNames, cells) => {
  expect(listKinds(parseColumns(columnNames, cells))).toEqual([
    'expense',
    'income',
  ]);
});

it('reads unsigned rows as expenses', () => {
  expect(listKinds(parseColumns('Amount', ['30', '900']))).toEqual([
    'expense',
    'expense',
  ]);
});

const CARD_STATEMENT = ['30', '12', '8', '41', '-91'];

it('asks about the sign when nearly every amount is positive', () => {
  expect(parseColumns('Amount', CARD_STATEMENT).reason).toBe('ambiguousSign');
});

it('reads positive amounts as expenses when the user says so', () => {
  const result = parseColumns('Amount', CARD_STATEMENT, {
    expenseSign: 'positive',
  });
  expect(listKinds(result)).toEqual([
    'expense',
    'expense',
    'expense',
    'expense',
    'income',
  ]);
});

describe('a card statement with a repayment', () => {
  const STATEMENTS = [
    [
      'positive charges',
      [
        'Date,Description,Amount',
        '11/23/2026,Gym,30.00',
        '11/25/2026,AUTOPAY PAYMENT - THANK YOU,-300.00',
      ],
    ],
    [
      'negative charges',
      [
        'Date,Description,Amount',
        '11/23/2026,Gym,-30.00',
        '11/25/2026,Payment Thank You-Mobile,300.00',
      ],
    ],
    [
      'debit and credit columns',
      [
        'Date,Description,Debit,Credit',
        '11/23/2026,Gym,30.00,',
        '11/25/2026,"ONLINE PAYMENT, THANK YOU",,-300.00',
      ],
    ],
    [
      "Apple Card's columns",
      [
        'Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD)',
        '11/23/2026,11/24/2026,GYM 12 MAIN ST,Gym,Other,Purchase,30.00',
        '11/25/2026,11/25/2026,ACH DEPOSIT INTERNET TRANSFER,Ach Deposit Internet Transfer From Account,Payment,Payment,-300.00',
      ],
    ],
  ];

  it.each(STATEMENTS)('and %s reads the charge as an expense', (_, lines) => {
    expect(listKinds(parseLines(lines))).toEqual(['expense']);
  });

  it.each(STATEMENTS)('and %s skips the repayment', (_, lines) => {
    expect(listSkipReasons(parseLines(lines))).toEqual(['transfer']);
  });
});

it('keeps the signs of a bank statement whose payee says thank you', () => {
  const result = parseLines([
    'Date,Description,Amount',
    '11/23/2026,Phone payment thank you,-45.00',
    '11/24/2026,Gym,-30.00',
    '11/25/2026,Wages,900.00',
  ]);
  expect(listKinds(result)).toEqual(['expense', 'expense', 'income']);
});

it.each([
  ['Debit,Credit', ['30,', '5,5'], 'debitAndCredit'],
  [
    'Amount,Type',
    ['30,Expense', '12,Expense', '-5,Expense'],
    'conflictingSign',
  ],
  ['Amount,Type', ['30,Expense', '5,Loan'], 'unknownKind'],
  ['Amount,Type', ['30,Expense', '5,Transfer'], 'transfer'],
])('under %s, skips the last of %j as %s', (columnNames, cells, reason) => {
  expect(listSkipReasons(parseColumns(columnNames, cells))).toEqual([reason]);
});
