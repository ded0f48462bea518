import {
  listSkipReasons,
  parseLines,
  summarizeRows,
  WALLOS_HEADER,
} from '../../support/csv-files';

describe('Actual', () => {
  const result = parseLines([
    'Account,Date,Payee,Notes,Category_Group,Category,Amount,Split_Amount,Cleared',
    'Joint,2026-10-01,Starting Balance,,Income,Starting Balances,500,0,Cleared',
    'Joint,2026-10-02,Grocer,(SPLIT INTO 2) ,,,0,-41.5,Cleared',
    'Joint,2026-10-02,Grocer,(SPLIT 1 OF 2) cheese,Daily,Food,-31.5,0,Cleared',
    'Joint,2026-10-02,Grocer,(SPLIT 2 OF 2) ,Daily,Soap,-10,0,Cleared',
    'Joint,2026-10-03,Savings,,,,-200,0,Cleared',
    'Savings,2026-10-03,Joint,,,,200,0,Cleared',
    'Joint,2026-10-28,Acme,,Income,Wages,1800,0,Not cleared',
  ]);

  it('reads the parts of a split and the income', () => {
    expect(summarizeRows(result)).toEqual([
      '2026-10-02 Grocer expense 3150 USD',
      '2026-10-02 Grocer expense 1000 USD',
      '2026-10-28 Acme income 180000 USD',
    ]);
  });

  it('skips the starting balance, the parent of a split and transfers', () => {
    expect(listSkipReasons(result)).toEqual([
      'balanceRow',
      'splitParent',
      'transfer',
      'transfer',
    ]);
  });

  it('reads the group as the category and drops the split marker', () => {
    expect(result.rows[0]).toMatchObject({
      categoryName: 'Daily',
      subcategoryName: 'Food',
      note: 'cheese',
    });
  });
});

it('reads Dime, whose note is the name', () => {
  const result = parseLines([
    'Date,Note,Amount,Category,Type',
    '2026-10-02 08:00:00 +0200,Tram,3.20,Transport,Expense',
    '2026-10-03 08:00:00 +0200,Savings,50.00,,Transfer In',
    '2026-10-28 08:00:00 +0200,Wages,1800.00,Job,Income',
  ]);
  expect(summarizeRows(result)).toEqual([
    '2026-10-02 Tram expense 320 USD',
    '2026-10-28 Wages income 180000 USD',
  ]);
});

it('reads Cashew, whose income column is a flag', () => {
  const result = parseLines([
    'account,amount,currency,title,note,date,income,type,category name,subcategory name,color',
    'Cash,-3.2,eur,,,2026-10-02 08:00:00.000,false,null,Transit,Tram,',
    'Cash,90.0,eur,,,2026-10-03 08:00:00.000,true,null,Balance Correction,,',
    'Cash,1800.0,eur,Wages,,2026-10-28 08:00:00.000,true,null,Job,,',
  ]);
  expect(summarizeRows(result)).toEqual([
    '2026-10-02 Tram expense 320 EUR',
    '2026-10-28 Wages income 180000 EUR',
  ]);
});

it('skips the planned payments and transfers of Ivy', () => {
  const result = parseLines([
    'Date,Title,Category,Account,Amount,Currency,Type,Transfer Amount,To Account,Description,Due Date,ID',
    '2026-10-02T08:00:00,Loan,Car,Bank,"2,310.00",GBP,EXPENSE,,,,,a',
    ',Loan,Car,Bank,"2,310.00",GBP,EXPENSE,,,,2026-11-02T08:00:00,b',
    '2026-10-03T08:00:00,,,Bank,0,GBP,TRANSFER,50.00,Cash,,,c',
  ]);
  expect([summarizeRows(result), listSkipReasons(result)]).toEqual([
    ['2026-10-02 Loan expense 231000 GBP'],
    ['unpaid', 'transfer'],
  ]);
});

describe('Wallos', () => {
  const result = parseLines([
    WALLOS_HEADER,
    'Cloud,Every 2 Years,2027-05-01,Automatic,Tools,Card,Me,£48.5,Family,,Enabled,Enabled,,Yes',
    'Paper,Weekly,2027-01-12,Manual,News,Card,Me,$4,,,Enabled,Disabled,2027-06-30,Yes',
    'Radio,Monthly,2026-05-01,Manual,News,Card,Me,$4,,,Disabled,Disabled,,No',
    'Locker,,2027-05-01,Manual,Sport,Card,Me,$4,,,Enabled,Disabled,,Yes',
  ]);

  it('reads schedules and no payments', () => {
    expect(result).toMatchObject({
      rows: [],
      schedules: [
        {
          name: 'Cloud',
          amountMinor: 4850,
          currency: 'GBP',
          date: '2027-05-01',
          intervalUnit: 'year',
          intervalCount: 2,
          isAutopay: true,
          reminderEnabled: true,
          note: 'Family',
        },
        {
          name: 'Paper',
          intervalUnit: 'week',
          intervalCount: 1,
          isAutopay: false,
          endDate: '2027-06-30',
        },
      ],
    });
  });

  it('skips inactive subscriptions and those without a cycle', () => {
    expect(listSkipReasons(result)).toEqual(['inactive', 'unknownCycle']);
  });
});

