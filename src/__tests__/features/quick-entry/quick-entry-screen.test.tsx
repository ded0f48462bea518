import { fireEvent, screen } from 'expo-router/testing-library';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import { getDefaultCategoryId } from '../../../lib/default-categories';
import { QUICK_ENTRY_ROUTE } from '../../../lib/routes';
import { loadSettings } from '../../../stores/settings-store';
import { enterText, flushUpdates, press } from '../../support/interactions';
import { pressDigits } from '../../support/quick-entry';
import { renderApp } from '../../support/render-app';
import { addBill, readTransactions } from '../../support/test-database';

const PRIVATE = { settings: { quickEntryPrivate: true } };

const renderQuickEntry = (options) =>
  renderApp({ url: '/quick-entry', ...options });
const getAmountField = () => screen.getByLabelText('Amount');

describe('saving', () => {
  it('needs only an amount, and names the entry after its category', async () => {
    const app = await renderQuickEntry();
    await pressDigits('55');
    await press('Save');

    expect(await readTransactions(app.database)).toMatchObject([
      {
        name: 'Food',
        kind: 'expense',
        categoryId: getDefaultCategoryId('food'),
      },
    ]);
    expect(screen.getByText('Food saved · $55.00')).toBeOnTheScreen();
  });

  it('records income for an income category', async () => {
    const app = await renderQuickEntry();
    await pressDigits('5');
    await press('Salary', 'radio');
    await press('Save');

    expect(await readTransactions(app.database)).toMatchObject([
      { kind: 'income' },
    ]);
  });

  it('uses the region’s separator', async () => {
    const app = await renderQuickEntry({
      seed: (_, { services }) => services.locale.setRegion('DE'),
    });
    await pressDigits('7');
    await press('Decimal separator');
    await pressDigits('45');
    expect(getAmountField()).toHaveDisplayValue('7,45');
    await press('Save');

    expect(await readTransactions(app.database)).toMatchObject([
      { amountMinor: 745, currency: 'EUR' },
    ]);
  });

  it('has no separator key for a currency without decimals', async () => {
    await renderQuickEntry({ settings: { currency: 'JPY' } });
    expect(screen.queryByLabelText('Decimal separator')).toBeNull();
  });

  it('asks for a missing amount', async () => {
    await renderQuickEntry();
    await press('Save');

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const app = await renderQuickEntry();
    await pressDigits('5');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await readTransactions(app.database)).toHaveLength(1);
  });

  it('keeps the amount when the write fails', async () => {
    const app = await renderQuickEntry();
    app.sqlFaults.writeError = DISK_FULL_ERROR;
    await pressDigits('5');
    await press('Save');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(getAmountField()).toHaveDisplayValue('5');
  });
});

describe('links', () => {
  it('never saves by itself', async () => {
    const app = await renderApp({ url: '/quick-entry?amount=55&save=true' });
    expect(await readTransactions(app.database)).toEqual([]);
  });

  it('returns to an open draft after one Save, however often the link was opened', async () => {
    const app = await renderApp({ url: '/edit/entry' });
    await enterText('Name', 'Half-typed');
    await app.openUrl('/quick-entry');
    await pressDigits('5');
    await app.openUrl('/quick-entry');
    await press('Save');

    expect(screen).toHavePathname('/edit/entry');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half-typed');
  });
});

describe('privacy', () => {
  it.each([
    ['/quick-entry', true, true],
    ['/quick-entry', false, false],
    [QUICK_ENTRY_ROUTE, true, false],
  ])(
    'opening %s with Privacy mode %s sets isAmountMasked to %s',
    async (url, quickEntryPrivate, expected) => {
      const app = await renderApp({ url, settings: { quickEntryPrivate } });
      expect((await loadSettings(app.services)).isAmountMasked).toBe(expected);
    },
  );

  it('reveals the amount only while the eye is held', async () => {
    await renderQuickEntry(PRIVATE);
    await pressDigits('55');
    fireEvent(screen.getByLabelText('Show amount'), 'pressIn');
    expect(getAmountField()).toHaveDisplayValue('55');

    fireEvent(screen.getByLabelText('Hide amount'), 'pressOut');
    expect(getAmountField()).toHaveDisplayValue('••••');
  });

  it('reveals the amount on an assistive activation, until the app is left', async () => {
    const app = await renderQuickEntry(PRIVATE);
    await pressDigits('55');
    fireEvent(screen.getByLabelText('Show amount'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    expect(getAmountField()).toHaveDisplayValue('55');

    await app.resumeAt('2027-01-10T08:05');
    expect(getAmountField()).toHaveDisplayValue('••••');
  });

  it('masks the amount when the switch is turned on', async () => {
    await renderQuickEntry();
    await pressDigits('55');
    await press('Private', 'switch');

    expect(getAmountField()).toHaveDisplayValue('••••');
  });

  it('has no amount in any text, field or accessibility label', async () => {
    await renderQuickEntry({
      ...PRIVATE,
      seed: (database) => addBill(database, { amountMinor: 98_765 }),
    });
    await pressDigits('876');
    await enterText('Name', 'Rent');

    const amountPattern = /876|987/;
    const options = { includeHiddenElements: true };
    expect([
      ...screen.queryAllByText(amountPattern, options),
      ...screen.queryAllByLabelText(amountPattern, options),
      ...screen.queryAllByDisplayValue(amountPattern, options),
    ]).toEqual([]);
  });

  it('keeps the digits of a name out of the toast', async () => {
    await renderQuickEntry(PRIVATE);
    await pressDigits('5');
    await enterText('Name', 'Bus 42');
    await press('Save');

    expect(screen.getByText(/saved/)).not.toHaveTextContent(/\d/);
  });
});

it.each([
  ['', 120_000],
  ['950', 95_000],
])(
  'marks a matching bill paid instead: typing %j pays %i',
  async (digits, amountMinor) => {
    const app = await renderQuickEntry({
      seed: (database) => addBill(database),
    });
    await pressDigits(digits);
    await enterText('Name', 'rent');
    await press('Mark paid instead, Rent');

    expect(await readTransactions(app.database)).toMatchObject([
      {
        name: 'Rent',
        occurrenceDate: '2027-01-01',
        date: '2027-01-10',
        amountMinor,
      },
    ]);
  },
);
