import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../theme';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowWindow } from './use-is-narrow-window';
import { useTheme } from './use-theme';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to `radio` when `isSelected` is given. Use `button` for a chip that opens a picker or clears a filter. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  role = isSelected === undefined ? 'button' : 'radio',
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const color = isSelected ? 'onPrimary' : 'text';
  const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isNarrow && styles.narrowChip,
          { backgroundColor },
        ]}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text
          variant="control"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

type ChipRowProps = {
  children: ReactNode;
  /** `scroll` is one line that extends through the screen margin. */
  layout?: 'scroll' | 'wrap';
};

export function ChipRow({
  children,
  layout = 'scroll',
}: ChipRowProps): ReactElement {
  if (layout === 'wrap') return <View style={styles.wrap}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    justifyContent: 'center',
  },
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.card,
    borderRadius: radii.full,
  },
  // Yesterday, Today and Tomorrow fit one line of a card at 320 points.
  narrowChip: { paddingHorizontal: 9 },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
