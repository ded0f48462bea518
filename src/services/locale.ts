import type { DeviceLocale } from '../lib/device-locale';

export type LocaleService = { getLocale(): DeviceLocale };
