import { screen } from '@testing-library/react-native';
import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/render-app';

it('acceptance check 3: 100.00 over 3 payments previews 33.33, 33.33 and 33.34', async () => {
  await renderApp();
  await press('Add installment plan');

  await enterText('Total amount', '100.00');
  await enterText('Number of payments', '3');

  const amounts = screen.getAllByText(/^\$33\.\d\d$/);
  expect(amounts.map(({ props }) => props.children)).toEqual([
    '$33.33',
    '$33.33',
    '$33.34',
  ]);
});
