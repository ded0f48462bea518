import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/list-row';
import { OptionField } from '../../components/option-picker';
import { useFormatter } from '../../components/use-formatter';
import type { Schedule } from '../../lib/records';
import { useServices } from '../../stores/services-context';
import { listDaysBeforeOptions } from './reminder-options';
import { ReminderRow } from './reminder-row';
import { useNotificationPermission } from './use-notification-permission';

const ADVANCE_NOTICE_DAYS = [14, 30];

export type ReminderValue = Pick<
  Schedule,
  'reminderEnabled' | 'reminderDaysBefore' | 'advanceNoticeDays'
>;

type ReminderFieldsProps = {
  value: ReminderValue;
  onChange: (value: ReminderValue) => void;
  offersAdvanceNotice?: boolean;
};

/** Rows of a `ListGroup`. */
export function ReminderFields({
  value,
  onChange,
  offersAdvanceNotice = false,
}: ReminderFieldsProps): ReactElement {
  const { notifications } = useServices();
  const formatter = useFormatter();
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <>
      <ReminderRow
        isOn={value.reminderEnabled}
        onToggle={(reminderEnabled) => {
          onChange({ ...value, reminderEnabled });
          if (reminderEnabled) void requestPermission();
        }}
        days={{
          options: listDaysBeforeOptions(formatter),
          value: value.reminderDaysBefore,
          onChange: (reminderDaysBefore) =>
            onChange({ ...value, reminderDaysBefore }),
        }}
      />
      {value.reminderEnabled && (
        <>
          {permission === 'denied' && (
            <ListRow
              icon={BellOff}
              label="Notifications off — open Settings"
              isDanger
              hasChevron
              onPress={() => void notifications.openSystemSettings()}
            />
          )}
          {/* A reminder can arrive by sync or restore before this device was asked. */}
          {permission === 'undetermined' && (
            <ListRow
              icon={BellOff}
              label="Allow notifications"
              onPress={() => void requestPermission()}
            />
          )}
          {offersAdvanceNotice && (
            <OptionField<number | null>
              icon={CalendarClock}
              label="Extra notice"
              options={[
                { value: null, label: 'None' },
                ...listDaysBeforeOptions(formatter, ADVANCE_NOTICE_DAYS),
              ]}
              value={value.advanceNoticeDays}
              onChange={(advanceNoticeDays) =>
                onChange({ ...value, advanceNoticeDays })
              }
              footer="A second, earlier reminder, with time to save up, switch or cancel."
            />
          )}
        </>
      )}
    </>
  );
}
