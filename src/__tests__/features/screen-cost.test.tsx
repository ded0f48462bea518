import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from 'expo-router/testing-library';
import { PUBLISH_DELAY_MILLISECONDS } from '../../features/reminders/use-system-publisher';
import { advanceTimers, flushUpdates } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { addBill, addTransaction } from '../support/test-database';

async function seedRecords(database) {
  await addBill(database);
  await addTransaction(database);
}

/** The steps of every query plan that reads transactions, from launch until the reminders are published. */
async function listTransactionPlanSteps(url) {
  let selectAll;
  const app = await renderApp({
    url,
    async seed(database, { connection }) {
      await seedRecords(database);
      selectAll = jest.spyOn(connection, 'selectAll');
    },
  });
  await advanceTimers(PUBLISH_DELAY_MILLISECONDS);

  const steps = [];
  for (const [sql, parameters] of [...selectAll.mock.calls]) {
    const plan = await app.connection.selectAll(
      `EXPLAIN QUERY PLAN ${sql}`,
      parameters,
    );
    steps.push(...plan.map(({ detail }) => detail));
  }
  return steps.filter((step) => /\btransactions\b/.test(step));
}

it.each(['/', '/timeline', '/insights', '/quick-entry'])(
  'launches at %s without scanning the transactions',
  async (url) => {
    const steps = await listTransactionPlanSteps(url);

    expect(new Set(steps.map((step) => step.split(' ')[0]))).toEqual(
      new Set(['SEARCH']),
    );
  },
);

it('mounts no other tab at launch', async () => {
  await renderApp({ seed: seedRecords });

  expect(screen.UNSAFE_getAllByType(FlashList)).toHaveLength(1);
});

it.each([
  ['/edit/entry', 'Name', 'Gym'],
  ['/edit/entry', 'Amount', '12'],
  ['/edit/plan', 'Total amount', '900'],
])(
  'does not render the list behind %s on a keystroke in %s',
  async (url, label, text) => {
    const app = await renderApp({ seed: seedRecords });
    await app.openUrl(url);
    const { props } = screen.UNSAFE_getByType(FlashList);

    fireEvent.changeText(screen.getByLabelText(new RegExp(`^${label}`)), text);
    await flushUpdates();

    expect(screen.UNSAFE_getByType(FlashList).props === props).toBe(true);
  },
);
