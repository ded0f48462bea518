import {
  buildBill,
  buildSnapshot,
  getDay,
  listRows,
  ONE_OFF,
  TODAY,
} from '../support/widget-snapshots';

describe('items', () => {
  it('are the next three, overdue first', () => {
    const ledgers = [
      buildBill('Rent', '2027-02-01'),
      buildBill('Laptop', '2027-01-13', { amountMinor: 11250 }),
      buildBill('Gym', '2027-01-11', { amountMinor: 3999 }),
      buildBill('Electricity', '2027-01-08', { amountMinor: 9600 }),
    ];

    expect(listRows(ledgers)).toEqual([
      'Electricity | Overdue | $96.00',
      'Gym | Tomorrow | $39.99',
      'Laptop | Wed 13 | $112.50',
    ]);
  });

  it.each([
    ['2027-01-09', 'Overdue', true],
    ['2027-01-10', 'Today', false],
    ['2027-01-11', 'Tomorrow', false],
    ['2027-01-16', 'Sat 16', false],
    ['2027-01-17', 'Jan 17', false],
    ['2028-01-05', 'Jan 2028', false],
  ])('describe a bill due on %s as %s', (dueDate, dueText, isOverdue) => {
    expect(getDay([buildBill('Gym', dueDate, ONE_OFF)]).items).toMatchObject([
      { dueText, isOverdue },
    ]);
  });

  it('exclude income', () => {
    expect(listRows([buildBill('Salary', TODAY, { kind: 'income' })])).toEqual(
      [],
    );
  });

  it("show each amount in its schedule's currency", () => {
    expect(
      listRows([buildBill('Hotel', TODAY, { ...ONE_OFF, currency: 'JPY' })]),
    ).toEqual(['Hotel | Today | ¥1,000']);
  });

  it('mark an estimate', () => {
    const [item] = getDay([
      buildBill('Water', TODAY, { isAmountEstimated: true }),
    ]).items;

    expect(item).toMatchObject({
      amountText: '~$10.00',
      accessibilityLabel: 'Water, Today, about $10.00',
    });
  });

  it('show a changed amount as exact', () => {
    const change = [TODAY, 'amountChange', { amountMinor: 1234 }];
    const bill = buildBill('Water', TODAY, { isAmountEstimated: true }, [
      change,
    ]);

    expect(listRows([bill])[0]).toBe('Water | Today | $12.34');
  });

  it.each([
    [
      'shifted to Friday',
      { weekendAdjustment: 'previousFriday' },
      [],
      'Overdue',
    ],
    ['shifted to Monday', { weekendAdjustment: 'nextMonday' }, [], 'Tomorrow'],
    ['moved', {}, [[TODAY, 'move', { movedToDate: '2027-01-25' }]], 'Jan 25'],
    ['skipped', {}, [[TODAY, 'skip']], 'Feb 10'],
    [
      'paused',
      { pauses: [{ from: TODAY, until: '2027-06-01' }] },
      [],
      'Jun 10',
    ],
  ])(
    'follow an occurrence that is %s',
    (_description, fields, overrides, dueText) => {
      expect(
        getDay([buildBill('Gym', TODAY, fields, overrides)]).items[0].dueText,
      ).toBe(dueText);
    },
  );

  it("collapse a schedule's backlog into one item with its total", () => {
    expect(
      listRows([
        buildBill('Rent', '2026-11-09'),
        buildBill('Gym', '2027-01-11'),
      ]),
    ).toEqual([
      'Rent | 3 overdue | $30.00',
      'Gym | Tomorrow | $10.00',
      'Rent | Feb 9 | $10.00',
    ]);
  });
});

describe('the due count', () => {
  it.each([
    ['2026-06-01', '1 bill due'],
    ['2027-01-17', '1 bill due'],
    ['2027-01-18', 'No bills due'],
  ])('for a bill due on %s is "%s"', (dueDate, dueSummary) => {
    expect(getDay([buildBill('Gym', dueDate, ONE_OFF)]).dueSummary).toBe(
      dueSummary,
    );
  });

  it('counts a bill with several due occurrences once', () => {
    const ledgers = [
      buildBill('Parking', '2027-01-01', { intervalUnit: 'day' }),
      buildBill('Gym', TODAY),
    ];

    expect(getDay(ledgers)).toMatchObject({
      dueCountText: '2',
      dueSummary: '2 bills due',
    });
  });
});

describe('the next due date', () => {
  it.each([
    [['2027-01-08', '2027-01-11'], 'Next: Mon, Jan 11', 'Jan 11'],
    [[TODAY], 'Next: Today', 'Today'],
    [['2027-01-08'], 'Overdue', 'Overdue'],
    [[], 'Nothing planned', 'due'],
  ])(
    'for bills due on %j is "%s"',
    (dueDates, nextDueText, nextDueShortText) => {
      const ledgers = dueDates.map((date) => buildBill(date, date, ONE_OFF));

      expect(getDay(ledgers)).toMatchObject({ nextDueText, nextDueShortText });
    },
  );
});

describe('in Privacy mode', () => {
  it('holds nothing that depends on an amount', () => {
    const buildPrivateSnapshot = (fields) =>
      buildSnapshot([buildBill('Rent', '2026-11-09', fields)], {
        isPrivate: true,
      });

    expect(
      buildPrivateSnapshot({
        amountMinor: 98765,
        currency: 'EUR',
        isAmountEstimated: true,
      }),
    ).toEqual(buildPrivateSnapshot({ amountMinor: 1 }));
  });

  it('keeps the name and the due date', () => {
    const [item] = getDay([buildBill('Rent', TODAY)], TODAY, {
      isPrivate: true,
    }).items;

    expect(item).toEqual({
      name: 'Rent',
      dueText: 'Today',
      amountText: null,
      isOverdue: false,
      accessibilityLabel: 'Rent, Today',
    });
  });
});

describe('a ten-year daily backlog', () => {
  const buildDailyBill = (startDate) =>
    buildBill('Parking', startDate, { intervalUnit: 'day' });

  function countGeneratedDates(ledger) {
    const getDate = jest.spyOn(ledger.series.segments[0].sequence, 'getDate');
    buildSnapshot([ledger]);
    return getDate.mock.calls.length;
  }

  it('is one item', () => {
    expect(listRows([buildDailyBill('2017-01-10')])[0]).toBe(
      'Parking | 3,652 overdue | $36,520.00',
    );
  });

  it('generates as many dates as a backlog of ten days', () => {
    expect(countGeneratedDates(buildDailyBill('2017-01-10'))).toBe(
      countGeneratedDates(buildDailyBill('2026-12-31')),
    );
  });
});
