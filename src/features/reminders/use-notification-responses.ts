import { router } from 'expo-router';
import { useEffect } from 'react';
import { readOccurrence } from '../../db/occurrences';
import { markOccurrencePaid } from '../../db/payments';
import { toLocalDate } from '../../lib/local-date';
import { getOccurrenceRoute } from '../../lib/routes';
import { isUnpaid } from '../../lib/schedules/occurrences';
import { useWrite } from '../../queries/use-write';
import type { NotificationResponse } from '../../services/notifications';
import { useDatabase } from '../../stores/database-context';
import { useServices } from '../../stores/services-context';
import { useAppLock } from '../app-lock/app-lock-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { parseOccurrenceKey } from '../occurrence/occurrence-routes';

/** Opens or pays the occurrence of a tapped reminder. Mount it once. */
export function useNotificationResponses(): void {
  const database = useDatabase();
  const { notifications, clock } = useServices();
  const { write } = useWrite();
  const { isLocked } = useAppLock();

  useEffect(() => {
    // The service keeps the last response until there is a subscriber, so it is handled after the unlock.
    if (isLocked) return;

    async function handleResponse({
      action,
      data,
    }: NotificationResponse): Promise<void> {
      const key = parseOccurrenceKey(data);
      if (!key) return;

      if (action === 'markPaid') {
        const today = toLocalDate(clock.getNow());
        const detail = await readOccurrence(database, key, today).catch(
          () => null,
        );
        if (detail && isUnpaid(detail.occurrence)) {
          const { name, kind } = detail.ledger.schedule;
          const result = await write(
            () => markOccurrencePaid(database, key, { today }),
            {
              successMessage: `${name} ${LABELS_BY_KIND[kind].markedPaid}`,
            },
          );
          if (result.ok) return;
        }
      }
      // The sheet also shows why nothing was paid: the occurrence is settled, deleted or unreadable.
      router.navigate(getOccurrenceRoute(key));
    }

    let lastResponse = Promise.resolve();
    return notifications.subscribeToResponses((response) => {
      lastResponse = lastResponse.then(() => handleResponse(response));
    });
  }, [isLocked, database, notifications, clock, write]);
}
