import type { DeviceLocale } from '../device-locale';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import {
  createNumberFormatter,
  type NumberFormatter,
} from './number-formatter';

export { AMOUNT_MASK } from './number-formatter';

export type Formatter = NumberFormatter & DateFormatter;

const formatterByLocaleKey = new Map<string, Formatter>();

/** English words with the region's order and separators. Equal locales share one instance. */
export function createFormatter(locale: DeviceLocale): Formatter {
  const localeKey = `${locale.regionCode}|${locale.decimalSeparator}|${locale.groupingSeparator}`;
  const cachedFormatter = formatterByLocaleKey.get(localeKey);
  if (cachedFormatter) return cachedFormatter;

  const numberFormatter = createNumberFormatter(locale);
  const formatter = {
    ...numberFormatter,
    ...createDateFormatter(locale, numberFormatter),
  };
  formatterByLocaleKey.set(localeKey, formatter);
  return formatter;
}
