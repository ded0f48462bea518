import { buildTransactionDraft } from '../../lib/schedules/drafts';
import { decodePayload, encodePayload } from '../../sync/payload';

const transaction = {
  ...buildTransactionDraft({
    id: 'id-1',
    name: 'Úklid',
    amountMinor: 4780,
    currency: 'CZK',
    date: '2027-01-10',
    categoryId: 'category-1',
  }),
  updatedAt: '2027-01-10T08:00:00.000Z',
};

it('writes version 1 with sorted keys, and without the id or updatedAt', () => {
  expect(encodePayload('transaction', transaction)).toBe(
    '{"fields":{"amountMinor":4780,"categoryId":"category-1","createdVia":"editor","currency":"CZK","date":"2027-01-10","importKey":null,"kind":"expense","name":"Úklid","note":"","occurrenceDate":null,"role":null,"scheduleId":null},"version":1}',
  );
});

it('writes the same text whatever the order of the fields', () => {
  const reversed = Object.fromEntries(Object.entries(transaction).reverse());

  expect(encodePayload('transaction', reversed)).toBe(
    encodePayload('transaction', transaction),
  );
});

it('reads back what it wrote', () => {
  const payload = encodePayload('transaction', transaction);

  expect(decodePayload('transaction', transaction, payload).record).toEqual(
    transaction,
  );
});
