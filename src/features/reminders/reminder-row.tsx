import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../../components/icon';
import { ListRow } from '../../components/list-row';
import {
  type Option,
  OptionField,
  OptionPicker,
} from '../../components/option-picker';
import { Switch } from '../../components/switch';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useIsLargeText } from '../../components/use-is-large-text';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { sizes, spacing } from '../../theme';

const DAYS_LABEL = 'Remind me';
const DAYS_FOOTER = 'Reminders arrive at 9 in the morning.';

type DaysProps = {
  options: Option<number>[];
  value: number;
  onChange: (daysBefore: number) => void;
};

function DaysButton(props: DaysProps): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  const text = props.options.find(({ value }) => value === props.value)?.label;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  return (
    <>
      <Touchable
        aria-label={`${DAYS_LABEL}, ${text}`}
        onPress={openPicker}
        style={styles.daysButton}
      >
        <Text color="textSecondary">{text}</Text>
        <Icon icon={ChevronDown} color="textSecondary" size={16} />
      </Touchable>
      <OptionPicker
        {...props}
        title={DAYS_LABEL}
        footer={DAYS_FOOTER}
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

type ReminderRowProps = {
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
  days: DaysProps;
};

/** The lead days are beside the switch, or in a row of their own where they do not fit. */
export function ReminderRow({
  isOn,
  onToggle,
  days,
}: ReminderRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const isInline = !isLargeText && !isNarrowWindow;

  return (
    <>
      <ListRow
        icon={Bell}
        label="Reminder"
        trailing={
          <>
            {isOn && isInline && <DaysButton {...days} />}
            <Switch
              isLabelHidden
              label="Reminder"
              isOn={isOn}
              onChange={onToggle}
            />
          </>
        }
      />
      {isOn && !isInline && (
        <OptionField
          {...days}
          icon={Clock}
          label={DAYS_LABEL}
          footer={DAYS_FOOTER}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  daysButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
  },
});
