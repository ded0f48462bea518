import { test } from 'node:test';
import { createDriver, type Driver } from './support/driver';
import { runInPreview } from './support/open-preview';

// A household enters its bills on 2027-01-10 and returns once a month. Every expected figure is worked out by hand.

/** Selects `dayName`, such as "February 1, 2027", after turning `monthOffset` months. */
async function selectDate(
  { tap }: Driver,
  label: string,
  dayName: string,
  monthOffset = 0,
): Promise<void> {
  await tap(label);
  for (let count = 0; count < Math.abs(monthOffset); count += 1) {
    await tap(monthOffset > 0 ? 'Next month' : 'Previous month');
  }
  await tap(new RegExp(`day, ${dayName}`));
}

async function startBill(
  { tap, enterText }: Driver,
  amountText: string,
): Promise<void> {
  await tap('Add');
  await tap('Add bill');
  await enterText('Amount', amountText);
}

async function startPlan(
  { tap, enterText }: Driver,
  name: string,
): Promise<void> {
  await tap('Add');
  await tap('Add installment plan');
  await enterText('Name', name);
}

function waitForButton({ page }: Driver, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).waitFor();
}

async function addBillsAndIncome(driver: Driver): Promise<void> {
  const { tap, enterText } = driver;
  await startBill(driver, '1200');
  await tap('Rent');
  await selectDate(driver, 'First due', 'February 1, 2027', 1);
  await tap('Save');

  await startBill(driver, '2000');
  await tap('Income');
  await tap('Paycheck');
  await selectDate(driver, 'First due', 'January 15, 2027');
  await tap('Automatic');
  await tap('Save');

  await startBill(driver, '640');
  await tap('Insurance');
  await tap('Yearly');
  await selectDate(driver, 'First due', 'March 3, 2027', 2);
  await tap('Save');

  await startBill(driver, '29.90');
  await tap('Phone');
  await tap('Currency');
  await enterText('Search currencies', 'EUR');
  await tap('Euro');
  await selectDate(driver, 'First due', 'January 20, 2027');
  await tap('Save');
}

/** The last three payments average 100.00. */
async function addVaryingBill(driver: Driver): Promise<void> {
  const { tap, enterText } = driver;
  await startBill(driver, '90');
  await tap('Electricity');
  await selectDate(driver, 'First due', 'November 8, 2026', -2);
  await tap('Amount varies');
  await tap('Save');
  await enterText('Amount for Dec 8, 2026', '100');
  await enterText('Amount for Jan 8, 2027', '110');
  await tap('Add 3 payments');
}

async function addAutopayBills(driver: Driver): Promise<void> {
  for (const [name, amountText, dayName] of [
    ['Gym', '40', 'January 12, 2027'],
    ['Music', '9.99', 'January 18, 2027'],
    ['Streaming', '15.99', 'January 24, 2027'],
  ] as const) {
    await startBill(driver, amountText);
    await driver.enterText('Name', name);
    await selectDate(driver, 'First due', dayName);
    await driver.tap('Autopay');
    await driver.tap('Save');
  }
}

async function addPlans(driver: Driver): Promise<void> {
  const { tap, enterText } = driver;
  await startPlan(driver, 'Headphones');
  await enterText('Total amount', '200');
  await tap('Pay in 4');
  await enterText('Payments already made', '1');
  await tap('Save plan');

  await startPlan(driver, 'Car loan');
  await tap('Loan');
  await enterText('Payment amount', '412.37');
  await enterText('Number of payments', '60');
  await enterText('Payments already made', '14');
  await selectDate(driver, 'Next due date', 'January 15, 2027');
  await tap('Autopay');
  await tap('Save plan');
}

async function raiseStreamingPrice({
  tap,
  enterText,
  waitForText,
}: Driver): Promise<void> {
  await tap('Streaming');
  await tap('Edit');
  await enterText('Amount', '17.99');
  await tap('Applies from');
  await tap(/^Wed, Mar 24$/);
  await tap('Save');
  await waitForText('Up $2.00');
  await tap('Back');
}

async function pauseGym(driver: Driver): Promise<void> {
  const { tap, waitForText } = driver;
  await tap('Gym');
  await tap('More');
  await tap('Pause');
  await selectDate(driver, 'Pause from', 'March 1, 2027', 2);
  await tap('Resume automatically');
  await tap('Resume on');
  await tap('3 months');
  await waitForText('until the next payment, on Jun 12');
  await tap('Pause');
  await waitForText('Pauses Mar 1 until Jun 1');
  await tap('Back');
}

test('a new user enters a household and follows it for three months', (context) =>
  // The tall window keeps every row of the virtualized lists rendered.
  runInPreview({ url: '/bills', height: 1600 }, async (page) => {
    const driver = createDriver(page);
    const { tap, enterText, waitForText, reloadAt } = driver;
    await addBillsAndIncome(driver);
    await addVaryingBill(driver);
    await addAutopayBills(driver);
    await addPlans(driver);
    await raiseStreamingPrice(driver);
    await pauseGym(driver);

    await context.test(
      'All bills has the yearly cost per currency',
      async () => {
        // 14,400 + 640 + 1,200 + 9 × 40 + 12 × 9.99 + (2 × 15.99 + 10 × 17.99) + 200 + 12 × 412.37
        await waitForText('$22,080.20');
        await waitForText('€358.80');
      },
    );

    await context.test('All bills averages the pay over a year', async () => {
      // 26 × 2,000 / 12
      await waitForText('$4,333.33');
    });

    await context.test('January leaves out what is already paid', async () => {
      await tap('Back');
      // 40 + 9.99 + 15.99 + 50 + 412.37
      await waitForButton(driver, 'Still due, $528.35, €29.90');
    });

    await context.test(
      'February counts its overdue bills as still due',
      async () => {
        await reloadAt('/?today=2027-02-10');
        // 1,200 + 100 + 40 + 9.99 + 15.99 + 2 × 50 + 412.37
        await waitForButton(driver, 'Still due, $1,878.35, €29.90');
      },
    );

    await context.test(
      'a payment moves the estimate of a varying bill',
      async () => {
        await tap('Electricity');
        await enterText('Amount paid', '130');
        await tap('Mark paid');
        await tap('All bills');
        // (100 + 110 + 130) / 3
        await waitForText('~$113.33');
      },
    );

    await context.test(
      'March has the insurance and the new price, and no gym',
      async () => {
        await reloadAt('/?today=2027-03-10');
        // 1,200 + 640 + 113.33 + 9.99 + 17.99 + 412.37
        await waitForButton(driver, 'Still due, $2,393.68, €29.90');
      },
    );

    await context.test(
      'by April autopay has made three loan payments',
      async () => {
        await reloadAt('/?today=2027-04-10');
        // 17 × 412.37 and 43 × 412.37
        await waitForButton(
          driver,
          'Car loan, 17 of 60 paid · ends Oct 2030, $7,010.29 paid, $17,731.91 remaining',
        );
      },
    );

    await context.test(
      'autopay paid the old price twice and the new one once',
      async () => {
        await tap('All bills');
        await tap('Streaming');
        await waitForText('$49.97');
      },
    );
  }));
