import { sumNumbers } from '../arrays';
import { type CurrencyCode, getCurrencyExponent } from '../currencies';
import { buildLedger, type Ledger } from './ledger';

/** Keeps each amount's face value when the exponent changes: 30.00 USD becomes 30 JPY. */
export function changeCurrency(ledger: Ledger, currency: CurrencyCode): Ledger {
  const { schedule } = ledger;
  const factor =
    10 **
    (getCurrencyExponent(currency) - getCurrencyExponent(schedule.currency));
  // 0 marks a cancelled installment, so no other amount may round to it.
  const rescaleAmount = (amountMinor: number): number =>
    amountMinor === 0 ? 0 : Math.max(1, Math.round(amountMinor * factor));
  const amounts = schedule.installmentAmountsMinor?.map(rescaleAmount) ?? null;

  const changedSchedule = {
    ...schedule,
    currency,
    amountMinor: rescaleAmount(schedule.amountMinor),
    totalMinor: amounts && sumNumbers(amounts),
    installmentAmountsMinor: amounts,
    previousTerms: schedule.previousTerms.map((term) => ({
      ...term,
      amountMinor: rescaleAmount(term.amountMinor),
    })),
  };
  const overrides = ledger.overrides.map((override) => ({
    ...override,
    amountMinor: override.amountMinor && rescaleAmount(override.amountMinor),
  }));
  return buildLedger(changedSchedule, overrides, ledger.payments);
}
