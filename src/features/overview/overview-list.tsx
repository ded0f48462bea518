import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import {
  type ComponentProps,
  memo,
  type ReactElement,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/content-insets';
import { SectionHeader } from '../../components/section-header';
import type { Overview } from '../../lib/overview';
import { ALL_BILLS_ROUTE, getPlanEditorRoute } from '../../lib/routes';
import { spacing } from '../../theme';
import { OccurrenceRow } from '../entries/occurrence-row';
import { BacklogRow } from './backlog-row';
import { EmptyPlansCard, EmptyUpcomingCard } from './empty-sections';
import { MonthSummaryCard } from './month-summary-card';
import {
  listOverviewItems,
  type OverviewItem,
  type OverviewSection,
} from './overview-items';
import { PlanCard } from './plan-card';

const HEADERS_BY_SECTION: Record<
  OverviewSection,
  ComponentProps<typeof SectionHeader>
> = {
  overdue: { title: 'Overdue' },
  lateIncome: { title: 'Not received yet' },
  upcoming: {
    title: 'Coming up',
    action: { label: 'All bills', onPress: () => router.push(ALL_BILLS_ROUTE) },
  },
  plans: {
    title: 'Installment plans',
    action: {
      label: 'Add plan',
      onPress: () => router.push(getPlanEditorRoute()),
    },
  },
};

function renderContent(item: OverviewItem, overview: Overview): ReactElement {
  switch (item.type) {
    case 'summary':
      return <MonthSummaryCard overview={overview} />;
    case 'header':
      return <SectionHeader {...HEADERS_BY_SECTION[item.section]} />;
    case 'occurrence':
      return <OccurrenceRow occurrence={item.occurrence} />;
    case 'backlog':
      return <BacklogRow oldest={item.occurrence} backlog={item.backlog} />;
    case 'plan':
      return <PlanCard plan={item.plan} />;
    case 'emptyUpcoming':
      return <EmptyUpcomingCard hasSchedules={overview.hasSchedules} />;
    case 'emptyPlans':
      return <EmptyPlansCard />;
  }
}

export const OverviewList = memo(function OverviewList({
  overview,
}: {
  overview: Overview;
}): ReactElement {
  const contentInsets = useContentInsets('tab');
  const items = useMemo(() => listOverviewItems(overview), [overview]);
  const listRef = useRef<FlashListRef<OverviewItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      contentContainerStyle={contentInsets}
      renderItem={({ item }) => (
        <View style={item.type === 'header' ? styles.header : styles.item}>
          {renderContent(item, overview)}
        </View>
      )}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
  item: { paddingBottom: spacing.row },
});
