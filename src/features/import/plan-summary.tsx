import { type ReactElement, useMemo } from 'react';
import { CurrencyTotals } from '../../components/amount';
import { HeroCard } from '../../components/hero-card';
import { Stat, StatRow } from '../../components/stat';
import { Text } from '../../components/text';
import { useFormatter } from '../../components/use-formatter';
import type { ImportPlan } from '../../db/import';
import { getEarlierDate, getLaterDate } from '../../lib/local-date';
import { sumByCurrency } from '../../lib/totals';
import { useSettings } from '../../stores/settings-store';
import { describePlannedRecords } from './import-labels';

type PlanSummaryProps = { label: string; plan: ImportPlan };

/** `plan` must add at least one record. */
export function PlanSummary({ label, plan }: PlanSummaryProps): ReactElement {
  const formatter = useFormatter();
  const currency = useSettings((settings) => settings.currency);
  const { expenses, income, firstDate, lastDate } = useMemo(() => {
    const rows = [...plan.payments, ...plan.schedules].map(({ row }) => row);
    const dates = rows.map(({ date }) => date);
    return {
      expenses: sumByCurrency(
        rows.filter(({ kind }) => kind === 'expense'),
        currency,
      ),
      income: sumByCurrency(
        rows.filter(({ kind }) => kind === 'income'),
        currency,
      ),
      firstDate: dates.reduce(getEarlierDate),
      lastDate: dates.reduce(getLaterDate),
    };
  }, [plan, currency]);
  const period = [...new Set([firstDate, lastDate])]
    .map(formatter.formatDateWithYear)
    .join(' – ');
  const isSchedules = plan.schedules.length > 0;

  return (
    <HeroCard
      label={label}
      amount={
        <>
          <Text variant="title" color="onHero">
            {describePlannedRecords(plan, formatter)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {isSchedules ? `Next due ${period}` : period}
          </Text>
        </>
      }
    >
      <StatRow>
        <Stat isOnHero label={isSchedules ? 'Next payments' : 'Expenses'}>
          <CurrencyTotals
            color="onHero"
            totals={expenses}
            fallbackCurrency={income[0]?.currency}
          />
        </Stat>
        {!isSchedules && (
          <Stat isOnHero label="Income" align="right">
            <CurrencyTotals
              color="onHero"
              align="right"
              totals={income}
              fallbackCurrency={expenses[0]?.currency}
            />
          </Stat>
        )}
      </StatRow>
    </HeroCard>
  );
}
