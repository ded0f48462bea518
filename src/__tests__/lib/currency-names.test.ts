import { CURRENCY_CODES } from '../../lib/currencies';
import { getCurrencyName } from '../../lib/currency-names';

describe('getCurrencyName', () => {
  it('names every supported currency', () => {
    expect(
      CURRENCY_CODES.filter((code) => getCurrencyName(code) === code),
    ).toEqual([]);
  });

  it('returns an unknown code unchanged', () => {
    expect(getCurrencyName('ZZZ')).toBe('ZZZ');
  });
});
