import { type CurrencyCode, getCurrencyExponent } from './currencies';

export type AmountErrorReason =
  'empty' | 'notNumeric' | 'tooManyDecimals' | 'notPositive' | 'tooLarge';

export type ParseAmountResult =
  { ok: true; amountMinor: number } | { ok: false; reason: AmountErrorReason };

export type ParseAmountOptions = {
  currency: CurrencyCode;
  /** The region's separator. It decides only whether `1,200` has decimals. */
  decimalSeparator: string;
};

type DecimalParts = { whole: string; fraction: string };

const MAX_AMOUNT_IN_HUNDREDTHS = 99_999_999_999;
// The zero of the Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];
const ARABIC_DECIMAL_SEPARATOR = '٫';
// Groups of three, or the Indian groups of two before the last three, with one separator throughout.
const GROUPED_DIGITS = /^[1-9]\d{0,2}(\D)(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** 999,999,999.99 in the minor unit of `currency`. */
export function getMaxAmountMinor(currency: CurrencyCode): number {
  const minorPerMajor = 10 ** getCurrencyExponent(currency);
  return Math.floor((MAX_AMOUNT_IN_HUNDREDTHS * minorPerMajor) / 100);
}

export function toAsciiDigits(text: string): string {
  return text.replace(/[^\0-\x7f]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find(
      (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
    );
    return zero === undefined ? character : String(codePoint - zero);
  });
}

/** `1.200` and `1,200` are 1200 in one convention and 1.2 in the other. */
export function isAmbiguousNumber(number: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3}$/.test(number);
}

/** The index of the decimal separator in `text`, or -1 when every separator groups digits. */
function findDecimalIndex(text: string, decimalSeparator: string): number {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return text.indexOf(ARABIC_DECIMAL_SEPARATOR);
  }
  const lastIndex = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (lastIndex === -1) return -1;

  const separator = text.charAt(lastIndex);
  if (text.indexOf(separator) !== lastIndex) return -1;

  const groupsDigits =
    isAmbiguousNumber(text) && separator !== decimalSeparator;
  return groupsDigits ? -1 : lastIndex;
}

/** Splits an unsigned number into digit strings. Returns null when `text` is not a number. */
export function splitDecimalText(
  text: string,
  decimalSeparator: string,
): DecimalParts | null {
  const number = toAsciiDigits(text.trim());
  if (!/^[\d\s.,'’٫٬]+$/.test(number) || !/\d/.test(number)) return null;

  const decimalIndex = findDecimalIndex(number, decimalSeparator);
  const whole = decimalIndex === -1 ? number : number.slice(0, decimalIndex);
  const fraction = decimalIndex === -1 ? '' : number.slice(decimalIndex + 1);

  if (/\D/.test(fraction)) return null;
  if (/\D/.test(whole) && !GROUPED_DIGITS.test(whole)) return null;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

/** Parses digit strings, never a float. Currency symbols around the number are ignored. */
export function parseAmount(
  text: string,
  { currency, decimalSeparator }: ParseAmountOptions,
): ParseAmountResult {
  if (text.trim() === '') return { ok: false, reason: 'empty' };

  const signedText = text.replace(/^\s*\p{Sc}|\p{Sc}\s*$/gu, '').trim();
  const unsignedText = signedText.replace(/^[-−]\p{Sc}?/u, '');
  const parts = splitDecimalText(unsignedText, decimalSeparator);
  if (!parts) return { ok: false, reason: 'notNumeric' };

  const exponent = getCurrencyExponent(currency);
  if (parts.fraction.length > exponent) {
    return { ok: false, reason: 'tooManyDecimals' };
  }

  const amountMinor = Number(
    parts.whole + parts.fraction.padEnd(exponent, '0'),
  );
  if (amountMinor === 0 || unsignedText !== signedText) {
    return { ok: false, reason: 'notPositive' };
  }
  if (amountMinor > getMaxAmountMinor(currency)) {
    return { ok: false, reason: 'tooLarge' };
  }
  return { ok: true, amountMinor };
}

/** No symbol and no grouping: 120000 USD is `1200.00`. */
export function formatPlainDecimal(
  amountMinor: number,
  currency: CurrencyCode,
  decimalSeparator = '.',
): string {
  const exponent = getCurrencyExponent(currency);
  const sign = amountMinor < 0 ? '-' : '';
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, '0');
  if (exponent === 0) return sign + digits;
  return `${sign}${digits.slice(0, -exponent)}${decimalSeparator}${digits.slice(-exponent)}`;
}
