import { screen } from '@testing-library/react-native';
import { Stepper } from '../../components/stepper';
import { enterText, press } from '../support/interactions';
import { renderComponent } from '../support/render-component';

async function renderStepper(value) {
  const onChangeText = jest.fn();
  await renderComponent(() => (
    <Stepper
      label="Payments"
      min={2}
      max={360}
      value={value}
      onChangeText={onChangeText}
    />
  ));
  return onChangeText;
}

it.each([
  ['3', 'Increase payments', '4'],
  ['3', 'Decrease payments', '2'],
  ['', 'Increase payments', '2'],
  ['999', 'Decrease payments', '360'],
])('from "%s", %s gives %s', async (value, buttonName, expected) => {
  const onChangeText = await renderStepper(value);
  await press(buttonName);
  expect(onChangeText).toHaveBeenCalledWith(expected);
});

it('disables the button at its limit', async () => {
  await renderStepper('2');
  expect(screen.getByLabelText('Decrease payments')).toBeDisabled();
});

it('converts typed digits to ASCII', async () => {
  const onChangeText = await renderStepper('3');
  await enterText('Payments', '١٢');
  expect(onChangeText).toHaveBeenCalledWith('12');
});