describe('other files', () => {
  const HEADER = 'Date,Name,Amount,Status';
  const RENT = '2026-11-03,Rent,950,';

  it.each([
    ['Total,,950,', 'totalRow'],
    [',Summe,950,', 'totalRow'],
    [',Gym,30,', 'missingDate'],
    ['2026-11-01,Opening balance,80,', 'balanceRow'],
    ['2026-11-04,Gym,30,Pending', 'unpaid'],
    ['2026-11-04,Transfer : Savings,30,', 'transfer'],
    ['2026-11-04,Laptop,1,200.00,', 'extraCells'],
  ])('skips "%s" as %s', (line, reason) => {
    expect(listSkipReasons(parseLines([HEADER, RENT, line]))).toEqual([reason]);
  });

  it.each([
    ['Yes', '', ['unpaid']],
    ['✓', '', ['unpaid']],
    ['Y', 'N', ['unpaid']],
    ['', '', []],
  ])('with "%s" and "%s" under Paid skips %j', (first, second, reasons) => {
    const result = parseLines([
      'Date,Name,Amount,Paid',
      `2026-11-03,Rent,950,${first}`,
      `2026-11-04,Gym,30,${second}`,
    ]);
    expect(listSkipReasons(result)).toEqual(reasons);
  });

  it.each([
    [
      'umlauts written as two letters',
      'Buchungstag;Buchungstext;Beguenstigter/Zahlungspflichtiger;Betrag;Waehrung',
      '23.11.2026;LASTSCHRIFT;Gym;-30,00;EUR',
    ],
    [
      'a value date named Valuta',
      'Buchung;Valuta;Empfänger;Betrag (EUR)',
      '23.11.2026;24.11.2026;Gym;-30,00',
    ],
    [
      'a partner name beside a reference',
      'Booking Date,Partner Name,Payment Reference,Amount (EUR)',
      '2026-11-23,Gym,November,-30',
    ],
    [
      'an account number beside an unknown name column',
      'Date,Account,Who,Amount (EUR)',
      '2026-11-23,01234-5678901,Gym,-30',
    ],
  ])('finds the columns of a file with %s', (_, header, line) => {
    expect(summarizeRows(parseLines([header, line]))).toEqual([
      '2026-11-23 Gym expense 3000 EUR',
    ]);
  });

  it('skips a dated total that is the sum of the rows above', () => {
    const result = parseLines([HEADER, RENT, RENT, '2026-11-30,Total,1900,']);
    expect(listSkipReasons(result)).toEqual(['totalRow']);
  });

  it('reads a dated payment to a company named Total', () => {
    expect(
      parseLines([HEADER, RENT, RENT, '2026-11-04,Total,60,']).rows,
    ).toHaveLength(3);
  });

  it('gives identical rows different keys', () => {
    const { rows } = parseLines([HEADER, RENT, RENT]);
    expect(rows[0].importKey).not.toBe(rows[1].importKey);
  });

  it('gives a row the same key in another file', () => {
    const { rows } = parseLines([
      'Betrag;Name;Datum',
      '1,00;Bus;20.11.2026',
      '950,00;RENT;03.11.2026',
    ]);
    expect(rows[1].importKey).toBe(
      parseLines([HEADER, RENT]).rows[0].importKey,
    );
  });

  it('keeps a long name whole in the note', () => {
    const name = 'Standing order '.repeat(6).trim();
    const [row] = parseLines([HEADER, `2026-11-03,${name},950,`]).rows;
    expect([row.name.length <= 60, row.note]).toEqual([true, name]);
  });

  it('never takes the balance for the amount', () => {
    const { rows } = parseLines([
      'Date,Name,Balance,Movement',
      '2026-11-03,Rent,50,-950',
    ]);
    expect(rows[0].amountMinor).toBe(95000);
  });

  it('leaves several unnamed number columns to the user', () => {
    expect(parseLines(['2026-11-03,Rent,50,950']).reason).toBe(
      'missingAmountColumn',
    );
  });

  it('follows the mapping that the user chose', () => {
    const result = parseLines(['2026-11-03,Rent,50,950'], {
      mapping: { date: 0, name: 1, amount: 3 },
    });
    expect(summarizeRows(result)).toEqual([
      '2026-11-03 Rent expense 95000 USD',
    ]);
  });

  it('gives the reasons when no row is valid', () => {
    expect(parseLines([HEADER, 'soon,Rent,950,'])).toMatchObject({
      reason: 'noValidRows',
      skippedRows: [{ reason: 'invalidDate' }],
    });
  });
});
