import { type CurrencyCode, isCurrencyCode } from '../currencies';

// The first code is the symbol's meaning outside the countries that share it. `?` means that it has none.
const CODES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP UYU DOP JMD TTD BBD BSD BZD BMD FJD NAD XCD',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '£': 'GBP EGP GIP FKP SHP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    RS: 'INR PKR LKR NPR MUR',
    '₩': 'KRW',
    원: 'KRW',
    '₽': 'RUB',
    РУБ: 'RUB BYN',
    '₴': 'UAH',
    '₺': 'TRY',
    TL: 'TRY',
    '₪': 'ILS',
    '₫': 'VND',
    '₱': 'PHP',
    '฿': 'THB',
    '₦': 'NGN',
    US$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    NZ$: 'NZD',
    HK$: 'HKD',
    S$: 'SGD',
    NT$: 'TWD',
    MX$: 'MXN',
    MEX$: 'MXN',
    R$: 'BRL',
    R: 'ZAR',
    RM: 'MYR',
    RP: 'IDR',
    FR: 'CHF',
    FT: 'HUF',
    ZŁ: 'PLN',
    KČ: 'CZK',
    LEI: 'RON MDL',
    ЛВ: 'BGN',
    KR: '? SEK NOK DKK ISK',
  }).map(([symbol, codes]) => [symbol, codes.split(' ')]),
);

function normalizeMark(mark: string): string {
  return mark.normalize('NFKC').toUpperCase().replace(/[.\s]/g, '');
}

export function isCurrencyMark(mark: string): boolean {
  const symbol = normalizeMark(mark);
  return isCurrencyCode(symbol) || CODES_BY_SYMBOL.has(symbol);
}

/** Reads an ISO code or a symbol. A shared symbol, such as `$`, means `defaultCurrency` where it can. */
export function resolveCurrencyMark(
  mark: string,
  defaultCurrency: CurrencyCode,
): CurrencyCode | null {
  if (isCurrencyCode(mark)) return mark;

  const symbol = normalizeMark(mark);
  const codes = CODES_BY_SYMBOL.get(symbol) ?? [symbol];
  const code = codes.includes(defaultCurrency) ? defaultCurrency : codes[0]!;
  return isCurrencyCode(code) ? code : null;
}

/** The unit at the end of a column name, as in `Amount (EUR)` or `Betrag €`. */
export function findColumnCurrencyMark(columnName: string): string {
  const mark = /[\s([]([^\s([\])]+)[)\]]?$/.exec(columnName)?.[1] ?? '';
  return isCurrencyMark(mark) ? mark : '';
}
