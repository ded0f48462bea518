import { closeScreen } from '../../components/close-screen';
import { useFormatter } from '../../components/use-formatter';
import {
  archiveSchedule,
  deleteSchedule,
  resumeSchedule,
  unarchiveSchedule,
} from '../../db/schedules';
import type { Ledger } from '../../lib/schedules/ledger';
import { applyResume } from '../../lib/schedules/pauses';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';

type ScheduleActions = Record<
  | 'resumePayments'
  | 'archivePayments'
  | 'unarchivePayments'
  | 'confirmDeletion',
  () => Promise<void>
>;

/** The writes that need no form. Each ends in a toast with Undo. */
export function useScheduleActions(ledger: Ledger): ScheduleActions {
  const today = useToday();
  const { dialogs } = useServices();
  const { formatCount } = useFormatter();
  const { write } = useWrite();
  const { id, name } = ledger.schedule;

  async function resumePayments(): Promise<void> {
    if (!applyResume(ledger, today).ok) {
      await dialogs.showAlert({
        title: 'Can’t resume early',
        message:
          'A payment after this pause is already paid or skipped. Undo that first, then resume.',
      });
      return;
    }
    await write((database) => resumeSchedule(database, id, today), {
      successMessage: `${name} resumed`,
    });
  }

  async function archivePayments(): Promise<void> {
    await write((database) => archiveSchedule(database, id, today), {
      successMessage: `${name} archived`,
    });
  }

  async function unarchivePayments(): Promise<void> {
    await write((database) => unarchiveSchedule(database, id, today), {
      successMessage: `${name} unarchived`,
    });
  }

  /** Resolves with null when cancelled. */
  function askDeletionChoice(): Promise<{ keepPayments: boolean } | null> {
    const { paymentCount } = ledger.payments;
    const title = `Delete ${name}?`;
    const deleteAll = { value: { keepPayments: false }, isDestructive: true };
    if (paymentCount === 0) {
      return dialogs.showActionSheet({
        title,
        message: 'Nothing more will be due.',
        options: [{ ...deleteAll, label: 'Delete' }],
      });
    }
    return dialogs.showActionSheet<{ keepPayments: boolean }>({
      title,
      message: `Nothing more will be due. You can keep its ${formatCount(paymentCount, 'payment')} in your history.`,
      options: [
        { label: 'Delete and keep payments', value: { keepPayments: true } },
        { ...deleteAll, label: 'Delete with payments' },
      ],
    });
  }

  async function confirmDeletion(): Promise<void> {
    const choice = await askDeletionChoice();
    if (!choice) return;
    const result = await write(
      (database) => deleteSchedule(database, id, choice),
      { successMessage: `${name} deleted`, failureSummary: 'Couldn’t delete' },
    );
    if (result.ok) closeScreen();
  }

  return {
    resumePayments,
    archivePayments,
    unarchivePayments,
    confirmDeletion,
  };
}
