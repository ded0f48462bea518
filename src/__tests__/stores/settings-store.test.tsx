import { screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../dev/sql-faults';
import {
  SETTINGS_KEY,
  useSettings,
  useUpdateSettings,
} from '../../stores/settings-store';
import { runAndFlush } from '../support/interactions';
import { renderAppHook } from '../support/render-app-hook';

function useSettingsState() {
  return {
    settings: useSettings((settings) => settings),
    updateSettings: useUpdateSettings(),
  };
}

it('keeps a changed setting across a restart', async () => {
  const { app, result } = await renderAppHook(useSettingsState);
  await runAndFlush(() => result.current.updateSettings({ theme: 'dark' }));
  result.current = undefined;

  await app.restart({ url: '/hook' });

  expect(result.current.settings.theme).toBe('dark');
});

it('reverts and reports a setting that could not be saved', async () => {
  const { app, result } = await renderAppHook(useSettingsState);
  app.services.settingsStorage.writeError = IO_ERROR;

  await runAndFlush(() => result.current.updateSettings({ theme: 'dark' }));

  expect(result.current.settings.theme).toBe('system');
  expect(screen.getByText(/Couldn’t save that setting/)).toBeOnTheScreen();
});

it('uses the defaults of the region when the stored text is not JSON', async () => {
  const { result } = await renderAppHook(useSettingsState, {
    seed(_, { services }) {
      services.locale.setRegion('DE');
      services.settingsStorage.items.set(SETTINGS_KEY, '{"curr');
    },
  });

  expect(result.current.settings.currency).toBe('EUR');
});
