import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { getButton, queryButton } from '../support/row-queries';
import { addPlan } from '../support/test-database';

it('acceptance check 1: a fresh install shows "No bills yet" on Overview', async () => {
  await renderApp();

  expect(screen.getByText('No bills yet')).toBeOnTheScreen();
  expect(getButton('Add bill')).toBeOnTheScreen();
  expect(getButton('Add installment plan')).toBeOnTheScreen();
});

describe('after the first payment of 100.00 over 3 is marked paid', () => {
  async function payFirstInstallment() {
    const app = await renderApp({
      seed: (database) => addPlan(database, { id: 'plan-1' }),
    });
    await press(/^Headphones, Wed, Jan 20/);
    await press('Mark paid');
    return app;
  }

  it('acceptance check 4: Overview shows 33.33 paid and 66.67 remaining', async () => {
    await payFirstInstallment();

    expect(screen.getByText('$33.33 paid')).toBeOnTheScreen();
    expect(screen.getByText('$66.67 remaining')).toBeOnTheScreen();
  });

  it('acceptance check 4: marking the same date again is not offered', async () => {
    const app = await payFirstInstallment();
    expect(queryButton(/^Headphones, Wed, Jan 20/)).toBeNull();

    await app.openUrl(
      '/sheet/occurrence?scheduleId=plan-1&occurrenceDate=2027-01-20',
    );

    expect(screen.getByText('Already paid')).toBeOnTheScreen();
    expect(queryButton('Mark paid')).toBeNull();
  });

  it('keeps the payment after a restart', async () => {
    const app = await payFirstInstallment();

    await app.restart();

    expect(screen.getByText('$66.67 remaining')).toBeOnTheScreen();
  });
});
