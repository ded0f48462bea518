import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { useContentInsets } from '../../components/content-insets';
import { GroupCaption } from '../../components/list-group';
import { ScreenIntro } from '../../components/screen-intro';
import { SectionHeader } from '../../components/section-header';
import { useFormatter } from '../../components/use-formatter';
import type { ScheduleWithPayments } from '../../db/schedules';
import { getPastPaymentsRoute } from '../../lib/routes';
import {
  countUnpaidEntries,
  getExpandedCount,
  getInitialWindow,
  type HistoryEntry,
  listHistoryEntries,
} from '../../lib/schedules/payment-history';
import { sumUnpaidBefore } from '../../lib/schedules/unpaid-totals';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { HistoryRow } from './history-row';
import { PastAmountsChart } from './past-amounts-chart';
import { PriceHistory } from './price-history';
import { ScheduleButtons } from './schedule-buttons';
import { ScheduleFacts } from './schedule-facts';
import { ScheduleHero } from './schedule-hero';

function renderEntry({ item }: ListRenderItemInfo<HistoryEntry>): ReactElement {
  return (
    <View style={styles.row}>
      <HistoryRow entry={item} />
    </View>
  );
}

type ScheduleContentProps = ScheduleWithPayments & {
  /** For a name that the header does not show. */
  showsName: boolean;
};

/** The list starts as a window around the next payment, so the details under it stay within reach. */
export function ScheduleContent({
  ledger,
  payments,
  showsName,
}: ScheduleContentProps): ReactElement {
  const today = useToday();
  const { formatNumber } = useFormatter();
  const contentInsets = useContentInsets('stack');
  const [earlierCount, setEarlierCount] = useState(0);
  const [laterCount, setLaterCount] = useState(0);

  const entries = useMemo(
    () => listHistoryEntries(ledger, payments, today),
    [ledger, payments, today],
  );
  const initialWindow = getInitialWindow(entries);
  const start = Math.max(0, initialWindow.start - earlierCount);
  const end = initialWindow.end + laterCount;
  const hiddenUnpaidCount = countUnpaidEntries(entries.slice(0, start));
  const pastPaymentsAction = {
    label: 'Add past payments',
    onPress: () => router.navigate(getPastPaymentsRoute(ledger.schedule.id)),
  };
  const hasOverdue = sumUnpaidBefore(ledger, today).count > 0;

  const header = (
    <View>
      <View style={styles.summary}>
        {showsName && <ScreenIntro title={ledger.schedule.name} />}
        <ScheduleHero ledger={ledger} />
        <ScheduleButtons ledger={ledger} />
      </View>
      <SectionHeader
        title="Payments"
        action={hasOverdue ? pastPaymentsAction : undefined}
      />
      {start > 0 && (
        <Button
          variant="text"
          icon={ChevronsUp}
          label={
            hiddenUnpaidCount > 0
              ? `Show earlier (${formatNumber(hiddenUnpaidCount)} overdue)`
              : 'Show earlier'
          }
          onPress={() => setEarlierCount(getExpandedCount)}
        />
      )}
      {entries.length === 0 && (
        <GroupCaption>Nothing is paid or due.</GroupCaption>
      )}
    </View>
  );

  const footer = (
    <View>
      {end < entries.length && (
        <Button
          variant="text"
          icon={ChevronsDown}
          label="Show later"
          onPress={() => setLaterCount(getExpandedCount)}
        />
      )}
      <View style={styles.details}>
        <PastAmountsChart ledger={ledger} payments={payments} />
        <PriceHistory ledger={ledger} />
        <ScheduleFacts ledger={ledger} />
      </View>
    </View>
  );

  return (
    <FlashList
      data={entries.slice(start, end)}
      keyExtractor={({ key }) => key}
      renderItem={renderEntry}
      // Keeping the rows in position would scroll the revealed ones and the summary out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={contentInsets}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md, paddingBottom: spacing.sm },
  row: { paddingBottom: spacing.row },
  details: { gap: spacing.sm, paddingTop: spacing.xs },
});
