import { type CurrencyCode, getCurrencyExponent } from '../currencies';
import {
  isAmbiguousNumber,
  parseAmount,
  splitDecimalText,
  toAsciiDigits,
} from '../money';
import type { Kind } from '../records';
import { isCurrencyMark } from './currency-marks';
import type { DecimalSeparator, SkipReason } from './types';

export type AmountCell = {
  /** The digits and their separators, without a sign. */
  number: string;
  sign: '+' | '-' | '';
  /** A currency symbol or code, or an empty string. */
  currencyMark: string;
  /** From a `CR` or `DR` suffix. */
  kind: Kind | null;
};

const MAX_CELL_LENGTH = 60;
const PLAIN_AMOUNT = /^(-?)(\d+(?:[.,]\d{1,2})?)$/;
const AFFIXED_AMOUNT =
  /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d\s.,'’٫٬]*\d)?(?:e[-+]?\d{1,2})?)(\D*)$/iu;
// What a program prints for a double: `4.78E+01`, or `47.800000000000004`.
const PRINTED_DOUBLE = /^\d+(?:(?:[.,]\d+)?e[-+]?\d+|[.,]\d{10,})$/i;
const MINUS_SIGN = /[-−–]/;
const KIND_SUFFIX = /(?<!\p{L})(cr|dr)\.?\s*$/iu;

const SKIP_REASONS = {
  empty: 'missingAmount',
  notNumeric: 'invalidAmount',
  tooManyDecimals: 'tooManyDecimals',
  notPositive: 'zeroAmount',
  tooLarge: 'amountTooLarge',
} as const;

/** Returns null when `cell` is not a number with at most a sign and a currency around it. */
export function parseAmountCell(cell: string): AmountCell | null {
  const plainMatch = PLAIN_AMOUNT.exec(cell);
  if (plainMatch) {
    const sign = plainMatch[1] ? '-' : '';
    return { number: plainMatch[2]!, sign, currencyMark: '', kind: null };
  }
  if (cell.length > MAX_CELL_LENGTH) return null;

  // `12,-` is how a whole amount is written in German, not a negative one.
  const text = toAsciiDigits(cell.normalize('NFKC'))
    .replace(/\p{Cf}|^'/gu, '')
    .replace(/(\d)[.,][-–]+/, '$1');
  const [, prefix, digits, suffix = ''] = AFFIXED_AMOUNT.exec(text) ?? [];
  if (digits === undefined) return null;

  const number = PRINTED_DOUBLE.test(digits)
    ? Number(digits.replace(',', '.')).toFixed(6)
    : digits;
  const kindSuffix = KIND_SUFFIX.exec(suffix)?.[1]?.toLowerCase();
  const affixes = prefix + suffix.replace(KIND_SUFFIX, '');
  const currencyMark = affixes.replace(/[-−–+()\s]/g, '');
  if (currencyMark !== '' && !isCurrencyMark(currencyMark)) return null;
  if (!splitDecimalText(number, '.')) return null;

  const isNegative = MINUS_SIGN.test(affixes) || /\(.*\)/.test(affixes);
  const positiveSign = affixes.includes('+') ? '+' : '';
  return {
    number,
    sign: isNegative ? '-' : positiveSign,
    currencyMark,
    kind: kindSuffix ? (kindSuffix === 'cr' ? 'income' : 'expense') : null,
  };
}

export function isZeroAmount(cell: AmountCell): boolean {
  return !/[1-9]/.test(cell.number);
}

/** The decimal separator that `number` proves its file to use, if any. */
export function getProvenSeparator(number: string): DecimalSeparator | null {
  const lastIndex = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
  if (lastIndex === -1 || isAmbiguousNumber(number)) return null;

  const separator = number.charAt(lastIndex);
  const isRepeated = number.indexOf(separator) !== lastIndex;
  return (separator === '.') !== isRepeated ? '.' : ',';
}

/** Whether `decimalSeparator` gives an ambiguous `number` the decimals that `currency` usually has. */
export function isUsualReading(
  number: string,
  decimalSeparator: string,
  currency: CurrencyCode,
): boolean {
  const hasThreeDecimals = number.includes(decimalSeparator);
  return hasThreeDecimals === (getCurrencyExponent(currency) === 3);
}

export function resolveAmount(
  { number }: AmountCell,
  currency: CurrencyCode,
  decimalSeparator: DecimalSeparator,
): { ok: true; amountMinor: number } | { ok: false; reason: SkipReason } {
  const parts = splitDecimalText(number, decimalSeparator);
  if (!parts) return { ok: false, reason: 'invalidAmount' };

  // Programs pad the fraction: `1200.0` is a valid amount of yen.
  const fraction = parts.fraction.replace(/0+$/, '');
  const result = parseAmount(`${parts.whole || '0'}.${fraction}`, {
    currency,
    decimalSeparator: '.',
  });
  return result.ok
    ? result
    : { ok: false, reason: SKIP_REASONS[result.reason] };
}
