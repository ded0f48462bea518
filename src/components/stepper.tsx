import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { toAsciiDigits } from '../lib/money';
import { fonts, radii, sizes, spacing } from '../theme';
import { Icon, type IconComponent } from './icon';
import { Input } from './input';
import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';
import { useFontScale } from './use-font-scale';
import { useTheme } from './use-theme';

const DIGIT_WIDTH = 11;

type StepperProps = {
  /** The input's accessibility label. */
  label: string;
  /** The typed text. It can be empty or out of range: the form validates it. */
  value: string;
  onChangeText: (text: string) => void;
  /** `min` and `max` limit the buttons only. */
  min: number;
  max: number;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
};

type StepButtonProps = {
  icon: IconComponent;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
};

function StepButton({
  icon,
  label,
  isDisabled,
  onPress,
}: StepButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.circle, { backgroundColor: colors.surfaceMuted }]}>
        <Icon icon={icon} size={18} strokeWidth={2.4} />
      </View>
    </Touchable>
  );
}

export function Stepper({
  label,
  value,
  onChangeText,
  min,
  max,
  ...inputProps
}: StepperProps): ReactElement {
  const fontScale = useFontScale();
  const currentNumber = Number.parseInt(value, 10);
  const width =
    Math.max(value.length, 2) * DIGIT_WIDTH * fontScale + spacing.sm;

  function changeValueBy(delta: number): void {
    const nextNumber = Number.isNaN(currentNumber)
      ? min
      : currentNumber + delta;
    onChangeText(String(Math.min(max, Math.max(min, nextNumber))));
  }

  return (
    <View style={styles.stepper}>
      <StepButton
        icon={Minus}
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={currentNumber <= min}
        onPress={() => changeValueBy(-1)}
      />
      <Input
        label={label}
        value={value}
        onChangeText={(text) => onChangeText(toAsciiDigits(text))}
        keyboardType="number-pad"
        maxLength={6}
        selectTextOnFocus
        style={[styles.input, { width }]}
        {...inputProps}
      />
      <StepButton
        icon={Plus}
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={currentNumber >= max}
        onPress={() => changeValueBy(1)}
      />
    </View>
  );
}

type StepperRowProps = StepperProps &
  Pick<ListRowProps, 'icon' | 'subtitle' | 'error'> & {
    /** A shorter visible label. Defaults to `label`. */
    title?: string;
  };

export function StepperRow({
  icon,
  subtitle,
  error,
  title,
  ...stepperProps
}: StepperRowProps): ReactElement {
  return (
    <ListRow
      icon={icon}
      label={title ?? stepperProps.label}
      subtitle={subtitle}
      error={error}
      isTrailingWide
      trailing={<Stepper {...stepperProps} />}
    />
  );
}

const styles = StyleSheet.create({
  // The margin aligns the visible circles, not their touch targets, with the row's padding.
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -5 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  input: {
    minHeight: sizes.touchTarget,
    fontFamily: fonts.bold,
    textAlign: 'center',
  },
});
