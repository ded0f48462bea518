import { screen } from '@testing-library/react-native';
import { Button } from '../../components/button';
import { closeScreen } from '../../components/close-screen';
import { FormScreen } from '../../components/form-screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { press } from '../support/interactions';
import { renderApp } from '../support/render-app';

async function openEditor({ isDirty }) {
  function Editor() {
    const { leaveScreen } = useDiscardGuard(isDirty);
    return (
      <FormScreen
        title="Editor"
        footer={<Button label="Save" onPress={leaveScreen} />}
      >
        <Button label="Leave" onPress={closeScreen} />
      </FormScreen>
    );
  }
  const app = await renderApp({ routes: { 'edit/form': Editor } });
  await app.openUrl('/edit/form');
  return app;
}

it('leaves an unchanged form at once', async () => {
  await openEditor({ isDirty: false });
  await press('Leave');
  expect(screen.queryByText('Save')).not.toBeOnTheScreen();
});

it('stays on a changed form after "Keep editing"', async () => {
  const app = await openEditor({ isDirty: true });
  await press('Leave');
  await app.answerDialog('Keep editing');
  expect(screen.getByText('Save')).toBeOnTheScreen();
});

it('leaves a changed form after "Discard"', async () => {
  const app = await openEditor({ isDirty: true });
  await press('Leave');
  await app.answerDialog('Discard');
  expect(screen.queryByText('Save')).not.toBeOnTheScreen();
});

it('leaves a changed form through leaveScreen without a dialog', async () => {
  await openEditor({ isDirty: true });
  await press('Save');
  expect(screen.queryByText('Save')).not.toBeOnTheScreen();
});
