import { v5 as createUuidV5 } from 'uuid';
import type { LocalDate } from './local-date';
import type { OverrideAction, TransactionRole } from './records';

// Derived ids make a double tap, or two offline devices, produce one record. They are stored: never change them.
const ID_NAMESPACE = '6f1c2b9e-3d54-4a7b-9c08-5e2d7a41b8f3';

export function derivePaymentId(
  scheduleId: string,
  occurrenceDateOrRole: LocalDate | TransactionRole,
): string {
  return createUuidV5(`${scheduleId}/${occurrenceDateOrRole}`, ID_NAMESPACE);
}

export function deriveOverrideId(
  scheduleId: string,
  occurrenceDate: LocalDate,
  action: OverrideAction,
): string {
  return createUuidV5(
    `${scheduleId}/${occurrenceDate}/${action}`,
    ID_NAMESPACE,
  );
}

/** The id of the schedule into which a transaction is converted. */
export function deriveScheduleId(transactionId: string): string {
  return createUuidV5(`${transactionId}/schedule`, ID_NAMESPACE);
}

/** The id of the one-off that holds the rest of an underpaid bill. */
export function deriveRemainderId(paymentId: string): string {
  return createUuidV5(`${paymentId}/remainder`, ID_NAMESPACE);
}
