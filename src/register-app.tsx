import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './features/app-shell/app-providers';
import type { Presentation } from './features/app-shell/presentation';
import type { Services } from './services/services';

const routes = require.context('../app', true, /\.tsx?$/);

/** Starts the app on `services`. `presentation` defaults to the native iOS views. */
export function registerApp(
  services: Services,
  presentation?: Presentation,
): void {
  function App(): ReactElement {
    return (
      <AppProviders services={services} presentation={presentation}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(App);
}
