import { ListRow } from '../../components/list-row';
import { renderComponent } from '../support/render-component';
import { getButton } from '../support/row-queries';

it('speaks its texts in the order in which they are shown', async () => {
  await renderComponent(() => (
    <ListRow label="Rent" subtitle="Monthly" value="USD" onPress={() => {}} />
  ));
  expect(getButton('Rent, Monthly, USD')).toBeOnTheScreen();
});
