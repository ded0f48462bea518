import fc from 'fast-check';
import { addDays } from '../../lib/local-date';
import {
  buildBill,
  buildSnapshot,
  getDay,
  listRows,
  TODAY,
} from '../support/widget-snapshots';

describe('while the app is closed', () => {
  it('covers yesterday and the next six weeks', () => {
    const dates = buildSnapshot([]).days.map(({ date }) => date);

    expect(dates).toEqual(
      Array.from({ length: 44 }, (_, index) => addDays('2027-01-09', index)),
    );
  });

  it.each([
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-11', 'Overdue'],
    ['2027-02-11', '2 overdue'],
  ])('a bill due today reads on %s as "%s"', (date, dueText) => {
    expect(getDay([buildBill('Rent', TODAY)], date).items[0].dueText).toBe(
      dueText,
    );
  });

  it.each([
    ['2027-01-11', 'Tomorrow', '1 bill due'],
    ['2027-01-12', 'Feb 12', 'No bills due'],
    ['2027-01-13', 'Feb 12', 'No bills due'],
  ])(
    'an autopay bill due on the 12th reads on %s as "%s"',
    (date, dueText, dueSummary) => {
      const day = getDay(
        [buildBill('Music', '2027-01-12', { autopayStartDate: TODAY })],
        date,
      );

      expect([day.items[0].dueText, day.dueSummary]).toEqual([
        dueText,
        dueSummary,
      ]);
    },
  );

  it('an occurrence from before autopay was switched on stays overdue', () => {
    const bill = buildBill('Music', '2026-12-12', { autopayStartDate: TODAY });

    expect(listRows([bill], '2027-01-13')[0]).toBe('Music | Overdue | $10.00');
  });

  it('each day equals the one that the app would compute on that date', () => {
    const billArbitrary = fc.record({
      startOffset: fc.integer({ min: -90, max: 90 }),
      intervalUnit: fc.constantFrom('day', 'week', 'month', 'year'),
      intervalCount: fc.integer({ min: 1, max: 3 }),
      occurrenceCount: fc.option(fc.integer({ min: 1, max: 6 })),
      weekendAdjustment: fc.constantFrom(
        'none',
        'previousFriday',
        'nextMonday',
      ),
      moveOffset: fc.option(fc.integer({ min: -60, max: 60 }), { freq: 2 }),
    });

    fc.assert(
      fc.property(
        fc.array(billArbitrary, { minLength: 1, maxLength: 5 }),
        fc.integer({ min: -1, max: 42 }),
        (bills, dayOffset) => {
          const ledgers = bills.map(
            ({ startOffset, moveOffset, ...fields }, index) => {
              const startDate = addDays(TODAY, startOffset);
              const overrides =
                moveOffset === null
                  ? []
                  : [
                      [
                        startDate,
                        'move',
                        { movedToDate: addDays(startDate, moveOffset) },
                      ],
                    ];
              return buildBill(`Bill ${index}`, startDate, fields, overrides);
            },
          );
          const date = addDays(TODAY, dayOffset);

          expect(getDay(ledgers, date)).toEqual(
            getDay(ledgers, date, { today: date }),
          );
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });
});
