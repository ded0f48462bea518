import type { RevisionErrorReason } from '../schedules/revision';

/** Each editor shows the message at the field that the person can change to resolve it. */
export const REVISION_ERROR_MESSAGES: Record<RevisionErrorReason, string> = {
  lockedByPayments:
    'The currency and the kind can’t change once there is a payment',
  laterOccurrenceSettled:
    'Dates can only change after the last paid or skipped payment',
  firstDateTooEarly: 'Choose a date after the previous payment’s due date',
  endTooEarly:
    'This ends too early. Keep the first payment and any that are paid or skipped',
  paymentCountTooSmall:
    'Keep every paid, skipped and overdue payment, and one more for what is left',
  totalTooSmall: 'Enter more than what is already paid and overdue',
};
