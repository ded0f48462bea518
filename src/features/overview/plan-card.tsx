import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { EntryRow } from '../../components/entry-row';
import { ProgressBar } from '../../components/progress-bar';
import { Span, Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { OpenPlan } from '../../lib/overview';
import { getScheduleRoute } from '../../lib/routes';
import { useCategoryIndex } from '../../queries/category-index';
import { spacing } from '../../theme';
import { joinLabels, LABELS_BY_KIND } from '../entries/entry-labels';

type FigureProps = { amountText: string; label: string };

function Figure({ amountText, label }: FigureProps): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      <Span isBold color="text">
        {amountText}
      </Span>{' '}
      {label}
    </Text>
  );
}

export function PlanCard({ plan }: { plan: OpenPlan }): ReactElement {
  const { formatShortMonthYear } = useFormatter();
  const formatAmount = useFormatAmount();
  const { getCategory } = useCategoryIndex();
  const { id, name, kind, currency, categoryId } = plan.schedule;
  const { paidMinor, paidCount, remaining, lastDueDate } = plan.progress;

  const remainingMinor = remaining?.amountMinor ?? 0;
  const totalCount = paidCount + (remaining?.count ?? 0);
  const paidLabel = LABELS_BY_KIND[kind].paid.toLowerCase();
  const paidText = formatAmount(paidMinor, currency);
  const remainingText = formatAmount(remainingMinor, currency);
  const subtitle = joinLabels([
    `${paidCount} of ${totalCount} ${paidLabel}`,
    plan.isPaused && 'paused',
    lastDueDate && `ends ${formatShortMonthYear(lastDueDate)}`,
  ]);

  return (
    <Card
      accessibilityLabel={`${name}, ${subtitle}, ${paidText} ${paidLabel}, ${remainingText} remaining`}
      onPress={() => router.navigate(getScheduleRoute(id))}
    >
      <EntryRow
        variant="plain"
        category={getCategory(categoryId)}
        title={name}
        subtitle={subtitle}
        hasChevron
      />
      <ProgressBar
        // A recycled card must not animate from the previous plan's progress.
        key={id}
        label={`${name} progress`}
        progress={paidMinor / (paidMinor + remainingMinor)}
        segments={{ paid: paidCount, total: totalCount }}
      />
      <View style={styles.figures}>
        <Figure amountText={paidText} label={paidLabel} />
        <Figure amountText={remainingText} label="remaining" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
