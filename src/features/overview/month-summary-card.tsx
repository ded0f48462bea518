import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { CurrencyTotals } from '../../components/amount';
import { HeroCard, HeroPill } from '../../components/hero-card';
import { ProgressBar } from '../../components/progress-bar';
import { Stat, StatRow } from '../../components/stat';
import { Touchable } from '../../components/touchable';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { Overview, Payday } from '../../lib/overview';
import { getTotalMinor } from '../../lib/period-totals';
import type { Money } from '../../lib/totals';
import { useToday } from '../../stores/device-store';
import { useSettings } from '../../stores/settings-store';
import { useOpenTotal } from './use-open-total';

function useDescribeTotals(): (
  totals: readonly Money[],
  separator: string,
) => string {
  const formatAmount = useFormatAmount();
  return (totals, separator) =>
    totals
      .map(({ amountMinor, currency }) => formatAmount(amountMinor, currency))
      .join(separator);
}

function PaydayPill({ payday }: { payday: Payday }): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const describeTotals = useDescribeTotals();
  const openTotal = useOpenTotal();
  const { date, totals, range } = payday;
  const suffix = `due before payday, ${formatDate(date, today)}`;

  if (totals.length === 0) {
    return <HeroPill icon={CalendarClock} label={`Nothing ${suffix}`} />;
  }
  return (
    <HeroPill
      icon={CalendarClock}
      label={`${describeTotals(totals, ' and ')} ${suffix}`}
      onPress={() =>
        openTotal(totals, { ...range, kind: 'expense', segment: 'projected' })
      }
    />
  );
}

export function MonthSummaryCard({
  overview,
}: {
  overview: Overview;
}): ReactElement {
  const { month, totals, payday, overdue, hasSchedules } = overview;
  const defaultCurrency = useSettings((settings) => settings.currency);
  const describeTotals = useDescribeTotals();
  const openTotal = useOpenTotal();

  // The headline currency is also that of the progress bar and of any figure that is zero.
  const currency =
    (totals.due[0] ?? totals.paid[0] ?? totals.income[0])?.currency ??
    defaultCurrency;
  const listLines = (lines: Money[]): Money[] =>
    lines.length > 0 ? lines : [{ currency, amountMinor: 0 }];
  const due = listLines(totals.due);
  const paid = listLines(totals.paid);
  const income = listLines(totals.income);
  const paidMinor = getTotalMinor(paid, currency);
  const isEverythingPaid =
    hasSchedules &&
    paidMinor > 0 &&
    totals.due.length === 0 &&
    overdue.length === 0;

  return (
    <HeroCard
      label="Still due this month"
      amount={
        <Touchable
          aria-label={`Still due, ${describeTotals(due, ', ')}`}
          onPress={() =>
            openTotal(due, { ...month, kind: 'expense', segment: 'projected' })
          }
        >
          <CurrencyTotals variant="hero" color="onHero" totals={due} />
        </Touchable>
      }
    >
      <ProgressBar
        isOnHero
        label={`Share paid this month, in ${currency}`}
        progress={paidMinor / (paidMinor + getTotalMinor(due, currency))}
      />
      <StatRow>
        <Stat
          isOnHero
          label="Paid"
          onPress={() => openTotal(paid, { ...month, kind: 'expense' })}
        >
          <CurrencyTotals color="onHero" totals={paid} />
        </Stat>
        <Stat
          isOnHero
          label="Income"
          align="right"
          onPress={() => openTotal(income, { ...month, kind: 'income' })}
        >
          <CurrencyTotals color="onHero" align="right" totals={income} />
        </Stat>
      </StatRow>
      {payday && <PaydayPill payday={payday} />}
      {!payday && isEverythingPaid && (
        <HeroPill icon={CircleCheck} label="All paid for this month" />
      )}
    </HeroCard>
  );
}
