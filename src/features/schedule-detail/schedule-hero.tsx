import type { ReactElement } from 'react';
import { Amount } from '../../components/amount';
import { HeroCard } from '../../components/hero-card';
import { ProgressBar } from '../../components/progress-bar';
import { Stat, StatRow } from '../../components/stat';
import { useFormatter } from '../../components/use-formatter';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { MIN_DATE } from '../../lib/local-date';
import { isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import { findPendingPause } from '../../lib/schedules/pauses';
import {
  findNextUnpaidOccurrence,
  getScheduleProgress,
  getScheduleStatus,
  type ScheduleProgress,
} from '../../lib/schedules/schedule-progress';
import type { UnpaidTotal } from '../../lib/schedules/unpaid-totals';
import { getYearlyAmount } from '../../lib/schedules/yearly-amount';
import { useToday } from '../../stores/device-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { StatusPill } from './status-pill';

type HeroProps = { ledger: Ledger };

type HeroAmountProps = HeroProps & {
  amountMinor: number;
  variant?: 'hero';
  /** A planned amount is an estimate when the bill's amount varies. */
  isPlanned?: boolean;
};

function HeroAmount({
  ledger: { schedule },
  isPlanned = false,
  ...amountProps
}: HeroAmountProps): ReactElement {
  return (
    <Amount
      color="onHero"
      currency={schedule.currency}
      isEstimate={isPlanned && schedule.isAmountEstimated}
      {...amountProps}
    />
  );
}

function getPaidLabel({ schedule }: Ledger): string {
  return LABELS_BY_KIND[schedule.kind].paid;
}

function PaidHero({ ledger }: HeroProps): ReactElement {
  const { paidMinor } = ledger.payments;
  return (
    <HeroCard
      label={`${getPaidLabel(ledger)} so far`}
      amount={
        <HeroAmount ledger={ledger} variant="hero" amountMinor={paidMinor} />
      }
    >
      <StatusPill ledger={ledger} />
    </HeroCard>
  );
}

function OpenEndedHero({ ledger }: HeroProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  // The same occurrence that "Mark next paid" opens.
  const next = findNextUnpaidOccurrence(ledger, MIN_DATE, today);
  if (!next) return <PaidHero ledger={ledger} />;

  const { schedule, payments } = ledger;
  const verb = LABELS_BY_KIND[schedule.kind].unpaid.toLowerCase();
  const yearlyLabel =
    schedule.kind === 'income' ? 'Yearly income' : 'Yearly cost';
  const day = next.date === today ? 'today' : formatDate(next.date, today);
  return (
    <HeroCard
      label={`${next.state === 'overdue' ? 'Was' : 'Next'} ${verb} ${day}`}
      amount={
        <HeroAmount
          ledger={ledger}
          variant="hero"
          amountMinor={next.amountMinor}
          isPlanned={next.isEstimated}
        />
      }
    >
      <StatRow>
        <Stat isOnHero label={`${getPaidLabel(ledger)} so far`}>
          <HeroAmount ledger={ledger} amountMinor={payments.paidMinor} />
        </Stat>
        <Stat
          isOnHero
          label={
            findPendingPause(schedule, today) ? 'Next 12 months' : yearlyLabel
          }
        >
          <HeroAmount
            ledger={ledger}
            amountMinor={getYearlyAmount(ledger, today).amountMinor}
            isPlanned
          />
        </Stat>
      </StatRow>
      <StatusPill ledger={ledger} />
    </HeroCard>
  );
}

function CompletedHero({
  ledger,
  paidMinor,
  paidCount,
}: HeroProps &
  Pick<ScheduleProgress, 'paidMinor' | 'paidCount'>): ReactElement {
  const paidLabel = getPaidLabel(ledger);
  return (
    <HeroCard
      label={`${paidLabel} in all`}
      amount={
        <HeroAmount ledger={ledger} variant="hero" amountMinor={paidMinor} />
      }
    >
      <ProgressBar
        isOnHero
        label="Nothing remaining"
        progress={1}
        segments={{ paid: paidCount, total: paidCount }}
      />
      <StatusPill ledger={ledger} />
    </HeroCard>
  );
}

function FiniteHero({
  ledger,
  paidMinor,
  paidCount,
  remaining,
  lastDueDate,
}: HeroProps & ScheduleProgress & { remaining: UnpaidTotal }): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  const lastDateLabel = useIsNarrowWindow() ? 'Ends' : 'Last payment';
  const totalMinor = paidMinor + remaining.amountMinor;
  const totalCount = paidCount + remaining.count;
  const paidLabel = getPaidLabel(ledger);

  return (
    <HeroCard
      label="Remaining"
      amount={
        <HeroAmount
          ledger={ledger}
          variant="hero"
          amountMinor={remaining.amountMinor}
          isPlanned
        />
      }
    >
      <ProgressBar
        isOnHero
        label={`${paidCount} of ${totalCount} ${paidLabel.toLowerCase()}`}
        progress={paidMinor / totalMinor}
        segments={{ paid: paidCount, total: totalCount }}
      />
      <StatRow>
        <Stat isOnHero label={paidLabel}>
          <HeroAmount ledger={ledger} amountMinor={paidMinor} />
        </Stat>
        <Stat isOnHero label="Total">
          <HeroAmount ledger={ledger} amountMinor={totalMinor} isPlanned />
        </Stat>
        {lastDueDate && (
          <Stat
            isOnHero
            label={isOneOff(ledger.schedule) ? 'Due' : lastDateLabel}
          >
            {formatDate(lastDueDate, today)}
          </Stat>
        )}
      </StatRow>
      <StatusPill ledger={ledger} />
    </HeroCard>
  );
}

export function ScheduleHero({ ledger }: HeroProps): ReactElement {
  const today = useToday();
  const { remaining, ...progress } = getScheduleProgress(ledger, today);
  // An archived plan was stopped, not repaid, so a full progress bar would mislead.
  if (ledger.schedule.status === 'archived')
    return <PaidHero ledger={ledger} />;
  if (getScheduleStatus(ledger, today) === 'completed')
    return <CompletedHero ledger={ledger} {...progress} />;
  return remaining ? (
    <FiniteHero ledger={ledger} remaining={remaining} {...progress} />
  ) : (
    <OpenEndedHero ledger={ledger} />
  );
}
