import { screen } from '@testing-library/react-native';
import { CurrencyButton } from '../../components/currency-picker';
import { enterText, press } from '../support/interactions';
import { renderComponent } from '../support/render-component';

async function searchCurrencies(text) {
  const onChange = jest.fn();
  await renderComponent(() => (
    <CurrencyButton value="USD" onChange={onChange} />
  ));
  await press('Currency, USD');
  await enterText('Search currencies', text);
  return onChange;
}

it.each(['krona', 'isk'])('selects a currency found by "%s"', async (text) => {
  const onChange = await searchCurrencies(text);
  await press(/^Icelandic/, 'radio');
  expect(onChange).toHaveBeenCalledWith('ISK');
});

it('reports a search with no result', async () => {
  await searchCurrencies('zzz');
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});
