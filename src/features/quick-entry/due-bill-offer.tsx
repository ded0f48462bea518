import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { FontScaleLimitContext, Text } from '../../components/text';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import { useTheme } from '../../components/use-theme';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useToday } from '../../stores/device-store';
import { radii, spacing } from '../../theme';
import {
  describeOccurrence,
  isOverdueExpense,
  joinLabels,
  LABELS_BY_KIND,
} from '../entries/entry-labels';
import { useIsTallWindow } from './use-is-tall-window';

// The offer shares a fixed height with the amount, the name and the chips.
const MAX_OFFER_FONT_SCALE = 1.5;

type DueBillOfferProps = {
  occurrence: Occurrence;
  isMasked: boolean;
  onAccept: () => void;
};

/** Offers to settle a matching bill, so that the payment is not counted twice. */
export function DueBillOffer({
  occurrence,
  isMasked,
  onAccept,
}: DueBillOfferProps): ReactElement {
  const { colors } = useTheme();
  const isTall = useIsTallWindow();
  const today = useToday();
  const formatter = useFormatter();
  const formatAmount = useFormatAmount();
  const { schedule, amountMinor, isEstimated } = occurrence;
  const { markPaid } = LABELS_BY_KIND[schedule.kind];

  return (
    <FontScaleLimitContext value={MAX_OFFER_FONT_SCALE}>
      <View style={[styles.offer, { borderColor: colors.outline }]}>
        <View accessible style={[styles.texts, isTall && styles.tallTexts]}>
          <Text variant="rowTitle" numberOfLines={1}>
            {schedule.name}
          </Text>
          <Text
            variant="caption"
            color={isOverdueExpense(occurrence) ? 'danger' : 'textSecondary'}
          >
            {joinLabels([
              describeOccurrence(occurrence, {
                today,
                formatter,
                showsDate: true,
              }),
              !isMasked &&
                formatAmount(amountMinor, schedule.currency, {
                  isEstimate: isEstimated,
                }),
            ])}
          </Text>
        </View>
        <Button
          variant="text"
          label={markPaid}
          accessibilityLabel={`${markPaid} instead, ${schedule.name}`}
          onPress={onAccept}
        />
      </View>
    </FontScaleLimitContext>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  texts: { flex: 1, paddingVertical: spacing.xxs },
  tallTexts: { paddingVertical: spacing.sm },
});
