import { EntryRow } from '../../../components/entry-row';
import { enterText } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addBill } from '../../support/test-database';

// Every list of bills or payments is made of `EntryRow`s, so their renders measure the lists'.
jest.mock('../../../components/entry-row', () => {
  const actual = jest.requireActual('../../../components/entry-row');
  return { ...actual, EntryRow: jest.fn(actual.EntryRow) };
});

it.each([
  ['Amount', '/edit/entry'],
  ['Name', '/edit/entry'],
  ['Name', '/edit/plan?amountText=900'],
  ['Note', '/edit/plan?amountText=900'],
])('re-renders no list while %s is typed in %s', async (label, url) => {
  const app = await renderApp({ seed: addBill });
  await app.openUrl(url);
  // The first character makes the form dirty, which changes the navigator's options.
  await enterText(label, '1');
  expect(EntryRow).toHaveBeenCalled();
  EntryRow.mockClear();

  await enterText(label, '12');

  expect(EntryRow).not.toHaveBeenCalled();
});
