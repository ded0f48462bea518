import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Category } from '../lib/records';
import { radii, sizes, spacing, type ThemeColors } from '../theme';
import { Amount, type AmountValue } from './amount';
import { CategoryBadge } from './badge';
import { Icon } from './icon';
import { RowSeparator } from './list-group';
import {
  getRowActionProps,
  type RowAction,
  SwipeableRow,
} from './swipeable-row';
import { Text } from './text';
import { Touchable } from './touchable';
import { useFormatAmount } from './use-format-amount';
import { useIsLargeText } from './use-is-large-text';
import { useIsNarrowWindow } from './use-is-narrow-window';
import { useTheme } from './use-theme';

/**
 * `paid` is solid, `projected` is outlined, `overdue` is red and `skipped` is dimmed.
 * `grouped` is a row of a `ListGroup` or `GroupedItem`. `plain` has no surface or padding, for the heading of a card or sheet.
 */
export type EntryRowVariant =
  'paid' | 'projected' | 'overdue' | 'skipped' | 'grouped' | 'plain';

type EntryRowProps = {
  variant: EntryRowVariant;
  /** `title` and `subtitle` are strings or `Span`s. */
  title: ReactNode;
  subtitle?: ReactNode;
  category?: Pick<Category, 'icon' | 'color'>;
  /** A view instead of the category's badge. */
  leading?: ReactNode;
  amount?: AmountValue;
  /** `Amount`'s `renderText`. */
  renderAmountText?: (text: string) => ReactNode;
  /** A caption before the amount, such as "In 3 days". */
  amountCaption?: string;
  /** A view at the right. It can be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
  /** Swipe actions, which are also VoiceOver actions. In a FlashList, also pass `itemKey`. */
  actions?: readonly RowAction[];
  itemKey?: string;
  /** Defaults to the row's texts and amount. */
  accessibilityLabel?: string;
};

function getVariantStyle(
  variant: EntryRowVariant,
  colors: ThemeColors,
): ViewStyle[] {
  const { background, surface } = colors;
  switch (variant) {
    case 'paid':
      return [styles.box, { backgroundColor: surface, borderColor: surface }];
    case 'projected':
      return [
        styles.box,
        { backgroundColor: background, borderColor: colors.outline },
      ];
    case 'overdue':
      return [
        styles.box,
        { backgroundColor: colors.dangerContainer, borderColor: colors.danger },
      ];
    case 'skipped':
      return [
        styles.box,
        { backgroundColor: background, borderColor: colors.border },
      ];
    case 'grouped':
      return [styles.grouped, { backgroundColor: surface }];
    case 'plain':
      return [];
  }
}

/** A bill, payment or plan in a list. */
export function EntryRow({
  variant,
  title,
  subtitle,
  category,
  leading,
  amount,
  renderAmountText,
  amountCaption,
  trailing,
  hasChevron = false,
  onPress,
  actions,
  itemKey,
  accessibilityLabel,
}: EntryRowProps): ReactElement {
  const { colors } = useTheme();
  const formatAmount = useFormatAmount();
  const isStacked = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isSkipped = variant === 'skipped';
  const rowStyle = [styles.row, getVariantStyle(variant, colors)];

  const labelParts = [
    title,
    subtitle,
    amountCaption,
    amount && formatAmount(amount.amountMinor, amount.currency, amount),
  ].filter(Boolean);
  // With no label, VoiceOver reads the row's text, which covers a title made of `Span`s.
  const defaultLabel = labelParts.every((part) => typeof part === 'string')
    ? labelParts.join(', ')
    : undefined;

  const maxLineCount = isStacked ? 3 : 2;
  const titleText = (
    <Text
      variant="rowTitle"
      color={isSkipped ? 'textSecondary' : 'text'}
      numberOfLines={maxLineCount}
    >
      {title}
    </Text>
  );
  const subtitleText = subtitle ? (
    <Text
      variant="caption"
      color={variant === 'overdue' ? 'danger' : 'textSecondary'}
      numberOfLines={maxLineCount}
    >
      {subtitle}
    </Text>
  ) : null;
  const captionText = amountCaption ? (
    <Text variant="caption" color="textSecondary">
      {amountCaption}
    </Text>
  ) : null;
  const amountText = amount && (
    <Amount
      {...amount}
      renderText={renderAmountText}
      color={isSkipped ? 'textSecondary' : undefined}
      style={[styles.amount, isSkipped && styles.struckThrough]}
    />
  );

  // Beside the amount, a narrow window would wrap most subtitles, so there they take the full width.
  const body =
    isNarrow && !isStacked ? (
      <View style={styles.body}>
        <View style={[styles.inlineBody, styles.alignTop]}>
          <View style={[styles.inlineTexts, styles.narrowTitle]}>
            {titleText}
          </View>
          {amountText}
        </View>
        {subtitleText}
        {captionText}
      </View>
    ) : (
      <View style={[styles.body, !isStacked && styles.inlineBody]}>
        <View style={!isStacked && styles.inlineTexts}>
          {titleText}
          {subtitleText}
        </View>
        {captionText}
        {amountText}
      </View>
    );

  const content = (
    <>
      {(leading || category) && (
        <View style={isSkipped && styles.dimmed}>
          {leading ?? (category && <CategoryBadge category={category} />)}
        </View>
      )}
      {body}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      )}
    </>
  );

  const actionProps = actions && getRowActionProps(actions);
  const row = onPress ? (
    <Touchable
      aria-label={accessibilityLabel ?? defaultLabel}
      onPress={() => onPress()}
      style={rowStyle}
      {...actionProps}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={rowStyle} {...actionProps}>
      {content}
    </View>
  );

  return (
    <View>
      {variant === 'grouped' && <RowSeparator />}
      {actions ? (
        <SwipeableRow actions={actions} itemKey={itemKey}>
          {row}
        </SwipeableRow>
      ) : (
        row
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  box: {
    minHeight: sizes.entryRow,
    paddingLeft: spacing.md,
    paddingRight: spacing.card,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  grouped: {
    minHeight: sizes.listRow,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  // An amount that would leave the title less than its flexBasis wraps under it.
  inlineBody: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
  },
  alignTop: { alignItems: 'flex-start' },
  inlineTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
  narrowTitle: { flexBasis: 72 },
  amount: { maxWidth: '100%' },
  dimmed: { opacity: 0.45 },
  struckThrough: { textDecorationLine: 'line-through' },
});
