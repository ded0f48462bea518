import fc from 'fast-check';
import {
  formatPlainDecimal,
  getMaxAmountMinor,
  parseAmount,
} from '../../lib/money';

describe.each(['.', ','])(
  'parseAmount where the decimal separator is "%s"',
  (decimalSeparator) => {
    it.each([
      ['7,45', 'USD', 745],
      ['7.45', 'USD', 745],
      ['1,200.00', 'USD', 120_000],
      ['1.200,00', 'USD', 120_000],
      ['1 200', 'USD', 120_000],
      ['1\u202f200,50 €', 'EUR', 120_050],
      ["1'200.50", 'CHF', 120_050],
      ['12,34,567.80', 'INR', 123_456_780],
      ['١٢٥٫٥٠', 'USD', 12_550],
      ['$55', 'USD', 5500],
      ['.5', 'USD', 50],
      ['5.', 'USD', 500],
      ['1.15', 'USD', 115],
      ['999,999,999.99', 'USD', 99_999_999_999],
      ['10000', 'JPY', 10_000],
      ['0.125', 'KWD', 125],
    ])('reads %s %s as %i', (text, currency, amountMinor) => {
      expect(parseAmount(text, { currency, decimalSeparator })).toEqual({
        ok: true,
        amountMinor,
      });
    });

    it.each([
      [' ', 'USD', 'empty'],
      ['abc', 'USD', 'notNumeric'],
      ['1e3', 'USD', 'notNumeric'],
      ['1.2.3', 'USD', 'notNumeric'],
      ['12 5', 'USD', 'notNumeric'],
      ['1,200.000.000', 'USD', 'notNumeric'],
      ['0.00', 'USD', 'notPositive'],
      ['-5', 'USD', 'notPositive'],
      ['1.2345', 'USD', 'tooManyDecimals'],
      ['0.005', 'USD', 'tooManyDecimals'],
      ['1.5', 'JPY', 'tooManyDecimals'],
      ['1000000000', 'USD', 'tooLarge'],
    ])('refuses "%s" %s as %s', (text, currency, reason) => {
      expect(parseAmount(text, { currency, decimalSeparator })).toEqual({
        ok: false,
        reason,
      });
    });

    it('reads back any plain decimal that it formats', () => {
      const moneyArbitrary = fc
        .constantFrom('USD', 'JPY', 'KWD')
        .chain((currency) =>
          fc.tuple(
            fc.constant(currency),
            fc.integer({ min: 1, max: getMaxAmountMinor(currency) }),
          ),
        );
      fc.assert(
        fc.property(moneyArbitrary, ([currency, amountMinor]) => {
          const text = formatPlainDecimal(
            amountMinor,
            currency,
            decimalSeparator,
          );
          expect(parseAmount(text, { currency, decimalSeparator })).toEqual({
            ok: true,
            amountMinor,
          });
        }),
        { seed: 1 },
      );
    });
  },
);

it.each([
  ['1,200', '.', 'USD', { ok: true, amountMinor: 120_000 }],
  ['1.200', ',', 'USD', { ok: true, amountMinor: 120_000 }],
  ['1.200', '.', 'KWD', { ok: true, amountMinor: 1200 }],
  ['1,200', ',', 'USD', { ok: false, reason: 'tooManyDecimals' }],
])(
  'lets the region decide %s when its separator is "%s" (%s)',
  (text, decimalSeparator, currency, expected) => {
    expect(parseAmount(text, { currency, decimalSeparator })).toEqual(expected);
  },
);
