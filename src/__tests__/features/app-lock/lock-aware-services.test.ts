import { createStore } from 'zustand';
import { createFakeDialogs } from '../../../../dev/dialogs.fake';
import { createLockAwareDialogs } from '../../../features/app-lock/lock-aware-services';

const ACTION_SHEET = { options: [{ label: 'Delete', value: 'delete' }] };

function createSubject(isLocked) {
  const fake = createFakeDialogs();
  const store = createStore(() => ({ isLocked }));
  return { fake, store, dialogs: createLockAwareDialogs(fake, store) };
}

const flushPromises = () => new Promise(setImmediate);

it('shows no dialog while the app is locked', async () => {
  const { fake, dialogs } = createSubject(true);
  void dialogs.showAlert({ title: 'Couldn’t restore' });
  await flushPromises();
  expect(fake.shownDialogs).toEqual([]);
});

it('shows a waiting dialog after the unlock', async () => {
  const { fake, store, dialogs } = createSubject(true);
  fake.queueAnswers('Delete');
  const answer = dialogs.showActionSheet(ACTION_SHEET);
  store.setState({ isLocked: false });
  expect(await answer).toBe('delete');
});

it('cancels an action sheet that is answered while the app is locked', async () => {
  const { fake, store, dialogs } = createSubject(false);
  const answer = dialogs.showActionSheet(ACTION_SHEET);
  await flushPromises();
  store.setState({ isLocked: true });
  fake.pressButton('Delete');
  expect(await answer).toBeNull();
});
