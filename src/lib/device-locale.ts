import type { CurrencyCode } from './currencies';

/** The device's region settings. They can disagree with its language. */
export type DeviceLocale = {
  /** ISO 3166 alpha-2, such as `US`. */
  regionCode: string;
  currencyCode: CurrencyCode;
  decimalSeparator: string;
  groupingSeparator: string;
  /** 0 is Sunday. */
  firstWeekday: number;
};
