import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { findLaterAmountChange } from '../../lib/schedules/previews';
import { getDefaultEffectiveDate } from '../../lib/schedules/revision';
import { useToday } from '../../stores/device-store';
import { useEntryField } from './use-entry-form';
import { type BillEdit, useRevisionPreview } from './use-revision-preview';

/** Names a price change that is still ahead, which the amount above does not show, and lets the person remove it. */
export function LaterAmountNotice(edit: BillEdit): ReactElement | null {
  const { ledger, original } = edit;
  const { terms } = useRevisionPreview(edit);
  const today = useToday();
  const { formatDate } = useFormatter();
  const formatAmount = useFormatAmount();
  const { value: isRemoved, onChange } = useEntryField('replacesLaterAmounts');
  const change = findLaterAmountChange(
    ledger,
    getDefaultEffectiveDate(ledger, today, false),
    original.amountMinor,
  );
  if (!change) return null;

  // A new amount applies to every later term, so it replaces the change too.
  const isReplaced =
    terms?.amountMinor !== undefined && terms.effectiveDate <= change.date;
  const amount = formatAmount(change.amountMinor, ledger.schedule.currency);
  return (
    <ListGroup>
      <ListRow
        icon={Tag}
        isTrailingWide
        label={`Then ${amount}`}
        subtitle={
          isReplaced
            ? 'Replaced when you save'
            : `From ${formatDate(change.date, today)}`
        }
        trailing={
          (isRemoved || !isReplaced) && (
            <Button
              variant="text"
              label={isRemoved ? 'Keep' : 'Remove'}
              accessibilityLabel={`${isRemoved ? 'Keep' : 'Remove'} price change`}
              onPress={() => onChange(!isRemoved)}
            />
          )
        }
      />
    </ListGroup>
  );
}
