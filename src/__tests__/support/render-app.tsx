import { router } from 'expo-router';
import {
  cleanup,
  getMockContext,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { createSqlFaults, injectSqlFaults } from '../../../dev/sql-faults';
import { openDatabase } from '../../db/open-database';
import { AppProviders } from '../../features/app-shell/app-providers';
import { useDatabase } from '../../stores/database-context';
import { SETTINGS_KEY } from '../../stores/settings-store';
import { createFakeServices } from './fake-services';
import { flushUpdates, runAndFlush } from './interactions';

const openConnections = [];

afterEach(async () => {
  // Unmounting starts the query cache's expiry timers, which must not be real ones.
  cleanup();
  jest.useRealTimers();
  await Promise.all(
    openConnections.splice(0).map((connection) => connection.close()),
  );
});

/** The modules of app/, loaded on first use. The library's `overrides` option cannot load +native-intent.ts. */
function createRouteModules(extraRoutes) {
  const appContext = getMockContext('app');
  const modules = { ...extraRoutes };
  for (const filePath of appContext.keys()) {
    const name = filePath.replace(/^\.\/|\.tsx?$/g, '');
    if (name in modules) continue;
    Object.defineProperty(modules, name, {
      enumerable: true,
      get: () => appContext(filePath),
    });
  }
  return modules;
}

/**
 * Starts the real routes on an in-memory SQLite database with fake services, under Jest's fake timers.
 *
 * @param options.url The launch URL.
 * @param options.today With `time`, the fake clock's wall-clock time.
 * @param options.settings Stored settings; an absent field takes its default.
 * @param options.seed `(database, app)`: runs before launch, to write records and to set up `app.services`.
 * @param options.services Replaces or adds services, such as `entitlements`.
 * @param options.routes Extra routes, as components by path under app/.
 */
export async function renderApp({
  url = '/',
  today = '2027-01-10',
  time = '08:00',
  settings,
  seed,
  services: serviceOverrides,
  routes = {},
} = {}) {
  const connection = openNodeSqlConnection();
  openConnections.push(connection);
  const sqlFaults = createSqlFaults();

  const services = {
    ...createFakeServices(`${today}T${time}`),
    // An in-memory database lasts only as long as its connection, so the app cannot close it.
    openSqlConnection: async () => ({
      ...injectSqlFaults(connection, sqlFaults),
      close: async () => {},
    }),
    ...serviceOverrides,
  };

  function DatabaseProbe() {
    Object.assign(app, { database: useDatabase() });
    return null;
  }

  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        <DatabaseProbe />
        {children}
      </AppProviders>
    );
  }

  async function launchApp(initialUrl) {
    renderRouter(createRouteModules(routes), { initialUrl, wrapper: Wrapper });
    await flushUpdates();
  }

  const app = {
    /** The running app's database. Write to it inside `runAndFlush`. */
    database: null,
    connection,
    services,
    /** Makes statements fail or wait, such as `app.sqlFaults.writeError = DISK_FULL_ERROR`. */
    sqlFaults,

    /** Quits, runs `whileClosed`, and launches at `url` on the same database, storage and fakes. */
    async restart({ url = '/', whileClosed } = {}) {
      screen.unmount();
      await whileClosed?.();
      await launchApp(url);
    },
    /** Opens a link while the app is running. */
    openUrl: (href) => runAndFlush(() => router.navigate(href)),
    /** Presses a button of the open alert or action sheet. */
    answerDialog: (buttonLabel) =>
      runAndFlush(() => services.dialogs.pressButton(buttonLabel)),
    setAppStatus: (status) =>
      runAndFlush(() => services.appState.setStatus(status)),
    /** Sends the app to the background and brings it back at `localTime`, such as `2027-02-01T09:00`. */
    async resumeAt(localTime) {
      await app.setAppStatus('background');
      services.clock.setNow(localTime);
      await app.setAppStatus('active');
    },
  };

  if (settings)
    await services.settingsStorage.setItem(
      SETTINGS_KEY,
      JSON.stringify(settings),
    );
  if (seed) {
    const { database } = await openDatabase({
      connection,
      clock: services.clock,
      createId: services.createId,
    });
    await seed(database, app);
  }
  await launchApp(url);
  return app;
}
