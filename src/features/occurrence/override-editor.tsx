import { type ReactElement, useState } from 'react';
import { AmountInput } from '../../components/amount-input';
import { Button } from '../../components/button';
import { DateField } from '../../components/date-field';
import { FormScreen } from '../../components/form-screen';
import { ListGroup } from '../../components/list-group';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import {
  type OccurrenceDetail,
  type OccurrenceKey,
  overrideOccurrence,
} from '../../db/occurrences';
import type { LocalDate } from '../../lib/local-date';
import { getScheduledValues, isUnpaid } from '../../lib/schedules/occurrences';
import { useOccurrenceView } from '../../queries/occurrence-view';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { getOccurrenceKey } from '../entries/occurrence-keys';
import { AmountCard } from './amount-card';
import { describeAdjustment } from './describe-adjustment';
import { OccurrenceNotFound } from './occurrence-not-found';
import { OccurrenceHeading } from './occurrence-heading';
import { useOccurrenceAmount } from './use-occurrence-amount';

const TITLE = 'Change this one';

type OverrideFormProps = { detail: OccurrenceDetail; amountText?: string };

function OverrideForm({ detail, amountText }: OverrideFormProps): ReactElement {
  const { ledger, occurrence } = detail;
  const { name, type, currency } = ledger.schedule;
  const today = useToday();
  const formatter = useFormatter();
  const formatAmount = useFormatAmount();
  const { write, isPending } = useWrite();
  const amount = useOccurrenceAmount(occurrence, amountText);
  const [date, setDate] = useState<LocalDate>(occurrence.date);
  const isDirty = amount.isChanged || date !== occurrence.date;
  const { leaveScreen } = useDiscardGuard(isDirty);

  const { amountMinor } = amount;
  const scheduled = getScheduledValues(ledger, occurrence.index);
  const isAsScheduled =
    amountMinor === scheduled.amountMinor && date === scheduled.date;
  const effect =
    type === 'installment' && amountMinor !== null && amount.isChanged
      ? describeAdjustment(detail, amountMinor, formatAmount, formatter)
      : 'Only this one changes. The others stay as they are.';

  function resetFields(): void {
    amount.setAmount(scheduled.amountMinor);
    setDate(scheduled.date);
  }

  async function saveOverride(): Promise<void> {
    if (amountMinor === null) return amount.showError();
    if (!isDirty) return leaveScreen();
    const key = getOccurrenceKey(occurrence);
    const result = await write(
      (database) =>
        overrideOccurrence(database, key, { amountMinor, date }, today),
      { successMessage: `${name} changed` },
    );
    if (result.ok) leaveScreen();
  }

  return (
    <FormScreen
      title={TITLE}
      footer={<Button label="Save" isBusy={isPending} onPress={saveOverride} />}
    >
      <OccurrenceHeading occurrence={occurrence} />
      <AmountCard
        title="Amount"
        caption={`Scheduled as ${formatAmount(scheduled.amountMinor, currency)} on ${formatter.formatDate(scheduled.date, today)}`}
      >
        <AmountInput label="Amount" {...amount.inputProps} />
      </AmountCard>
      <ListGroup footer={effect}>
        <DateField label="Date" value={date} onChange={setDate} />
      </ListGroup>
      {!isAsScheduled && (
        <Button
          variant="text"
          label="Reset to scheduled"
          onPress={resetFields}
        />
      )}
    </FormScreen>
  );
}

/** Sets the amount or the date of one unpaid occurrence. */
export function OverrideEditor({
  occurrenceKey,
  amountText,
}: {
  occurrenceKey: OccurrenceKey | null;
  amountText?: string;
}): ReactElement {
  const query = useOccurrenceView(occurrenceKey);
  if (query.data && isUnpaid(query.data.occurrence)) {
    return <OverrideForm detail={query.data} amountText={amountText} />;
  }
  return (
    <Screen title={TITLE}>
      <QueryContent query={query} rowCount={3}>
        {() => <OccurrenceNotFound />}
      </QueryContent>
    </Screen>
  );
}
