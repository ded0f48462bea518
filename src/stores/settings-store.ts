import { createContext } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { parseSettings, type Settings } from '../lib/settings';
import type { Services } from '../services/services';
import { useRequiredContext } from './required-context';

export const SETTINGS_KEY = 'settings';

type SettingsState = {
  settings: Settings;
  /** Applies `changes` at once. When saving fails, reverts them, reports the failure and resolves with false. */
  updateSettings(changes: Partial<Settings>): Promise<boolean>;
  /** Returns every setting to its first-run value, with the failure handling of `updateSettings`. */
  resetSettings(): Promise<boolean>;
};

export type SettingsStore = StoreApi<SettingsState>;

type SettingsServices = Pick<Services, 'settingsStorage' | 'locale'>;

function parseStoredJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '{}');
  } catch {
    return {};
  }
}

/** Rejects when the storage cannot be read: defaults would turn off the app lock and overwrite the stored settings. */
export async function loadSettings({
  settingsStorage,
  locale,
}: SettingsServices): Promise<Settings> {
  const text = await settingsStorage.getItem(SETTINGS_KEY);
  return parseSettings(parseStoredJson(text), locale.getLocale().currencyCode);
}

export function createSettingsStore(
  { settingsStorage, locale }: SettingsServices,
  initialSettings: Settings,
  onSaveError: () => void,
): SettingsStore {
  let savedSettings = initialSettings;

  return createStore<SettingsState>((set, get) => ({
    settings: initialSettings,
    async updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      try {
        await settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
        savedSettings = settings;
        return true;
      } catch {
        // A later update includes these changes, so its own result decides whether they stay.
        if (get().settings === settings) set({ settings: savedSettings });
        onSaveError();
        return false;
      }
    },
    resetSettings() {
      const { currencyCode } = locale.getLocale();
      return get().updateSettings(parseSettings({}, currencyCode));
    },
  }));
}

export const SettingsStoreContext = createContext<SettingsStore | null>(null);

/** For code that reads or subscribes to the settings outside rendering. */
export function useSettingsStore(): SettingsStore {
  return useRequiredContext(SettingsStoreContext, 'SettingsStoreContext');
}

/** `selector` must return a field or another stable value, never a new object. */
export function useSettings<Value>(
  selector: (settings: Settings) => Value,
): Value {
  return useStore(useSettingsStore(), (state) => selector(state.settings));
}

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useStore(useSettingsStore(), (state) => state.updateSettings);
}

export function useResetSettings(): SettingsState['resetSettings'] {
  return useStore(useSettingsStore(), (state) => state.resetSettings);
}
