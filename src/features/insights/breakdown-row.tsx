import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { getCategoryIcon } from '../../components/category-icons';
import { EntryRow } from '../../components/entry-row';
import { Span, Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { BreakdownRow } from '../../lib/insights/breakdown';
import { getFigureTotal } from '../../lib/insights/figures';
import { getTransactionListRoute } from '../../lib/routes';
import { sizes, spacing } from '../../theme';
import type { ColoredRow } from './donut-slices';
import { useDescribeRange, useDescribeSettlement } from './figure-labels';

const BADGE_SIZE = 40;

type BreakdownListRowProps = {
  row: ColoredRow;
  onOpen: (row: BreakdownRow) => void;
};

export function BreakdownListRow({
  row,
  onOpen,
}: BreakdownListRowProps): ReactElement {
  const { category, filter, figure, share, accentColor, sliceColor } = row;
  const { currency, kind } = filter;
  const { formatPercent } = useFormatter();
  const formatAmount = useFormatAmount();
  const describeRange = useDescribeRange();
  const describeSettlement = useDescribeSettlement(currency);

  const name = category?.name ?? describeRange(filter);
  const title = filter.categoryScope === 'direct' ? 'No subcategory' : name;
  const detail = `${formatPercent(share)} · ${describeSettlement(figure, kind)}`;
  const amountMinor = getFigureTotal(figure);

  return (
    <View>
      <EntryRow
        variant="grouped"
        leading={
          <Badge
            icon={category ? getCategoryIcon(category.icon) : Calendar}
            color={accentColor}
            size={BADGE_SIZE}
          />
        }
        title={title}
        subtitle={
          <>
            <Span aria-hidden style={{ color: sliceColor }}>
              {'● '}
            </Span>
            {detail}
          </>
        }
        amount={{ amountMinor, currency }}
        accessibilityLabel={`${title}, ${detail}, ${formatAmount(amountMinor, currency)}`}
        hasChevron
        onPress={() => onOpen(row)}
      />
      <Touchable
        aria-label={`View transactions, ${title}`}
        onPress={() => router.push(getTransactionListRoute(filter))}
        style={styles.link}
      >
        <Text variant="control" color="primary">
          View transactions
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The target overlaps the row's bottom padding, and its text lines up with the row's.
  link: {
    alignSelf: 'flex-start',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.lg,
    marginLeft: spacing.card + BADGE_SIZE + spacing.md,
  },
});
