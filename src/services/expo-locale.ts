import { getCalendars, getLocales } from 'expo-localization';
import { isCurrencyCode } from '../lib/currencies';
import type { LocaleService } from './locale';

export const expoLocale: LocaleService = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    const { currencyCode } = locale;
    const decimalSeparator = locale.decimalSeparator ?? '.';
    return {
      regionCode: locale.regionCode ?? 'US',
      currencyCode:
        currencyCode && isCurrencyCode(currencyCode) ? currencyCode : 'USD',
      decimalSeparator,
      groupingSeparator:
        locale.digitGroupingSeparator ?? (decimalSeparator === ',' ? '.' : ','),
      // expo-localization numbers Sunday as 1.
      firstWeekday: (calendar.firstWeekday ?? 1) - 1,
    };
  },
};
