import { screen } from '@testing-library/react-native';
import {
  createFakeEntitlements,
  PENDING_THRESHOLD_MILLISECONDS,
} from '../../../../dev/entitlements.fake';
import { advanceTimers, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const url = '/settings/support';
const PURCHASE = 'Become a supporter';
const RESTORE = 'Restore purchase';
const SLOW_MILLISECONDS = 5 * PENDING_THRESHOLD_MILLISECONDS;

function renderScreen(options) {
  const entitlements = createFakeEntitlements(options);
  return renderApp({ url, services: { entitlements } });
}

const isSupporter = () => screen.queryByText('You’re a supporter') !== null;

it.each([
  [PURCHASE, {}, 'Purchase complete', true],
  [PURCHASE, { behavior: 'refuse' }, 'Request declined', false],
  [PURCHASE, { behavior: 'fail' }, 'Couldn’t reach the App Store', false],
  [RESTORE, { hasPastPurchase: true }, 'Purchase restored', true],
  [RESTORE, {}, 'Nothing to restore', false],
  [RESTORE, { behavior: 'refuse' }, 'Request declined', false],
  [RESTORE, { behavior: 'fail' }, 'Couldn’t reach the App Store', false],
])('"%s" with %j says "%s"', async (button, options, message, isActive) => {
  await renderScreen(options);
  await press(button);
  expect(screen.getByText(message)).toBeTruthy();
  expect(isSupporter()).toBe(isActive);
});

it('shows an active status at launch', async () => {
  await renderScreen({ status: 'active' });
  expect(isSupporter()).toBe(true);
});

it('keeps the last known status when the next launch cannot check it', async () => {
  const app = await renderScreen({ status: 'active' });
  app.services.entitlements.behavior = 'fail';
  await app.restart({ url });
  expect(isSupporter()).toBe(true);
});

describe('a slow purchase', () => {
  let app;
  beforeEach(async () => {
    app = await renderScreen();
    app.services.entitlements.delayMilliseconds = SLOW_MILLISECONDS;
    await press(PURCHASE);
    await advanceTimers(PENDING_THRESHOLD_MILLISECONDS);
  });

  it('is pending, with the status unchanged', () => {
    expect(screen.getByText('Waiting for the App Store')).toBeTruthy();
    expect(isSupporter()).toBe(false);
  });

  it('completes after the person has left the screen', async () => {
    await press('Back');
    await advanceTimers(SLOW_MILLISECONDS);
    await app.openUrl(url);
    expect(isSupporter()).toBe(true);
  });

  it('shows a later refusal', async () => {
    app.services.entitlements.behavior = 'refuse';
    await advanceTimers(SLOW_MILLISECONDS);
    expect(screen.getByText('Request declined')).toBeTruthy();
  });
});

it.each([
  [true, createFakeEntitlements()],
  [false, undefined],
])('has a row in Settings: %s', async (hasRow, entitlements) => {
  await renderApp({ url: '/settings', services: { entitlements } });
  expect(screen.queryByText('Support Dueline') !== null).toBe(hasRow);
});

it('offers nothing to a link in a build that sells nothing', async () => {
  await renderApp({ url });
  expect(screen.getByText('Nothing to buy')).toBeTruthy();
});
