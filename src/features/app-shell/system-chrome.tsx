import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTheme } from '../../components/use-theme';
import { useServices } from '../../stores/services-context';
import { useSettings } from '../../stores/settings-store';

/** Applies the theme to what the system draws: the status bar, the window and native controls. */
export function SystemChrome(): ReactElement {
  const { appearance } = useServices();
  const preference = useSettings((settings) => settings.theme);
  const { scheme, colors } = useTheme();

  useLayoutEffect(() => {
    appearance.setColorScheme(preference);
  }, [appearance, preference]);

  useLayoutEffect(() => {
    appearance.setBackgroundColor(colors.background);
  }, [appearance, colors.background]);

  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
