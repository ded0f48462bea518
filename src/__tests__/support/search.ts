import { SEARCH_DEBOUNCE_MILLISECONDS } from '../../features/search/debounced-search-field';
import { fireEvent, screen } from 'expo-router/testing-library';
import { advanceTimers } from './interactions';
import { addTransaction } from './test-database';

export function typeSearchText(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

/** Types `text` and waits for the debounce. */
export async function searchFor(text) {
  typeSearchText(text);
  await advanceTimers(SEARCH_DEBOUNCE_MILLISECONDS);
}

export async function addWaterBillAndGym(database) {
  await addTransaction(database, {
    name: 'Water bill',
    amountMinor: 4780,
    date: '2026-12-28',
  });
  await addTransaction(database, { name: 'Gym', amountMinor: 11_250 });
}

export const queryResult = (name) => screen.queryByRole('button', { name });
