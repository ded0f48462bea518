import { buildBillDraft } from '../../../lib/schedules/drafts';
import { buildDraftLedger } from '../../../lib/schedules/ledger';
import { listPrices } from '../../../lib/schedules/price-history';
import { applyTermChange } from '../../../lib/schedules/term-change';

const RENT = buildBillDraft({
  id: 'rent',
  name: 'Rent',
  currency: 'USD',
  amountMinor: 100_000,
  startDate: '2027-01-01',
});
const RAISE = { effectiveDate: '2027-06-01', amountMinor: 110_000 };

it('lists each price from its first occurrence, with the change', () => {
  expect(listPrices(buildDraftLedger(applyTermChange(RENT, RAISE)))).toEqual([
    { from: '2027-01-01', amountMinor: 100_000, changeMinor: null },
    { from: '2027-06-01', amountMinor: 110_000, changeMinor: 10_000 },
  ]);
});

it('does not read a moved due day as a price change', () => {
  const move = { effectiveDate: '2027-03-01', firstDate: '2027-03-15' };

  expect(
    listPrices(buildDraftLedger(applyTermChange(RENT, move))),
  ).toHaveLength(1);
});

it('lists no prices while the amount varies', () => {
  const bill = applyTermChange({ ...RENT, isAmountEstimated: true }, RAISE);

  expect(listPrices(buildDraftLedger(bill))).toEqual([]);
});
