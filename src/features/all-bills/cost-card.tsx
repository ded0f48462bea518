import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CurrencyTotals } from '../../components/amount';
import { HeroCard } from '../../components/hero-card';
import { GroupCaption } from '../../components/list-group';
import { Stat, StatRow } from '../../components/stat';
import type { ScheduleGroups } from '../../lib/schedule-groups';
import { useSettings } from '../../stores/settings-store';
import { spacing } from '../../theme';

export function CostCard({
  totals: { expense, income },
}: Pick<ScheduleGroups, 'totals'>): ReactElement {
  const currency = useSettings((settings) => settings.currency);
  return (
    <View style={styles.container}>
      <HeroCard
        label="Monthly cost"
        amount={
          <CurrencyTotals
            variant="hero"
            color="onHero"
            totals={expense.monthly}
            fallbackCurrency={currency}
          />
        }
      >
        <StatRow>
          <Stat isOnHero label="Yearly cost">
            <CurrencyTotals
              color="onHero"
              totals={expense.yearly}
              fallbackCurrency={currency}
            />
          </Stat>
          {income.monthly.length > 0 && (
            <Stat isOnHero label="Monthly income" align="right">
              <CurrencyTotals
                color="onHero"
                align="right"
                totals={income.monthly}
              />
            </Stat>
          )}
        </StatRow>
      </HeroCard>
      <GroupCaption>
        Averaged over the next 12 months as scheduled, before any skips or
        one-time changes.
      </GroupCaption>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
