import { screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { advanceTimers, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  getButton,
  listButtonLabels,
  queryButton,
} from '../../support/row-queries';
import { addBill, addTransaction } from '../../support/test-database';
import { setPhoneWindow } from '../../support/window-size';

beforeAll(setPhoneWindow);

async function seedMonth(database) {
  await addBill(database, { startDate: '2027-01-20' });
  await addBill(database, {
    name: 'Water',
    amountMinor: 4780,
    startDate: '2027-01-08',
  });
  await addTransaction(database, { date: '2027-01-08' });
}

const renderTimeline = (seed = seedMonth, options = {}) =>
  renderApp({ url: '/timeline', seed, ...options });

describe('month', () => {
  it('lists paid, overdue and planned rows', async () => {
    await renderTimeline();

    expect(listButtonLabels(/\$/).sort()).toEqual([
      'Groceries, Paid · Uncategorized, $84.20',
      'Rent, Due, $1,200.00',
      'Water, 2 days overdue, $47.80',
    ]);
  });

  it('totals the expenses of a day in its header', async () => {
    await renderTimeline();

    expect(screen.getByText('$132.00')).toBeOnTheScreen();
  });

  it('marks the total of a day that includes an estimate', async () => {
    await renderTimeline(async (database) => {
      await addBill(database, {
        startDate: '2027-01-08',
        isAmountEstimated: true,
      });
      await addTransaction(database, { date: '2027-01-08' });
    });

    expect(screen.getByText('~$1,284.20')).toBeOnTheScreen();
  });

  it('returns to today when its tab is pressed again', async () => {
    await renderTimeline();
    await press('Next month');

    await press('Timeline', 'tab');
    await advanceTimers(100);

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  it.each([
    [/^Groceries/, /^\/transaction\//],
    [/^Rent/, /^\/sheet\/occurrence$/],
  ])('opens the row %s at %s', async (name, pathname) => {
    await renderTimeline();

    await press(name);

    expect(screen.getPathname()).toMatch(pathname);
  });

  it.each([
    ['Next month', 'February 2027'],
    ['Previous month', 'December 2026'],
  ])('moves to the %s', async (name, title) => {
    await renderTimeline();

    await press(name);

    expect(getButton(title)).toBeOnTheScreen();
  });

  it('returns to the current month from "Today"', async () => {
    await renderTimeline();
    await press('Next month');

    await press('Today');

    expect(getButton('January 2027')).toBeOnTheScreen();
  });

  it('explains an empty month', async () => {
    await renderTimeline();

    await press('Previous month');

    expect(screen.getByText('Nothing in December 2026')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  it('says what the dots of a day show', async () => {
    await renderTimeline();

    expect(
      getButton('Friday, January 8, 2027, 1 overdue, 1 paid'),
    ).toBeOnTheScreen();
  });

  it('collapses from its title', async () => {
    await renderTimeline();

    await press('January 2027');

    expect(queryButton(/^Friday, January 8/)).toBeNull();
  });

  it('scrolls to the header of a day', async () => {
    await renderTimeline((database) =>
      addBill(database, { startDate: '2027-01-01', intervalUnit: 'day' }),
    );
    await advanceTimers(500);

    await press(/^Sunday, January 3,/);

    // Two days of a header and a row precede it, each measured at 60 points.
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
      expect.objectContaining({ y: 4 * 60 }),
    );
  });

  it('offers to add an entry on a day with no rows', async () => {
    await renderTimeline();
    await press(/^Tuesday, January 12/);

    await press('Add on Tuesday, January 12, 2027');

    expect(screen).toHavePathnameWithParams('/edit/entry?date=2027-01-12');
  });
});

describe('year', () => {
  it('heads each month with its totals', async () => {
    await renderTimeline();

    await press('Year', 'radio');

    expect(getButton('January')).toHaveTextContent(
      /Paid\$84\.20Still due\$1,247\.80/,
    );
  });

  it('opens a month from its header', async () => {
    await renderTimeline();
    await press('Year', 'radio');

    await press(/^March/);

    expect(getButton('March 2027')).toBeOnTheScreen();
  });

  it('opens at today and mounts only the rows near it', async () => {
    await renderTimeline(
      (database) =>
        addBill(database, { startDate: '2027-01-01', intervalUnit: 'day' }),
      { today: '2027-07-10' },
    );

    await press('Year', 'radio');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
    expect(listButtonLabels(/^Rent/).length).toBeLessThan(60);
  });

  it.each([
    ['the year in which it ends', 5],
    ['a later year', 6],
  ])('explains the projection limit in %s', async (_, yearCount) => {
    await renderTimeline();
    await press('Year', 'radio');

    for (let index = 0; index < yearCount; index += 1) await press('Next year');

    expect(
      screen.getByText(/shown five years ahead, up to Jan 10, 2032/),
    ).toBeOnTheScreen();
  });
});
