import { screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { getRouteKind } from '../../../features/app-shell/route-kind';
import { darkColors } from '../../../theme';
import { press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function expectSelectedTab(name) {
  expect(screen.getByRole('tab', { name, selected: true })).toBeOnTheScreen();
}

describe('navigation', () => {
  it('opens on Overview', async () => {
    await renderApp();

    expectSelectedTab('Overview');
  });

  it.each([
    ['Timeline', '/timeline'],
    ['Insights', '/insights'],
    ['Search', '/search'],
    ['Settings', '/settings'],
  ])('opens the %s tab', async (name, pathname) => {
    await renderApp();

    await press(name, 'tab');

    expect(screen).toHavePathname(pathname);
  });

  it('keeps the tabs underneath a link that launches the app', async () => {
    await renderApp({
      url: '/edit/example',
      routes: { 'edit/example': () => null },
    });

    const { routes } = screen.getRouterState().routes[0].state;

    expect(routes.map(({ name }) => name)).toEqual(['(tabs)', 'edit/example']);
  });

  it('leads from an unknown link to Overview', async () => {
    await renderApp({ url: '/unknown/link' });

    await press('Go to Overview');

    expectSelectedTab('Overview');
  });

  it.each([
    ['(tabs)', 'tabs'],
    ['edit/entry', 'modal'],
    ['quick-entry', 'modal'],
    ['sheet/occurrence', 'sheet'],
    ['schedule/[id]', 'pushed'],
    ['settings/edit/category', 'pushed'],
  ])('presents the route %s as %s', (routeName, kind) => {
    expect(getRouteKind(routeName)).toBe(kind);
  });
});

describe('startup', () => {
  it('applies the stored theme to native views', async () => {
    const { services } = await renderApp({ settings: { theme: 'dark' } });

    expect(services.appearance).toMatchObject({
      colorScheme: 'dark',
      backgroundColor: darkColors.background,
    });
  });

  it('asks for an update when the database is from a newer version', async () => {
    await renderApp({
      seed: (_, app) => app.connection.execute('PRAGMA user_version = 99'),
    });

    expect(screen.getByText('Update Dueline')).toBeOnTheScreen();
  });

  it('leaves a newer database unchanged on retry', async () => {
    const app = await renderApp({
      seed: (_, { connection }) =>
        connection.execute('PRAGMA user_version = 99'),
    });

    await press('Try again');

    expect(await app.connection.selectAll('PRAGMA user_version')).toEqual([
      { user_version: 99 },
    ]);
  });

  it('shows an error when the database file cannot be opened', async () => {
    await renderApp({
      services: { openSqlConnection: () => Promise.reject(IO_ERROR) },
    });

    expect(screen.getByText('Couldn’t open your bills')).toBeOnTheScreen();
  });

  it('starts when a retry can read the database', async () => {
    const app = await renderApp({
      seed: (_, { sqlFaults }) => (sqlFaults.readError = IO_ERROR),
    });
    app.sqlFaults.readError = null;

    await press('Try again');

    expectSelectedTab('Overview');
  });

  it('uses the stored settings once a retry can read them', async () => {
    const { services } = await renderApp({
      settings: { theme: 'dark' },
      seed: (_, app) => (app.services.settingsStorage.readError = IO_ERROR),
    });
    services.settingsStorage.readError = null;

    await press('Try again');

    expect(services.appearance.colorScheme).toBe('dark');
  });
});

describe('error boundary', () => {
  it('recovers from a screen that threw while rendering', async () => {
    // React logs the error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isBroken = true;
    function BrokenRoute() {
      if (isBroken) throw new Error('Render failed');
      return null;
    }
    const app = await renderApp({ routes: { broken: BrokenRoute } });
    await app.openUrl('/broken');
    isBroken = false;

    await press('Try again');

    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  });
});
