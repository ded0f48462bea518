import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntryRow } from '../../components/entry-row';
import { SectionHeader } from '../../components/section-header';
import { useFormatter } from '../../components/use-formatter';
import type { ImportPlan } from '../../db/import';
import { describeFrequency } from '../../lib/schedules/descriptions';
import { spacing } from '../../theme';
import { countPlannedRecords } from './import-labels';

const ROW_COUNT = 3;

export function FirstRows({ plan }: { plan: ImportPlan }): ReactElement {
  const { formatDateWithYear, formatNumber } = useFormatter();
  const totalCount = countPlannedRecords(plan);
  return (
    <View>
      <SectionHeader
        title="First rows"
        detail={
          totalCount > ROW_COUNT
            ? `${ROW_COUNT} of ${formatNumber(totalCount)}`
            : undefined
        }
      />
      <View style={styles.rows}>
        {plan.payments.slice(0, ROW_COUNT).map(({ row, category }) => (
          <EntryRow
            key={row.rowNumber}
            variant="paid"
            category={category}
            title={row.name}
            subtitle={`${formatDateWithYear(row.date)} · ${category.name}`}
            amount={row}
          />
        ))}
        {plan.schedules.slice(0, ROW_COUNT).map(({ row, category }) => (
          <EntryRow
            key={row.rowNumber}
            variant="projected"
            category={category}
            title={row.name}
            subtitle={`${describeFrequency({ ...row, monthDays: null })} from ${formatDateWithYear(row.date)}${row.isAutopay ? ' · Autopay' : ''}`}
            amount={row}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.row } });
