import { fireEvent, screen } from '@testing-library/react-native';
import Check from 'lucide-react-native/icons/check';
import { EntryRow } from '../../components/entry-row';
import { renderComponent } from '../support/render-component';

function renderRow(props, options) {
  return renderComponent(
    () => (
      <EntryRow
        variant="projected"
        title="Gym"
        subtitle="Tomorrow"
        amount={{ amountMinor: 3999, currency: 'USD' }}
        onPress={jest.fn()}
        {...props}
      />
    ),
    options,
  );
}

it.each([
  [false, 'Gym, Tomorrow, $39.99'],
  [true, 'Gym, Tomorrow, ••••'],
])('with isAmountMasked %s is labelled %s', async (isAmountMasked, label) => {
  await renderRow({}, { settings: { isAmountMasked } });
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('exposes a swipe action as an accessibility action', async () => {
  const onPress = jest.fn();
  await renderRow({ actions: [{ label: 'Mark paid', icon: Check, onPress }] });
  fireEvent(screen.getByLabelText(/^Gym/), 'accessibilityAction', {
    nativeEvent: { actionName: 'Mark paid' },
  });
  expect(onPress).toHaveBeenCalledTimes(1);
});
