import { screen } from 'expo-router/testing-library';
import { WIDGET_GUIDE_ROUTE } from '../../../lib/routes';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

it('opens the route that an intent stored before launch', async () => {
  await renderApp({
    seed: (_, { services }) =>
      services.widgetBridge.requestRoute('/quick-entry'),
  });
  expect(screen).toHavePathname('/quick-entry');
});

it('opens one Quick Entry for repeated intents', async () => {
  const { services } = await renderApp({ url: '/timeline' });
  await runAndFlush(() => services.widgetBridge.requestRoute('/quick-entry'));
  await runAndFlush(() => services.widgetBridge.requestRoute('/quick-entry'));
  await press('Close');

  expect(screen).toHavePathname('/timeline');
});

it('opens a route that was stored without an event, on returning to the foreground', async () => {
  const app = await renderApp();
  jest
    .spyOn(app.services.widgetBridge, 'consumePendingRoute')
    .mockReturnValueOnce('/quick-entry');
  await app.resumeAt('2027-01-10T08:05');

  expect(screen).toHavePathname('/quick-entry');
});

it('explains every way to reach the app', async () => {
  await renderApp({ url: WIDGET_GUIDE_ROUTE });

  for (const name of [
    'Home Screen',
    'Lock Screen',
    'Control Center',
    'Action Button',
    'Siri',
  ]) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});
