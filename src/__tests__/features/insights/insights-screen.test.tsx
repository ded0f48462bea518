import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { seedHousehold } from '../../support/insights-data';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addBill, addPlan, addTransaction } from '../../support/test-database';

const JANUARY_BAR =
  'January 2027. Income $3,000.00, all expected. Expenses $1,354.50, $1,280.00 paid';
const HIDDEN = { includeHiddenElements: true };

function openInsights(addMore, options) {
  return renderApp({
    url: '/insights',
    seed: async (database) => {
      await seedHousehold(database);
      await addMore?.(database);
    },
    ...options,
  });
}

/** The selection starts on Jan 15, the first day from today that has an amount. */
function sendDayAction(actionName) {
  return runAndFlush(() =>
    fireEvent(screen.getByLabelText('Day'), 'accessibilityAction', {
      nativeEvent: { actionName },
    }),
  );
}

function addInsurance(database, fields) {
  return addBill(database, {
    name: 'Car insurance',
    amountMinor: 88_000,
    intervalUnit: 'year',
    startDate: '2027-03-18',
    ...fields,
  });
}

describe('the chart', () => {
  it('speaks each bar', async () => {
    await openInsights();
    expect(screen.getByRole('button', { name: JANUARY_BAR })).toBeOnTheScreen();
  });

  it('has a bar per day in a month', async () => {
    await openInsights();
    await press('Month', 'radio');
    await runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('dayTap'), [{ x: 2 }]),
    );
    expect(
      screen.getByRole('button', { name: /^Housing, 100%/ }),
    ).toBeOnTheScreen();
  });

  it.each([
    ['increment', 'Wed, Jan 20. Expenses $74.50, all planned'],
    ['decrement', 'Tue, Jan 5. Expenses $80.00, all paid'],
  ])('skips empty days on a VoiceOver %s', async (actionName, text) => {
    await openInsights();
    await press('Month', 'radio');
    await sendDayAction(actionName);
    expect(screen.getByLabelText('Day')).toHaveAccessibilityValue({ text });
  });

  it('opens a day with only income on its income', async () => {
    await openInsights();
    await press('Month', 'radio');
    await sendDayAction('activate');
    expect(screen.getByRole('radio', { name: 'Income' })).toBeChecked();
  });

  it('selects the day under a drag', async () => {
    await openInsights();
    await press('Month', 'radio');
    await runAndFlush(() =>
      fireGestureHandler(getByGestureTestId('scrub'), [
        { x: 40 },
        { x: 20 },
        { x: 2 },
        { x: 2 },
      ]),
    );
    expect(screen.getByHintText(/selected bar/)).toHaveTextContent(
      'Jan 1$1,200.00',
    );
  });

  it('opens the rows of a headline total', async () => {
    await openInsights();
    await press('Expenses');
    expect(
      screen.getByText('$1,280.00 paid + $14,094.00 planned'),
    ).toBeOnTheScreen();
  });

  it('shows a write at once', async () => {
    const app = await openInsights();
    await runAndFlush(() =>
      addTransaction(app.database, { amountMinor: 2600 }),
    );
    expect(screen.getByText('$15,400.00')).toBeOnTheScreen();
  });

  it('names a bar that is cut short', async () => {
    await openInsights((database) =>
      addInsurance(database, { amountMinor: 4_500_000 }),
    );
    expect(
      screen.getByText(/^The bar for \$46,274\.50 in March 2027 is cut short/),
    ).toBeOnTheScreen();
  });

  it('says where open-ended projection stops', async () => {
    await openInsights();
    for (let year = 2027; year < 2032; year += 1) await press('Next year');
    expect(screen.getByText(/up to Jan 10, 2032/)).toBeOnTheScreen();
  });

  it('says that a period is empty', async () => {
    await openInsights();
    await press('Previous year');
    expect(screen.getByText('Nothing in 2026')).toBeOnTheScreen();
  });

  it('shows no amount in a text, label or axis while amounts are masked', async () => {
    await openInsights(addInsurance, { settings: { isAmountMasked: true } });
    const amountPattern = /\$|\d(k|\.\d\d)/;
    expect(screen.getByText('Car insurance adds ••••')).toBeOnTheScreen();
    expect([
      ...screen.queryAllByText(amountPattern, HIDDEN),
      ...screen.queryAllByLabelText(amountPattern, HIDDEN),
    ]).toHaveLength(0);
  });
});

describe('the currency switch', () => {
  it('is absent with one currency', async () => {
    await openInsights();
    expect(screen.queryByRole('radio', { name: /^USD/ })).toBeNull();
  });

  it('charts the chosen currency alone', async () => {
    await openInsights((database) =>
      addInsurance(database, { currency: 'EUR' }),
    );
    await press(/^EUR/, 'radio');
    expect(
      screen
        .getAllByHintText('Opens the breakdown')
        .map((bar) => bar.props.accessibilityLabel),
    ).toEqual(['March 2027. Expenses €880.00, all planned']);
  });

  it('keeps the choice after a visit to another screen', async () => {
    await openInsights((database) =>
      addInsurance(database, { currency: 'EUR' }),
    );
    await press(/^EUR/, 'radio');
    await press('2027 by category');
    await runAndFlush(() => router.back());
    expect(screen.getByRole('radio', { name: /^EUR/ })).toBeChecked();
  });

  it('starts on a currency that has amounts', async () => {
    await openInsights(undefined, { settings: { currency: 'GBP' } });
    expect(screen.getByRole('button', { name: JANUARY_BAR })).toBeOnTheScreen();
  });
});

describe('Looking ahead', () => {
  it('is absent when there is nothing to say', async () => {
    await openInsights();
    expect(screen.queryByText('Looking ahead')).toBeNull();
  });

  it('opens the busiest month', async () => {
    await openInsights(addInsurance);
    await press('March is your busiest month, Car insurance adds $880.00');
    expect(
      screen.getByRole('button', { name: 'Expenses, $2,154.50' }),
    ).toBeOnTheScreen();
  });

  it('opens a plan that ends', async () => {
    await openInsights((database) => addPlan(database, { id: 'headphones' }));
    await press('Headphones is paid off in March, Frees up $33.33 a month');
    expect(screen).toHavePathname('/schedule/headphones');
  });

  it('keeps a long list behind "Show more"', async () => {
    await openInsights(async (database) => {
      for (let count = 0; count < 6; count += 1) await addPlan(database);
    });
    await press('Show more');
    expect(screen.getAllByText(/is paid off/)).toHaveLength(6);
  });
});

it('returns to today from a year that is too far ahead', async () => {
  await openInsights();
  for (let index = 0; index < 6; index += 1) await press('Next year');
  await press('Back to today');

  expect(screen.getByRole('heading', { name: '2027' })).toBeOnTheScreen();
});

it('says "partly paid" instead of a masked paid amount', async () => {
  await openInsights(undefined, { settings: { isAmountMasked: true } });

  expect(
    screen.getByLabelText(/^January 2027.*partly paid$/),
  ).toBeOnTheScreen();
});
