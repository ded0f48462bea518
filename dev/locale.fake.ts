import type { DeviceLocale } from '../src/lib/device-locale';
import type { LocaleService } from '../src/services/locale';

const REGION_SETTINGS = {
  US: {
    currencyCode: 'USD',
    decimalSeparator: '.',
    groupingSeparator: ',',
    firstWeekday: 0,
  },
  GB: {
    currencyCode: 'GBP',
    decimalSeparator: '.',
    groupingSeparator: ',',
    firstWeekday: 1,
  },
  DE: {
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '.',
    firstWeekday: 1,
  },
  FR: {
    currencyCode: 'EUR',
    decimalSeparator: ',',
    groupingSeparator: '\u202f',
    firstWeekday: 1,
  },
  JP: {
    currencyCode: 'JPY',
    decimalSeparator: '.',
    groupingSeparator: ',',
    firstWeekday: 0,
  },
  KW: {
    currencyCode: 'KWD',
    decimalSeparator: '.',
    groupingSeparator: ',',
    firstWeekday: 6,
  },
} satisfies Record<string, Omit<DeviceLocale, 'regionCode'>>;

export type FakeRegion = keyof typeof REGION_SETTINGS;

export const FAKE_REGIONS = Object.keys(REGION_SETTINGS) as FakeRegion[];

export type FakeLocale = LocaleService & {
  setRegion(region: FakeRegion): void;
};

export function createFakeLocale(initialRegion: FakeRegion = 'US'): FakeLocale {
  let regionCode = initialRegion;
  return {
    getLocale: () => ({ regionCode, ...REGION_SETTINGS[regionCode] }),
    setRegion(region) {
      regionCode = region;
    },
  };
}
