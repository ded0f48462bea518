import type { ThemePreference } from '../lib/settings';

export type AppearanceService = {
  /** Sets the colour scheme of native views, such as alerts and the keyboard. */
  setColorScheme(theme: ThemePreference): void;
  /** Sets the colour of the window, which shows behind modals and during rotation. */
  setBackgroundColor(color: string): void;
};
