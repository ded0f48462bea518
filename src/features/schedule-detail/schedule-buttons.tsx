import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { MIN_DATE } from '../../lib/local-date';
import { getOccurrenceRoute } from '../../lib/routes';
import { isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import {
  findNextUnpaidOccurrence,
  getScheduleStatus,
} from '../../lib/schedules/schedule-progress';
import { useToday } from '../../stores/device-store';
import { spacing } from '../../theme';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { getPayoffRoute, getScheduleEditorRoute } from './routes';
import { useScheduleActions } from './use-schedule-actions';

export function ScheduleButtons({
  ledger,
}: {
  ledger: Ledger;
}): ReactElement | null {
  const today = useToday();
  const actions = useScheduleActions(ledger);
  const { schedule } = ledger;
  const scheduleId = schedule.id;
  const status = getScheduleStatus(ledger, today);

  if (status === 'completed') return null;
  if (status === 'archived') {
    return (
      <Button
        variant="secondary"
        label="Unarchive"
        onPress={actions.unarchivePayments}
      />
    );
  }

  const next = findNextUnpaidOccurrence(ledger, MIN_DATE, today);
  // During a pause the main action is Resume, unless a payment from before it is overdue.
  const offersPayment =
    next && (status !== 'paused' || next.state === 'overdue');
  const verb = LABELS_BY_KIND[schedule.kind].paid.toLowerCase();
  return (
    <View style={styles.buttons}>
      {offersPayment && (
        <Button
          label={isOneOff(schedule) ? `Mark ${verb}` : `Mark next ${verb}`}
          style={styles.primaryButton}
          onPress={() =>
            router.navigate(
              getOccurrenceRoute({
                scheduleId,
                occurrenceDate: next.occurrenceDate,
              }),
            )
          }
        />
      )}
      {status === 'paused' && (
        <Button
          variant={offersPayment ? 'secondary' : 'primary'}
          label="Resume"
          style={offersPayment ? styles.secondaryButton : styles.primaryButton}
          onPress={actions.resumePayments}
        />
      )}
      {schedule.type === 'installment' ? (
        <Button
          variant="secondary"
          label="Pay off"
          style={styles.secondaryButton}
          onPress={() => router.navigate(getPayoffRoute(scheduleId))}
        />
      ) : (
        <Button
          variant="secondary"
          label="Edit"
          style={styles.secondaryButton}
          onPress={() => router.navigate(getScheduleEditorRoute(schedule))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primaryButton: { flexGrow: 8 },
  secondaryButton: { flexGrow: 1 },
});
