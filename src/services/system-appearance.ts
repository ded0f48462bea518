import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { AppearanceService } from './appearance';

export const systemAppearance: AppearanceService = {
  setColorScheme(theme) {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  },
  setBackgroundColor(color) {
    void setBackgroundColorAsync(color);
  },
};
