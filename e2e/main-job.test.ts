import { test } from 'node:test';
import { createDriver } from './support/driver';
import { runInPreview } from './support/open-preview';

test('keeps a bill, a plan and a payment after a restart', () =>
  runInPreview({}, async (page) => {
    const { tap, enterText, reloadAt } = createDriver(page);
    const waitForButton = (name: RegExp): Promise<void> =>
      page.getByRole('button', { name }).first().waitFor();

    await tap('Add bill');
    await enterText('Amount', '1200');
    await enterText('Name', 'Rent');
    await tap('Save');
    await tap('Add entry');
    await enterText('Amount', '100');
    await enterText('Name', 'Headphones');
    await tap('Convert to installment plan');
    await tap('Save plan');
    await waitForButton(/^Still due, \$1,233\.33$/);

    await tap('Timeline');
    await waitForButton(/^Rent,.*\$1,200\.00/);
    await tap(/^Headphones,.*\$33\.33$/);
    await tap('Mark paid');
    await waitForButton(/^Headphones, Paid/);

    await reloadAt('/timeline');
    await waitForButton(/^Headphones, Paid/);
    await tap('Overview');
    await waitForButton(/^Still due, \$1,200\.00$/);
    await waitForButton(/^Headphones,.*\$33\.33 paid, \$66\.67 remaining$/);
  }));
