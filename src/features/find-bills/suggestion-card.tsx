import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { EntryRow } from '../../components/entry-row';
import { Text } from '../../components/text';
import { useFormatter } from '../../components/use-formatter';
import { useIsLargeText } from '../../components/use-is-large-text';
import { useTheme } from '../../components/use-theme';
import type { ScheduleSuggestion } from '../../lib/recurring-detection';
import { getScheduleRoute } from '../../lib/routes';
import { describeTerm } from '../../lib/schedules/descriptions';
import { useCategoryIndex } from '../../queries/category-index';
import { useSuggestionAcceptance } from '../../queries/recurring-suggestions';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';

export function SuggestionCard({
  suggestion,
}: {
  suggestion: ScheduleSuggestion;
}): ReactElement {
  const { fields, payments, missedDates, nextDate } = suggestion;
  const { colors } = useTheme();
  const { formatCount, formatDate, formatShortMonthYear } = useFormatter();
  const isStacked = useIsLargeText();
  const today = useToday();
  const category = useCategoryIndex().getCategory(fields.categoryId);
  const { scheduleId, acceptSuggestion } = useSuggestionAcceptance(suggestion);
  const term = {
    ...fields,
    monthWeekday: null,
    weekendAdjustment: 'none',
  } as const;

  return (
    <Card>
      <EntryRow
        variant="plain"
        category={category}
        title={fields.name}
        subtitle={describeTerm(term, (date) => formatDate(date, date))}
        amount={{ ...fields, isEstimate: fields.isAmountEstimated }}
      />
      <View style={[styles.footer, { borderColor: colors.border }]}>
        <View
          accessible
          style={[styles.history, isStacked && styles.stackedHistory]}
        >
          <Text variant="caption">
            {nextDate < today ? 'Was' : 'Next'}{' '}
            {fields.kind === 'income' ? 'expected' : 'due'}{' '}
            {formatDate(nextDate, today)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatCount(payments.length, 'payment')} since{' '}
            {formatShortMonthYear(fields.startDate)}
          </Text>
          {missedDates.length > 0 && (
            <Text variant="caption" color="textSecondary">
              Skips{' '}
              {missedDates.length === 1
                ? formatDate(missedDates[0]!, today)
                : formatCount(missedDates.length, 'date')}
              : no payment found
            </Text>
          )}
        </View>
        {scheduleId ? (
          <Button
            size="compact"
            variant="secondary"
            icon={Check}
            label="Added"
            accessibilityLabel={`Added. View ${fields.name}`}
            onPress={() => router.push(getScheduleRoute(scheduleId))}
          />
        ) : (
          <Button
            size="compact"
            icon={Plus}
            label="Add"
            accessibilityLabel={`Add ${fields.name}`}
            onPress={acceptSuggestion}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
  history: { flexGrow: 1, flexBasis: 120, gap: spacing.xxs },
  stackedHistory: { flexBasis: '100%' },
});
