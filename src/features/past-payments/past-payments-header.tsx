import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { EntryRow } from '../../components/entry-row';
import { GroupCaption } from '../../components/list-group';
import { useFormatter } from '../../components/use-formatter';
import { useIsLargeText } from '../../components/use-is-large-text';
import { describeFrequency, isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import type { PastPaymentBatch } from '../../lib/schedules/past-payments';
import { getSeriesDate } from '../../lib/schedules/series';
import { useCategoryIndex } from '../../queries/category-index';
import { spacing } from '../../theme';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import type { SelectionStore } from './selection-store';

type PastPaymentsHeaderProps = {
  ledger: Ledger;
  batch: PastPaymentBatch;
  store: SelectionStore;
};

export function PastPaymentsHeader({
  ledger: { schedule, series },
  batch: { occurrences, remainingCount },
  store,
}: PastPaymentsHeaderProps): ReactElement {
  const { formatDateWithYear, formatNumber } = useFormatter();
  const { getCategory } = useCategoryIndex();
  const isStacked = useIsLargeText();
  const dates = occurrences.map(({ occurrenceDate }) => occurrenceDate);
  const isAnyChecked = useStore(store, ({ uncheckedDates }) =>
    dates.some((date) => !uncheckedDates.has(date)),
  );
  const firstDate = formatDateWithYear(getSeriesDate(series, 0));
  const verb = LABELS_BY_KIND[schedule.kind].paid.toLowerCase();
  const selectionButton = (
    <Button
      variant="text"
      label={isAnyChecked ? 'Clear all' : 'Select all'}
      onPress={() => store.getState().setChecked(dates, !isAnyChecked)}
    />
  );

  return (
    <View style={styles.header}>
      <EntryRow
        variant="plain"
        category={getCategory(schedule.categoryId)}
        title={schedule.name}
        subtitle={
          isOneOff(schedule)
            ? `Once, on ${firstDate}`
            : `${describeFrequency(schedule)} since ${firstDate}`
        }
        trailing={isStacked ? undefined : selectionButton}
      />
      <GroupCaption>
        {`Tick the ones you’ve ${verb}. Tap an amount to change it.`}
      </GroupCaption>
      {remainingCount > 0 && (
        <GroupCaption>
          {`These are the oldest ${formatNumber(occurrences.length)}. You can add the other ${formatNumber(remainingCount)} afterwards.`}
        </GroupCaption>
      )}
      {isStacked && selectionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
