import type { ThemePreference } from '../src/lib/settings';
import type { AppearanceService } from '../src/services/appearance';

export type FakeAppearance = AppearanceService & {
  colorScheme: ThemePreference;
  backgroundColor: string | null;
};

export function createFakeAppearance(): FakeAppearance {
  const appearance: FakeAppearance = {
    colorScheme: 'system',
    backgroundColor: null,
    setColorScheme(theme) {
      appearance.colorScheme = theme;
    },
    setBackgroundColor(color) {
      appearance.backgroundColor = color;
    },
  };
  return appearance;
}
