import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Chip } from '../../components/chip';
import { useContentInsets } from '../../components/content-insets';
import { EmptyState } from '../../components/empty-state';
import { getGroupPosition, GroupedItem } from '../../components/list-group';
import { SegmentedControl } from '../../components/segmented-control';
import { useFormatAmount } from '../../components/use-format-amount';
import { useTheme } from '../../components/use-theme';
import type { Breakdown, BreakdownRow } from '../../lib/insights/breakdown';
import { getFigureTotal } from '../../lib/insights/figures';
import { getRangeUnit } from '../../lib/insights/intervals';
import type { Kind } from '../../lib/records';
import { getTransactionListRoute } from '../../lib/routes';
import { spacing } from '../../theme';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { BreakdownListRow } from './breakdown-row';
import { DonutChart } from './donut-chart';
import { colorRows, listSlices } from './donut-slices';
import { useDescribePeriod, useDescribeRange } from './figure-labels';
import { getBreakdownRoute } from './routes';

type Grouping = 'category' | 'interval';

type BreakdownListProps = {
  breakdown: Breakdown;
  onChangeKind: (kind: Kind) => void;
};

function KindChips({
  value,
  onChange,
}: {
  value: Kind;
  onChange: (kind: Kind) => void;
}): ReactElement {
  return (
    <View role="radiogroup" aria-label="Show" style={styles.chips}>
      {(['expense', 'income'] as const).map((kind) => (
        <Chip
          key={kind}
          label={LABELS_BY_KIND[kind].total}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </View>
  );
}

export function BreakdownList({
  breakdown: { filter, total, categoryRows, intervalRows },
  onChangeKind,
}: BreakdownListProps): ReactElement {
  const theme = useTheme();
  const contentInsets = useContentInsets('stack');
  const formatAmount = useFormatAmount();
  const describeRange = useDescribeRange();
  const describePeriod = useDescribePeriod();
  const [grouping, setGrouping] = useState<Grouping>('category');

  const unit = getRangeUnit(filter);
  const isInCategory = filter.categoryId !== undefined;
  const kindLabel = LABELS_BY_KIND[filter.kind].total;
  const rows = colorRows(
    grouping === 'category' ? categoryRows : intervalRows,
    theme,
  );

  function openTotal(): void {
    router.push(getTransactionListRoute(filter));
  }

  function openRow(row: BreakdownRow): void {
    const getRoute = isInCategory ? getTransactionListRoute : getBreakdownRoute;
    router.push(getRoute(row.filter));
  }

  const header = (
    <View style={styles.header}>
      {!isInCategory && unit !== 'day' && (
        <SegmentedControl<Grouping>
          label="Group"
          options={[
            { value: 'category', label: 'By category' },
            {
              value: 'interval',
              label: unit === 'year' ? 'By month' : 'By day',
            },
          ]}
          value={grouping}
          onChange={setGrouping}
        />
      )}
      <DonutChart
        slices={listSlices(rows)}
        label={isInCategory ? describeRange(filter) : kindLabel}
        total={formatAmount(getFigureTotal(total), filter.currency)}
        onOpenTotal={openTotal}
        onOpenRow={openRow}
      />
      {isInCategory ? (
        <Button
          variant="secondary"
          size="compact"
          label="View transactions"
          onPress={openTotal}
          style={styles.button}
        />
      ) : (
        <KindChips value={filter.kind} onChange={onChangeKind} />
      )}
    </View>
  );

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.category?.id ?? row.filter.from}
      contentContainerStyle={contentInsets}
      // Another grouping or kind reorders the rows, and the list must not follow one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          title={`No ${kindLabel.toLowerCase()}`}
          message={`Nothing is recorded or planned ${describePeriod(filter)}. Go back to choose another period.`}
        />
      }
      renderItem={({ item, index }) => (
        <GroupedItem position={getGroupPosition(index, rows.length)}>
          <BreakdownListRow row={item} onOpen={openRow} />
        </GroupedItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.card, paddingBottom: spacing.md },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  button: { alignSelf: 'center' },
});
