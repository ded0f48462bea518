import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { RowError } from './field-error';
import { Icon, type IconComponent } from './icon';
import { RowSeparator } from './list-group';
import { Text } from './text';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export type ListRowProps = Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'accessibilityHint'
> & {
  label: string;
  subtitle?: string;
  /** Grey text at the right. */
  value?: string;
  /** A plain grey icon, as in the editors. */
  icon?: IconComponent;
  /** A `Badge` or another view, instead of `icon`. */
  leading?: ReactNode;
  /** A view at the right. It can be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  /** For a `trailing` control that is wider than a switch: with large text it goes under the label. */
  isTrailingWide?: boolean;
  onPress?: () => void;
  /** Defaults to true for a pressable row with no `trailing` that is not `isDanger`. */
  hasChevron?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  error?: string;
  /** Defaults to the label, subtitle and value, in the order in which they are shown. */
  accessibilityLabel?: string;
};

/** A row of a `ListGroup` or a `GroupedItem`. */
export function ListRow({
  label,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isTrailingWide = false,
  onPress,
  isDanger = false,
  hasChevron = Boolean(onPress) && !trailing && !isDanger,
  isDisabled = false,
  error,
  accessibilityLabel = [label, subtitle, value].filter(Boolean).join(', '),
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const isStacked = useIsLargeText();
  const isTrailingStacked = isStacked && isTrailingWide;
  const content = (
    <>
      {icon && (
        <Icon icon={icon} color={isDanger ? 'danger' : 'textSecondary'} />
      )}
      {leading}
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <View style={styles.texts}>
          <Text variant="label" color={isDanger ? 'danger' : 'text'}>
            {label}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" style={styles.texts}>
            {value}
          </Text>
        ) : null}
        {isTrailingStacked && (
          <View style={styles.stackedTrailing}>{trailing}</View>
        )}
      </View>
      {!isTrailingStacked && trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </>
  );

  return (
    <View>
      <RowSeparator />
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.row}
          {...accessibilityProps}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible={!trailing} style={styles.row}>
          {content}
        </View>
      )}
      <RowError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
  },
  body: { flex: 1, paddingVertical: 10 },
  // A value that does not fit beside the label wraps under it.
  inlineBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  stackedTrailing: { alignItems: 'flex-start' },
  texts: { maxWidth: '100%' },
});
