import { type CurrencyCode, getCurrencyExponent } from '../currencies';
import type { DeviceLocale } from '../device-locale';
import {
  type AmountErrorReason,
  formatPlainDecimal,
  getMaxAmountMinor,
} from '../money';

export type CurrencyAffixes = { prefix: string; suffix: string };

/** Concatenated in this order, the parts are the formatted amount. `decimals` includes its separator. */
export type MoneyParts = CurrencyAffixes & { whole: string; decimals: string };

export type NumberFormatter = {
  /** An integer: "1,200". */
  formatNumber(value: number): string;
  /** "1 payment", "1,200 payments". `plural` defaults to `singular` + "s". */
  formatCount(count: number, singular: string, plural?: string): string;
  /** 0.53 is "53%". A positive ratio that rounds to zero is "<1%". */
  formatPercent(ratio: number): string;
  getCurrencyAffixes(currency: CurrencyCode): CurrencyAffixes;
  splitMoney(amountMinor: number, currency: CurrencyCode): MoneyParts;
  /** "$1,200.00". Never masked: screens use `Amount` or `useFormatAmount`. */
  formatMoney(amountMinor: number, currency: CurrencyCode): string;
  /** Rounded to the major unit: "$1,200". */
  formatWholeMoney(amountMinor: number, currency: CurrencyCode): string;
  /** An axis label with no symbol: "600", "1.5k", "2M". */
  formatCompactAmount(amountMinor: number, currency: CurrencyCode): string;
  /** The initial text of an amount field: "1200.00", or "1200,00" in Germany. */
  formatAmountInput(amountMinor: number, currency: CurrencyCode): string;
  describeAmountError(
    reason: AmountErrorReason,
    currency: CurrencyCode,
  ): string;
};

/** Replaces every masked amount, whatever its length. */
export const AMOUNT_MASK = '••••';

const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  { divisor: 1e12, symbol: 'T' },
  { divisor: 1e9, symbol: 'B' },
  { divisor: 1e6, symbol: 'M' },
  { divisor: 1e3, symbol: 'k' },
];

function joinMoneyParts(parts: MoneyParts): string {
  return parts.prefix + parts.whole + parts.decimals + parts.suffix;
}

/** Intl supplies the symbol's position and the group sizes. The separators are the device's own, which the user can customise. */
export function createNumberFormatter({
  regionCode,
  decimalSeparator,
  groupingSeparator,
}: DeviceLocale): NumberFormatter {
  const languageTag = `en-${regionCode}`;
  const integerFormat = new Intl.NumberFormat(languageTag, {
    maximumFractionDigits: 0,
  });
  const affixesByCurrency = new Map<CurrencyCode, CurrencyAffixes>();

  function formatNumber(value: number): string {
    const digits = integerFormat.format(Math.abs(value));
    const sign = value < 0 ? MINUS_SIGN : '';
    return sign + digits.replace(/\D/g, groupingSeparator);
  }

  function formatCount(
    count: number,
    singular: string,
    plural = `${singular}s`,
  ): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
  }

  function formatPercent(ratio: number): string {
    const percent = Math.round(ratio * 100);
    return percent === 0 && ratio > 0 ? '<1%' : `${formatNumber(percent)}%`;
  }

  function getCurrencyAffixes(currency: CurrencyCode): CurrencyAffixes {
    const cachedAffixes = affixesByCurrency.get(currency);
    if (cachedAffixes) return cachedAffixes;

    // Hermes has no formatToParts, so the affixes are the text around a formatted 1.
    const [prefix = '', suffix = ''] = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .split('1');
    affixesByCurrency.set(currency, { prefix, suffix });
    return { prefix, suffix };
  }

  function splitMoney(amountMinor: number, currency: CurrencyCode): MoneyParts {
    const { prefix, suffix } = getCurrencyAffixes(currency);
    const plainDecimal = formatPlainDecimal(Math.abs(amountMinor), currency);
    const [whole, fraction] = plainDecimal.split('.');
    return {
      prefix: amountMinor < 0 ? MINUS_SIGN + prefix : prefix,
      whole: formatNumber(Number(whole)),
      decimals: fraction ? decimalSeparator + fraction : '',
      suffix,
    };
  }

  function formatMoney(amountMinor: number, currency: CurrencyCode): string {
    return joinMoneyParts(splitMoney(amountMinor, currency));
  }

  function formatWholeMoney(
    amountMinor: number,
    currency: CurrencyCode,
  ): string {
    const minorPerMajor = 10 ** getCurrencyExponent(currency);
    const magnitude = Math.round(Math.abs(amountMinor) / minorPerMajor);
    const roundedMinor = Math.sign(amountMinor) * magnitude * minorPerMajor;
    return joinMoneyParts({
      ...splitMoney(roundedMinor, currency),
      decimals: '',
    });
  }

  function formatCompactAmount(
    amountMinor: number,
    currency: CurrencyCode,
  ): string {
    const amountMajor = amountMinor / 10 ** getCurrencyExponent(currency);
    // Rounding precedes the choice of unit, so that 999,999 is "1M" and not "1000k".
    const rounded = Number(amountMajor.toPrecision(3));
    const { divisor, symbol } = COMPACT_UNITS.find(
      (unit) => Math.abs(rounded) >= unit.divisor,
    ) ?? { divisor: 1, symbol: '' };
    return String(rounded / divisor).replace('.', decimalSeparator) + symbol;
  }

  function formatAmountInput(
    amountMinor: number,
    currency: CurrencyCode,
  ): string {
    return formatPlainDecimal(amountMinor, currency, decimalSeparator);
  }

  function describeAmountError(
    reason: AmountErrorReason,
    currency: CurrencyCode,
  ): string {
    const exponent = getCurrencyExponent(currency);
    switch (reason) {
      case 'empty':
        return 'Enter an amount';
      case 'notNumeric':
        return `Enter a number, such as ${formatAmountInput(1250, currency)}`;
      case 'tooManyDecimals':
        return exponent === 0
          ? `${currency} amounts have no decimals`
          : `Use at most ${exponent} decimals`;
      case 'notPositive':
        return 'Enter an amount greater than zero';
      case 'tooLarge':
        return `Enter at most ${formatMoney(getMaxAmountMinor(currency), currency)}`;
    }
  }

  return {
    formatNumber,
    formatCount,
    formatPercent,
    getCurrencyAffixes,
    splitMoney,
    formatMoney,
    formatWholeMoney,
    formatCompactAmount,
    formatAmountInput,
    describeAmountError,
  };
}
