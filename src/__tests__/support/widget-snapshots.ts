import { createFakeLocale } from '../../../dev/locale.fake';
import { createFormatter } from '../../lib/formatting';
import { buildBillDraft, buildOverrideDraft } from '../../lib/schedules/drafts';
import { buildLedger } from '../../lib/schedules/ledger';
import { EMPTY_PAYMENT_SUMMARY } from '../../lib/schedules/payment-summary';
import { buildWidgetSnapshot } from '../../lib/widget-snapshot';

// A Sunday.
export const TODAY = '2027-01-10';
const formatter = createFormatter(createFakeLocale().getLocale());
export const ONE_OFF = { occurrenceCount: 1 };

/** A monthly bill of $10.00. Each override is `[occurrenceDate, action, values]`. */
export function buildBill(name, startDate, fields = {}, overrides = []) {
  return buildLedger(
    buildBillDraft({
      id: name,
      name,
      startDate,
      amountMinor: 1000,
      currency: 'USD',
      ...fields,
    }),
    overrides.map((override) => buildOverrideDraft(name, ...override)),
    EMPTY_PAYMENT_SUMMARY,
  );
}

export function buildSnapshot(ledgers, options = {}) {
  return buildWidgetSnapshot(ledgers, {
    today: TODAY,
    isPrivate: false,
    formatter,
    ...options,
  });
}

export function getDay(ledgers, date = TODAY, options = {}) {
  return buildSnapshot(ledgers, options).days.find((day) => day.date === date);
}

export function listRows(ledgers, date = TODAY) {
  return getDay(ledgers, date).items.map(
    ({ name, dueText, amountText }) => `${name} | ${dueText} | ${amountText}`,
  );
}
