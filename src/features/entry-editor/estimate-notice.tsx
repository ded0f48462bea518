import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { useFormatAmount } from '../../components/use-format-amount';
import type { Ledger } from '../../lib/schedules/ledger';
import { useEntryField } from './use-entry-form';

/** Explains why the other screens show a different amount from the one in the form. */
export function EstimateNotice({
  ledger,
}: {
  ledger: Ledger;
}): ReactElement | null {
  const formatAmount = useFormatAmount();
  const { value: isAmountEstimated } = useEntryField('isAmountEstimated');
  const { estimatedAmountMinor, schedule } = ledger;
  if (!isAmountEstimated || estimatedAmountMinor === null) return null;

  const amount = formatAmount(estimatedAmountMinor, schedule.currency, {
    isEstimate: true,
  });
  return (
    <ListGroup>
      <ListRow
        icon={Activity}
        label={`Planned at ${amount}`}
        subtitle="Turn off “Amount varies” to use the amount above"
      />
    </ListGroup>
  );
}
