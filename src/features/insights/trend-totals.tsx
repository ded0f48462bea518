import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Amount } from '../../components/amount';
import { Stat, StatRow } from '../../components/stat';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import type { CurrencyCode } from '../../lib/currencies';
import { getFigureTotal } from '../../lib/insights/figures';
import type { TrendBar } from '../../lib/insights/trend';
import type { Kind } from '../../lib/records';
import { getTransactionListRoute } from '../../lib/routes';

type TrendTotalsProps = { total: TrendBar; currency: CurrencyCode };

export function TrendTotals({
  total,
  currency,
}: TrendTotalsProps): ReactElement {
  // Three exact amounts do not fit one line of a small phone.
  const precision = useIsNarrowWindow() ? 'whole' : 'exact';
  const amountProps = { currency, precision } as const;
  const incomeMinor = getFigureTotal(total.income);
  const expenseMinor = getFigureTotal(total.expense);

  function openRows(kind: Kind): void {
    router.push(getTransactionListRoute({ ...total.range, currency, kind }));
  }

  return (
    <StatRow>
      <Stat label="Income" onPress={() => openRows('income')}>
        <Amount {...amountProps} amountMinor={incomeMinor} color="income" />
      </Stat>
      <Stat label="Expenses" onPress={() => openRows('expense')}>
        <Amount {...amountProps} amountMinor={expenseMinor} />
      </Stat>
      {/* Someone who records no income is not short of money. */}
      {incomeMinor > 0 && (
        <Stat label="Left over">
          <Amount {...amountProps} amountMinor={incomeMinor - expenseMinor} />
        </Stat>
      )}
    </StatRow>
  );
}
