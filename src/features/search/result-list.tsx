import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { useContentInsets } from '../../components/content-insets';
import {
  getGroupPosition,
  type GroupPosition,
} from '../../components/list-group';
import { SectionHeader } from '../../components/section-header';
import type { SearchResults, TransactionMatch } from '../../db/search';
import type { ScheduleMatch } from '../../lib/search-query';
import {
  ScheduleResultRow,
  TransactionResultRow,
  TransactionsHeader,
} from './result-rows';

/** More would push the transactions off the screen. */
const COLLAPSED_SCHEDULE_COUNT = 3;

type ResultItem = { key: string } & (
  | { type: 'schedulesHeader' | 'transactionsHeader' }
  | { type: 'schedule'; match: ScheduleMatch }
  | {
      type: 'transaction';
      transaction: TransactionMatch;
      position: GroupPosition;
    }
);

function buildItems(
  schedules: readonly ScheduleMatch[],
  transactions: readonly TransactionMatch[],
): ResultItem[] {
  const items: ResultItem[] = [];
  if (schedules.length > 0)
    items.push({ type: 'schedulesHeader', key: 'schedulesHeader' });
  for (const match of schedules)
    items.push({ type: 'schedule', key: match.ledger.schedule.id, match });

  if (transactions.length > 0)
    items.push({ type: 'transactionsHeader', key: 'transactionsHeader' });
  transactions.forEach((transaction, index) => {
    const position = getGroupPosition(index, transactions.length);
    items.push({
      type: 'transaction',
      key: transaction.id,
      transaction,
      position,
    });
  });
  return items;
}

type ResultListProps = { results: SearchResults; onEndReached: () => void };

export function ResultList({
  results,
  onEndReached,
}: ResultListProps): ReactElement {
  const contentInsets = useContentInsets('tab');
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  useScrollToTop(listRef);
  const [isExpanded, setIsExpanded] = useState(false);
  const { query, schedules, transactions, transactionCount, totals } = results;

  const isCollapsible =
    schedules.length > COLLAPSED_SCHEDULE_COUNT && transactions.length > 0;
  const visibleSchedules =
    isCollapsible && !isExpanded
      ? schedules.slice(0, COLLAPSED_SCHEDULE_COUNT)
      : schedules;
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${schedules.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    switch (item.type) {
      case 'schedulesHeader': {
        const hasIncome = schedules.some(
          ({ ledger }) => ledger.schedule.kind === 'income',
        );
        return (
          <SectionHeader
            title={hasIncome ? 'Scheduled' : 'Bills'}
            action={isCollapsible ? toggleAction : undefined}
          />
        );
      }
      case 'schedule':
        return <ScheduleResultRow match={item.match} terms={query} />;
      case 'transactionsHeader':
        return (
          <TransactionsHeader
            transactionCount={transactionCount}
            totals={totals}
          />
        );
      case 'transaction':
        return (
          <TransactionResultRow
            transaction={item.transaction}
            position={item.position}
            terms={query}
          />
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={buildItems(visibleSchedules, transactions)}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={contentInsets}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
    />
  );
}
