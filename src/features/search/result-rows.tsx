import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupedItem, type GroupPosition } from '../../components/list-group';
import { SectionHeader } from '../../components/section-header';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { SearchResults, TransactionMatch } from '../../db/search';
import type { Kind } from '../../lib/records';
import { getScheduleRoute, getTransactionRoute } from '../../lib/routes';
import type { ScheduleMatch, SearchTerms } from '../../lib/search-query';
import { sumByCurrency } from '../../lib/totals';
import { useToday } from '../../stores/device-store';
import { useSettings } from '../../stores/settings-store';
import { spacing } from '../../theme';
import { joinLabels, LABELS_BY_KIND } from '../entries/entry-labels';
import { getScheduleRowContent } from '../entries/schedule-row-content';
import { MatchRow } from './match-row';

type ScheduleResultRowProps = { match: ScheduleMatch; terms: SearchTerms };

export const ScheduleResultRow = memo(function ScheduleResultRow({
  match,
  terms,
}: ScheduleResultRowProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const { schedule } = match.ledger;
  return (
    <View style={styles.schedule}>
      <MatchRow
        {...getScheduleRowContent(match, today, formatter)}
        record={schedule}
        terms={terms}
        onPress={() => router.navigate(getScheduleRoute(schedule.id))}
      />
    </View>
  );
});

type TransactionResultRowProps = {
  transaction: TransactionMatch;
  terms: SearchTerms;
  position: GroupPosition;
};

export const TransactionResultRow = memo(function TransactionResultRow({
  transaction,
  terms,
  position,
}: TransactionResultRowProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { id, date, amountMinor, currency, kind } = transaction;
  return (
    <GroupedItem position={position}>
      <MatchRow
        variant="grouped"
        record={transaction}
        terms={terms}
        subtitle={formatDate(date, today)}
        showsCategory
        amount={{ amountMinor, currency, kind }}
        onPress={() => router.navigate(getTransactionRoute(id))}
      />
    </GroupedItem>
  );
});

/** The count and totals of every match. Neither kinds nor currencies are added together. */
export function TransactionsHeader({
  transactionCount,
  totals,
}: Pick<SearchResults, 'transactionCount' | 'totals'>): ReactElement {
  const { formatCount, formatNumber } = useFormatter();
  const formatAmount = useFormatAmount();
  const preferredCurrency = useSettings((settings) => settings.currency);

  function formatTotals(kind: Kind): string {
    const texts = sumByCurrency(
      totals.filter((total) => total.kind === kind),
      preferredCurrency,
    ).map(({ amountMinor, currency }) =>
      formatAmount(amountMinor, currency, { kind }),
    );
    // Masked totals are identical, and several in a row would read as one line of dots.
    return joinLabels([...new Set(texts)]);
  }

  const lines = (['expense', 'income'] as const)
    .map((kind) => ({ kind, text: formatTotals(kind) }))
    .filter(({ text }) => text !== '');

  if (totals.length === 1) {
    return (
      <SectionHeader
        title="Transactions"
        detail={joinLabels([formatNumber(transactionCount), lines[0]!.text])}
      />
    );
  }
  return (
    <View style={styles.totals}>
      <SectionHeader
        title="Transactions"
        detail={formatCount(transactionCount, 'match', 'matches')}
      />
      {lines.map(({ kind, text }) => (
        <View key={kind} accessible style={styles.totalLine}>
          <Text variant="caption" color="textSecondary">
            {LABELS_BY_KIND[kind].total}
          </Text>
          <Text
            variant="control"
            color={kind === 'income' ? 'income' : 'text'}
            align="right"
            style={styles.totalText}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  schedule: { paddingBottom: spacing.row },
  totals: { paddingBottom: spacing.row },
  totalLine: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  totalText: { flex: 1 },
});
