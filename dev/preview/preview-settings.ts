import type { Settings } from '../../src/lib/settings';
import type { KeyValueStorage } from '../../src/services/key-value-storage';
import { SETTINGS_KEY } from '../../src/stores/settings-store';
import { createBrowserStorage } from './browser-storage';
import type { PreviewOptions } from './preview-options';

const SETTINGS_PRESETS: Record<
  PreviewOptions['settings'],
  Partial<Settings>
> = {
  stored: {},
  masked: { isAmountMasked: true },
  private: { quickEntryPrivate: true },
  locked: { isAppLockEnabled: true },
};

/** Applies the `settings` option over the stored settings at each page load. */
export function createPreviewSettingsStorage({
  data,
  settings,
}: PreviewOptions): KeyValueStorage {
  const storage = createBrowserStorage(data);
  return {
    ...storage,
    async getItem(key) {
      const text = await storage.getItem(key);
      if (key !== SETTINGS_KEY) return text;
      const storedSettings = JSON.parse(text ?? '{}');
      return JSON.stringify({
        ...storedSettings,
        ...SETTINGS_PRESETS[settings],
      });
    },
  };
}
