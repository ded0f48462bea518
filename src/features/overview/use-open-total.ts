import { router } from 'expo-router';
import { getCurrencyName } from '../../lib/currency-names';
import {
  getTransactionListRoute,
  type TransactionListParameters,
} from '../../lib/routes';
import type { Money } from '../../lib/totals';
import { useServices } from '../../stores/services-context';

type OpenTotal = (
  totals: readonly Money[],
  filter: Omit<TransactionListParameters, 'currency'>,
) => Promise<void>;

/** Opens the rows behind a figure. A list has one currency, so a figure with several asks which. */
export function useOpenTotal(): OpenTotal {
  const { dialogs } = useServices();

  return async (totals, filter) => {
    const currency =
      totals.length > 1
        ? await dialogs.showActionSheet({
            title: 'Which currency?',
            options: totals.map((total) => ({
              label: getCurrencyName(total.currency),
              value: total.currency,
            })),
          })
        : totals[0]?.currency;
    if (currency) router.push(getTransactionListRoute({ ...filter, currency }));
  };
}
