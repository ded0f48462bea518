import { useColorScheme } from 'react-native';
import { useSettings } from '../stores/settings-store';
import { type Theme, themes } from '../theme';

/** The theme that the setting selects. `system` follows the device. */
export function useTheme(): Theme {
  const preference = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[preference === 'system' ? systemScheme : preference];
}
