import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/switch';
import { canHaveAdvanceNotice } from '../../lib/forms/entry-form';
import { ReminderFields } from '../reminders/reminder-fields';
import { AutopayField } from '../schedule-fields/autopay-field';
import { EndFields } from './end-fields';
import { useEntryField } from './use-entry-form';

/** The `ListGroup` rows of an entry that is saved as a schedule. */
export function ScheduleOptionFields(): ReactElement {
  const kind = useEntryField('kind');
  const repeat = useEntryField('repeat');
  const cadence = useEntryField('cadence');
  const reminder = useEntryField('reminder');
  const isAutopay = useEntryField('isAutopay');
  const isAmountEstimated = useEntryField('isAmountEstimated');
  const isRepeating = repeat.value !== 'none';

  return (
    <>
      {isRepeating && <EndFields />}
      <ReminderFields
        value={reminder.value}
        onChange={reminder.onChange}
        offersAdvanceNotice={
          reminder.value.advanceNoticeDays !== null ||
          canHaveAdvanceNotice(repeat.value, cadence.value)
        }
      />
      <AutopayField
        kind={kind.value}
        value={isAutopay.value}
        onChange={isAutopay.onChange}
      />
      {isRepeating && (
        <SwitchRow
          icon={Activity}
          label="Amount varies"
          subtitle={
            isAmountEstimated.value ? 'Average of the last three' : undefined
          }
          isOn={isAmountEstimated.value}
          onChange={isAmountEstimated.onChange}
        />
      )}
    </>
  );
}
