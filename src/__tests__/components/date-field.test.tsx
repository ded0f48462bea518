import { screen } from '@testing-library/react-native';
import { DateField } from '../../components/date-field';
import { press } from '../support/interactions';
import { renderComponent } from '../support/render-component';

async function openPicker(props) {
  const onChange = jest.fn();
  await renderComponent(() => (
    <DateField label="Date" value="2027-01-20" onChange={onChange} {...props} />
  ));
  await press(/^Date/);
  return onChange;
}

it('selects a day of the grid', async () => {
  const onChange = await openPicker();
  await press('Sunday, January 31, 2027');
  expect(onChange).toHaveBeenCalledWith('2027-01-31');
});

it('collapses after a selection', async () => {
  await openPicker();
  await press('Tomorrow', 'radio');
  expect(screen.getByLabelText(/^Date/)).toBeCollapsed();
});

it('jumps to a month of another year', async () => {
  const onChange = await openPicker();
  await press('January 2027');
  await press('Next year');
  await press('February 2028');
  await press('Tuesday, February 29, 2028');
  expect(onChange).toHaveBeenCalledWith('2028-02-29');
});

it('disables the days before minDate', async () => {
  await openPicker({ minDate: '2027-01-15' });
  expect(screen.getByLabelText('Thursday, January 14, 2027')).toBeDisabled();
});

it('omits the quick dates before minDate', async () => {
  await openPicker({ minDate: '2027-01-10' });
  expect(screen.queryByLabelText('Yesterday')).not.toBeOnTheScreen();
});
