import Bell from 'lucide-react-native/icons/bell';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getCategoryIcon } from '../../components/category-icons';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { SectionHeader } from '../../components/section-header';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { describeTerm, isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import { formatAnnualRate, getTotalInterest } from '../../lib/schedules/loans';
import { useCategoryIndex } from '../../queries/category-index';
import { useLocale } from '../../stores/device-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { describeDaysBefore } from '../reminders/reminder-options';

function LoanRows({ ledger }: { ledger: Ledger }): ReactElement {
  const { decimalSeparator } = useLocale();
  const formatAmount = useFormatAmount();
  const { currency, annualRateBasisPoints, principalMinor } = ledger.schedule;
  const { downPaymentMinor } = ledger.payments;
  const interestMinor = getTotalInterest(ledger.schedule);

  return (
    <>
      {downPaymentMinor > 0 && (
        <ListRow
          icon={HandCoins}
          label="Down payment"
          value={formatAmount(downPaymentMinor, currency)}
        />
      )}
      {principalMinor !== null && (
        <ListRow
          icon={Landmark}
          label="Borrowed"
          value={formatAmount(principalMinor, currency)}
        />
      )}
      {annualRateBasisPoints !== null && (
        <ListRow
          icon={Percent}
          label="Interest rate"
          value={`${formatAnnualRate(annualRateBasisPoints, decimalSeparator)} a year`}
        />
      )}
      {interestMinor !== null && !ledger.payments.isPaidOff && (
        <ListRow
          icon={TrendingUp}
          label="Total interest"
          value={formatAmount(interestMinor, currency)}
        />
      )}
    </>
  );
}

export function ScheduleFacts({ ledger }: { ledger: Ledger }): ReactElement {
  const formatter = useFormatter();
  const { getCategory, getCategoryPath } = useCategoryIndex();
  const { schedule } = ledger;
  const { categoryId, reminderDaysBefore, note } = schedule;

  return (
    <View>
      <SectionHeader title="Details" />
      <ListGroup>
        <ListRow
          icon={Repeat}
          label="Repeats"
          value={
            isOneOff(schedule)
              ? 'Never'
              : describeTerm(schedule, (date) =>
                  formatter.formatDate(date, date),
                )
          }
        />
        <ListRow
          icon={getCategoryIcon(getCategory(categoryId).icon)}
          label="Category"
          value={getCategoryPath(categoryId)}
        />
        <LoanRows ledger={ledger} />
        {schedule.reminderEnabled && (
          <ListRow
            icon={Bell}
            label="Reminder"
            value={describeDaysBefore(reminderDaysBefore, formatter)}
          />
        )}
        {schedule.autopayStartDate !== null && (
          <ListRow
            icon={RefreshCw}
            label={LABELS_BY_KIND[schedule.kind].autopay}
            value="On"
          />
        )}
        {note !== '' && (
          <ListRow icon={TextAlignStart} label="Note" value={note} />
        )}
      </ListGroup>
    </View>
  );
}
