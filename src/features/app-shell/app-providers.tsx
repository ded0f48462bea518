import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useAppFonts } from '../../components/use-app-fonts';
import { DatabaseProvider } from '../../queries/database-provider';
import type { Services } from '../../services/services';
import { EntitlementsProvider } from '../../stores/entitlements-provider';
import { StoresProvider } from '../../stores/stores-provider';
import { SyncProvider } from '../../stores/sync-provider';
import {
  nativePresentation,
  type Presentation,
  PresentationContext,
} from './presentation';
import { startApp, type StartupResult } from './start-app';
import { StartupErrorScreen } from './startup-error-screen';
import { SystemChrome } from './system-chrome';

type AppProvidersProps = {
  services: Services;
  presentation?: Presentation;
  children: ReactNode;
};

/** Renders `children` once the fonts, the settings and the database are ready. The splash screen shows until then. */
export function AppProviders({
  services,
  presentation = nativePresentation,
  children,
}: AppProvidersProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const [startup, setStartup] = useState<StartupResult | null>(null);

  useEffect(() => {
    void startApp(services).then(setStartup);
  }, [services]);

  if (!areFontsReady || !startup) return null;

  return (
    // The key recreates the stores after a successful retry, which may have loaded other settings.
    <StoresProvider
      key={String(startup.ok)}
      services={services}
      initialSettings={startup.settings}
    >
      <SystemChrome />
      <GestureHandlerRootView>
        {startup.ok ? (
          <DatabaseProvider database={startup.database}>
            <SyncProvider>
              <PresentationContext value={presentation}>
                <EntitlementsProvider>
                  <KeyboardProvider>{children}</KeyboardProvider>
                </EntitlementsProvider>
              </PresentationContext>
            </SyncProvider>
          </DatabaseProvider>
        ) : (
          <StartupErrorScreen
            reason={startup.reason}
            onRetry={() => startApp(services).then(setStartup)}
          />
        )}
      </GestureHandlerRootView>
    </StoresProvider>
  );
}
