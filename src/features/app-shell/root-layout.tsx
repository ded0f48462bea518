import { DefaultTheme, type Theme, ThemeProvider } from 'expo-router';
import { type ReactElement, useContext, useMemo } from 'react';
import { ToastHost } from '../../components/toast-host';
import { useTheme } from '../../components/use-theme';
import { useCategoryIndex } from '../../queries/category-index';
import { AppLockGate } from '../app-lock/app-lock-gate';
import { PresentationContext } from './presentation';
import { RootStack } from './root-stack';
import { RootSubscribers } from './root-subscribers';
import { useHideSplashScreen } from './use-hide-splash-screen';

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [scheme, colors],
  );
}

/** Keeps the categories cached. Placed before the navigator, it reads them first, so no row renders with the defaults. */
function CategoryPreloader(): null {
  useCategoryIndex();
  return null;
}

export function RootLayout(): ReactElement {
  const { WindowContainer } = useContext(PresentationContext);
  const navigationTheme = useNavigationTheme();
  useHideSplashScreen();

  return (
    <ThemeProvider value={navigationTheme}>
      <WindowContainer>
        <AppLockGate toastHost={<ToastHost />}>
          <CategoryPreloader />
          <RootStack />
          <RootSubscribers />
        </AppLockGate>
      </WindowContainer>
    </ThemeProvider>
  );
}
