import { router } from 'expo-router';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import PenLine from 'lucide-react-native/icons/pen-line';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../components/amount';
import { CategoryBadge } from '../../components/badge';
import { EntryRow } from '../../components/entry-row';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import { useFormatter } from '../../components/use-formatter';
import type { TransactionDetail } from '../../db/transactions';
import { getCurrencyName } from '../../lib/currency-names';
import type { Schedule, Transaction } from '../../lib/records';
import { getScheduleRoute } from '../../lib/routes';
import { describeFrequency, isOneOff } from '../../lib/schedules/descriptions';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import {
  getScheduleNoun,
  joinLabels,
  LABELS_BY_KIND,
} from '../entries/entry-labels';

const LABELS_BY_SOURCE: Record<Transaction['createdVia'], string> = {
  editor: 'By hand',
  bulk: 'As a past payment',
  quick: 'With Quick Entry',
  markPaid: 'From its schedule',
  autopay: 'By autopay',
  import: 'From a file',
};
const LABELS_BY_ROLE = { downPayment: 'Down payment', payoff: 'Payoff' };

type ScheduleLinkProps = { schedule: Schedule; transaction: Transaction };

function ScheduleLink({
  schedule,
  transaction: { role, occurrenceDate },
}: ScheduleLinkProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { getCategory } = useCategoryIndex();
  const subtitle = joinLabels([
    isOneOff(schedule) ? 'Once' : describeFrequency(schedule),
    role && LABELS_BY_ROLE[role],
    occurrenceDate && `For ${formatDate(occurrenceDate, today)}`,
  ]);

  return (
    <ListGroup title="Part of">
      <EntryRow
        variant="grouped"
        category={getCategory(schedule.categoryId)}
        title={schedule.name}
        subtitle={subtitle}
        hasChevron
        accessibilityLabel={`View ${getScheduleNoun(schedule)}, ${schedule.name}, ${subtitle}`}
        onPress={() => router.push(getScheduleRoute(schedule.id))}
      />
    </ListGroup>
  );
}

export function TransactionFields({
  detail: { transaction, schedule },
}: {
  detail: TransactionDetail;
}): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useFormatter();
  const { getCategory, getCategoryPath } = useCategoryIndex();
  const { name, kind, amountMinor, currency, categoryId, date, note } =
    transaction;

  return (
    <>
      <View style={styles.heading}>
        <CategoryBadge category={getCategory(categoryId)} size={64} />
        <Text
          variant="section"
          role="heading"
          align="center"
          style={styles.name}
        >
          {name}
        </Text>
        <Amount
          variant="hero"
          align="center"
          amountMinor={amountMinor}
          currency={currency}
          kind={kind}
        />
      </View>
      <ListGroup>
        <ListRow
          icon={Calendar}
          label={`${LABELS_BY_KIND[kind].paid} on`}
          value={formatWeekdayDate(date, today)}
        />
        <ListRow
          icon={Tag}
          label="Category"
          value={getCategoryPath(categoryId)}
        />
        <ListRow
          icon={ArrowDownUp}
          label="Kind"
          value={LABELS_BY_KIND[kind].name}
        />
        <ListRow
          icon={Coins}
          label="Currency"
          value={getCurrencyName(currency)}
        />
        <ListRow
          icon={PenLine}
          label="Added"
          value={LABELS_BY_SOURCE[transaction.createdVia]}
        />
      </ListGroup>
      {note !== '' && (
        <ListGroup title="Note">
          <Text selectable style={styles.note}>
            {note}
          </Text>
        </ListGroup>
      )}
      {schedule && (
        <ScheduleLink schedule={schedule} transaction={transaction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: spacing.sm },
  name: { marginTop: spacing.md },
  note: { padding: spacing.card },
});
