import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../components/button';
import { useShowToast } from '../../stores/toast-store';
import { advanceTimers, press } from '../support/interactions';
import { renderComponent } from '../support/render-component';

async function showToast(request) {
  function ToastButton() {
    const show = useShowToast();
    return <Button label="Show" onPress={() => show(request)} />;
  }
  await renderComponent(ToastButton);
  await press('Show');
}

it('dismisses a toast after its timeout', async () => {
  await showToast({ message: 'Saved' });
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  await advanceTimers(4000);
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});

it('runs the action once and removes it', async () => {
  const onPress = jest.fn();
  await showToast({ message: 'Saved', action: { label: 'Undo', onPress } });
  await press('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

it('dismisses a toast when its message is tapped', async () => {
  await showToast({ message: 'Saved' });
  fireEvent.press(screen.getByText('Saved'));
  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
