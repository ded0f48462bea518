import { screen } from '@testing-library/react-native';
import { advanceTimers, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton } from '../../support/row-queries';
import { addBill } from '../../support/test-database';
import { setPhoneWindow } from '../../support/window-size';

beforeAll(setPhoneWindow);

const JANUARY_31 = {
  overviewTitle: 'January',
  overviewRow: 'Rent, Today, $1,200.00',
  timelineTitle: 'January 2027',
  todayCell: /^Sunday, January 31, 2027, today/,
};
const FEBRUARY_1 = {
  overviewTitle: 'February',
  overviewRow: 'Rent, 1 day overdue, $1,200.00',
  timelineTitle: 'February 2027',
  todayCell: /^Monday, February 1, 2027, today/,
};

// The app sees a change of time zone as a jump of the wall clock, which is what the fake clock holds.
describe.each([
  ['midnight', '2027-01-31T23:59', '2027-02-01T00:00', FEBRUARY_1],
  [
    'a move from Chicago to Auckland',
    '2027-01-31T14:00',
    '2027-02-01T09:00',
    FEBRUARY_1,
  ],
  ['a clock set back', '2027-02-01T09:00', '2027-01-31T09:00', JANUARY_31],
])('after %s', (_, startTime, endTime, expected) => {
  /** Mounts both tabs, and changes the clock while `tabName` is selected. */
  async function changeClockOn(tabName) {
    const [today, time] = startTime.split('T');
    const app = await renderApp({
      today,
      time,
      seed: (database) => addBill(database, { startDate: '2027-01-31' }),
    });
    await press('Timeline', 'tab');
    await press(tabName, 'tab');
    app.services.clock.setNow(endTime);
    await advanceTimers(60_000);
  }

  it.each(['Overview', 'Timeline'])(
    'on %s, Overview shows the new day',
    async (tabName) => {
      await changeClockOn(tabName);

      await press('Overview', 'tab');

      expect(
        screen.getByRole('heading', { name: expected.overviewTitle }),
      ).toBeOnTheScreen();
      expect(getButton(expected.overviewRow)).toBeOnTheScreen();
    },
  );

  it.each(['Overview', 'Timeline'])(
    'on %s, Timeline shows the new day',
    async (tabName) => {
      await changeClockOn(tabName);

      await press('Timeline', 'tab');

      expect(getButton(expected.timelineTitle)).toBeOnTheScreen();
      expect(getButton(expected.todayCell)).toBeOnTheScreen();
      expect(getButton('Rent, Due, $1,200.00')).toBeOnTheScreen();
    },
  );
});

it('keeps a chosen month across midnight', async () => {
  const app = await renderApp({ url: '/timeline', today: '2027-01-31' });
  await press('Previous month');

  await app.resumeAt('2027-02-01T08:00');

  expect(getButton('December 2026')).toBeOnTheScreen();
});
