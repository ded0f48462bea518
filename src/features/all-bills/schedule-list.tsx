import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/content-insets';
import { SectionHeader } from '../../components/section-header';
import { useFormatter } from '../../components/use-formatter';
import type {
  ScheduleGroupKey,
  ScheduleGroups,
} from '../../lib/schedule-groups';
import type { Ledger } from '../../lib/schedules/ledger';
import { spacing } from '../../theme';
import { ScheduleRow } from '../entries/schedule-row';
import { CostCard } from './cost-card';
import { FindBillsRow } from './find-bills-row';

type ListItem =
  | { type: 'header'; key: ScheduleGroupKey; count: number }
  | { type: 'schedule'; key: string; ledger: Ledger };

const TITLES_BY_GROUP: Record<ScheduleGroupKey, string> = {
  bills: 'Bills',
  income: 'Income',
  plans: 'Installment plans',
  paused: 'Paused',
  ended: 'Finished or archived',
};

function listItems(groups: ScheduleGroups['groups']): ListItem[] {
  return groups.flatMap<ListItem>(({ key, ledgers }) => [
    { type: 'header', key, count: ledgers.length },
    ...ledgers.map((ledger) => ({
      type: 'schedule' as const,
      key: ledger.schedule.id,
      ledger,
    })),
  ]);
}

export function ScheduleList({ groups, totals }: ScheduleGroups): ReactElement {
  const contentInsets = useContentInsets('stack');
  const { formatNumber } = useFormatter();
  const items = useMemo(() => listItems(groups), [groups]);

  return (
    <FlashList
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={<CostCard totals={totals} />}
      ListFooterComponent={<FindBillsRow />}
      ListFooterComponentStyle={styles.footer}
      renderItem={({ item }) =>
        item.type === 'header' ? (
          <View style={styles.header}>
            <SectionHeader
              title={TITLES_BY_GROUP[item.key]}
              detail={formatNumber(item.count)}
            />
          </View>
        ) : (
          <View style={styles.row}>
            <ScheduleRow ledger={item.ledger} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  row: { paddingBottom: spacing.row },
  footer: { paddingTop: spacing.xl },
});
