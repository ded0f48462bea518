import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EntryRow } from '../../components/entry-row';
import { ListGroup } from '../../components/list-group';
import { SectionHeader } from '../../components/section-header';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { Ledger } from '../../lib/schedules/ledger';
import { listPrices } from '../../lib/schedules/price-history';

/** Newest first. Absent while the price has never changed. */
export function PriceHistory({
  ledger,
}: {
  ledger: Ledger;
}): ReactElement | null {
  const { formatDateWithYear } = useFormatter();
  const formatAmount = useFormatAmount();
  const { currency } = ledger.schedule;
  const prices = listPrices(ledger);
  if (prices.length < 2) return null;

  function describeChange(changeMinor: number | null): string {
    if (changeMinor === null) return 'Starting amount';
    const direction = changeMinor > 0 ? 'Up' : 'Down';
    return `${direction} ${formatAmount(Math.abs(changeMinor), currency)}`;
  }

  return (
    <View>
      <SectionHeader title="Price history" />
      <ListGroup>
        {prices.reverse().map(({ from, amountMinor, changeMinor }) => (
          <EntryRow
            key={from}
            variant="grouped"
            title={`From ${formatDateWithYear(from)}`}
            subtitle={describeChange(changeMinor)}
            amount={{ amountMinor, currency }}
          />
        ))}
      </ListGroup>
    </View>
  );
}
