import { screen } from 'expo-router/testing-library';
import { press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const WARNING = 'Notifications off — open Settings';

async function switchReminderOn(promptAnswer) {
  const app = await renderApp({ url: '/edit/entry?repeat=monthly' });
  const { notifications } = app.services;
  notifications.promptAnswer = promptAnswer;
  await press('Reminder', 'switch');
  return { app, notifications };
}

it('asks for permission when switched on', async () => {
  const { notifications } = await switchReminderOn('granted');

  expect(notifications.promptCount).toBe(1);
  expect(screen.queryByText(WARNING)).toBeNull();
});

it('opens Settings from the warning', async () => {
  const { notifications } = await switchReminderOn('denied');
  await press(WARNING);

  expect(notifications.openSettingsCount).toBe(1);
});

it('removes the warning on returning with the permission', async () => {
  const { app, notifications } = await switchReminderOn('denied');
  notifications.permission = 'granted';
  await app.resumeAt('2027-01-10T08:01');

  expect(screen.queryByText(WARNING)).toBeNull();
});

it('changes the lead days', async () => {
  await switchReminderOn('granted');
  await press('Remind me, 1 day before');
  await press('On the day', 'radio');

  expect(screen.getByLabelText('Remind me, On the day')).toBeOnTheScreen();
});
