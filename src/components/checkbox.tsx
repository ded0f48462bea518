import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useTheme } from './use-theme';

type CheckCircleProps = {
  isChecked: boolean;
  /** Shown while unchecked, such as a payment's number. */
  text?: string;
};

/** Solid with a tick, or outlined. Not a control. */
export function CheckCircle({
  isChecked,
  text,
}: CheckCircleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        isChecked
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.outline },
      ]}
    >
      {isChecked ? (
        <Icon icon={Check} color="onPrimary" size={15} strokeWidth={3} />
      ) : (
        <Text variant="micro" color="textSecondary" allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

type CheckboxProps = {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
};

export function Checkbox({
  label,
  isChecked,
  onChange,
  style,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.row, style]}
    >
      <CheckCircle isChecked={isChecked} />
      <Text
        variant="label"
        color={isChecked ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.full,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
});
