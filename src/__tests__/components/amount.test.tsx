import { screen } from '@testing-library/react-native';
import { Amount, CurrencyTotals } from '../../components/amount';
import { renderComponent } from '../support/render-component';

const AMOUNTS = [
  [{}, '$1,200.50'],
  [{ kind: 'income' }, '+$1,200.50'],
  [{ isEstimate: true }, '~$1,200.50'],
  [{ precision: 'whole' }, '$1,201'],
  [{ variant: 'hero' }, '$1,200.50'],
];

function renderAmount(props, options) {
  return renderComponent(
    () => <Amount amountMinor={120050} currency="USD" {...props} />,
    options,
  );
}

it.each(AMOUNTS)('renders %j as %s', async (props, expected) => {
  await renderAmount(props);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each(AMOUNTS)('masks %j with exactly four bullets', async (props) => {
  await renderAmount(props, { settings: { isAmountMasked: true } });
  expect(screen.getByText('••••')).toBeOnTheScreen();
});

it('renders one line per currency', async () => {
  const totals = [
    { currency: 'USD', amountMinor: 500 },
    { currency: 'JPY', amountMinor: 500 },
  ];
  await renderComponent(() => <CurrencyTotals totals={totals} />);
  expect(screen.getByText('$5.00')).toBeOnTheScreen();
  expect(screen.getByText('¥500')).toBeOnTheScreen();
});

it('renders zero in fallbackCurrency when there are no totals', async () => {
  await renderComponent(() => (
    <CurrencyTotals totals={[]} fallbackCurrency="USD" />
  ));
  expect(screen.getByText('$0.00')).toBeOnTheScreen();
});
