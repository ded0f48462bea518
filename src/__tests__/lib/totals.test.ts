import fc from 'fast-check';
import { sumNumbers } from '../../lib/arrays';
import { sumByCurrency } from '../../lib/totals';

it('puts the preferred currency first and the rest by code, whatever their amounts', () => {
  const amounts = ['JPY', 'USD', 'EUR'].map((currency, index) => ({
    currency,
    amountMinor: 100 - index,
  }));
  expect(sumByCurrency(amounts, 'USD').map(({ currency }) => currency)).toEqual(
    ['USD', 'EUR', 'JPY'],
  );
});

it('never adds across currencies', () => {
  const moneyArbitrary = fc.record({
    currency: fc.constantFrom('USD', 'EUR', 'JPY'),
    amountMinor: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(moneyArbitrary), (amounts) => {
      const expected = [...new Set(amounts.map(({ currency }) => currency))]
        .sort()
        .map((currency) => ({
          currency,
          amountMinor: sumNumbers(
            amounts
              .filter((item) => item.currency === currency)
              .map((item) => item.amountMinor),
          ),
        }));
      expect(sumByCurrency(amounts)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
