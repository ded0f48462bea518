import type { ReactElement } from 'react';
import { Amount } from '../../components/amount';
import { HeroCard } from '../../components/hero-card';
import { ProgressBar } from '../../components/progress-bar';
import { Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { type Figure, getFigureTotal } from '../../lib/insights/figures';
import type { FigureFilter } from '../../lib/insights/filter';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { useDescribeFilter } from '../insights/figure-labels';

type FigureCardProps = { filter: FigureFilter; figure: Figure };

/** The filter in words, and how its total is made up. */
export function FigureCard({ filter, figure }: FigureCardProps): ReactElement {
  const formatAmount = useFormatAmount();
  const describeFilter = useDescribeFilter();
  const { currency, kind } = filter;
  const labels = LABELS_BY_KIND[kind];
  const totalMinor = getFigureTotal(figure);
  const paid = `${formatAmount(figure.paidMinor, currency)} ${labels.paid.toLowerCase()}`;
  const projected = `${formatAmount(figure.projectedMinor, currency)} ${labels.projected.toLowerCase()}`;

  return (
    <HeroCard
      label={describeFilter(filter)}
      amount={
        <Amount
          variant="hero"
          color="onHero"
          amountMinor={totalMinor}
          currency={currency}
        />
      }
    >
      <ProgressBar
        isOnHero
        label={`Share ${labels.paid.toLowerCase()}`}
        progress={figure.paidMinor / totalMinor}
      />
      <Text variant="control" color="onHero">
        {`${paid} + ${projected}`}
      </Text>
    </HeroCard>
  );
}
