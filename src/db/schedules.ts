import type { LocalDate } from '../lib/local-date';
import type { Pause, Schedule, Transaction } from '../lib/records';
import type { Ledger } from '../lib/schedules/ledger';
import {
  applyArchive,
  applyPause,
  applyResume,
  applyUnarchive,
  type PauseResult,
} from '../lib/schedules/pauses';
import { isPaymentIgnored } from '../lib/schedules/payment-summary';
import {
  reviseSchedule,
  type ScheduleRevision,
} from '../lib/schedules/revision';
import type { ChangeSet } from './changes';
import type { Database, ReadSession } from './database';
import { selectAllPayments } from './payment-summaries';
import { selectPayments } from './transactions';

// Screens check an edit with the same lib functions first, so a refusal here means that sync changed the schedule meanwhile.

export type ScheduleWithPayments = { ledger: Ledger; payments: Transaction[] };

export async function requireLedger(
  session: ReadSession,
  scheduleId: string,
): Promise<Ledger> {
  const ledger = await session.findLedger(scheduleId);
  if (!ledger) throw new Error(`No schedule has id "${scheduleId}"`);
  return ledger;
}

export function readScheduleWithPayments(
  database: Database,
  scheduleId: string,
): Promise<ScheduleWithPayments | null> {
  return database.read(async (session) => {
    const ledger = await session.findLedger(scheduleId);
    return (
      ledger && { ledger, payments: await selectPayments(session, scheduleId) }
    );
  });
}

export function updateSchedule(
  database: Database,
  scheduleId: string,
  revision: ScheduleRevision,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const ledger = await requireLedger(session, scheduleId);
    const payments = await selectPayments(session, scheduleId);
    const result = reviseSchedule(ledger, payments, revision, today);
    if (!result.ok) {
      throw new Error(
        `Revision of schedule "${scheduleId}" refused: ${result.reason}`,
      );
    }

    const { schedule, overrides } = result.ledger;
    const keptIds = new Set(overrides.map(({ id }) => id));
    await session.saveRecords('schedule', [schedule]);
    await session.deleteRecords(
      'occurrenceOverride',
      ledger.overrides.map(({ id }) => id).filter((id) => !keptIds.has(id)),
    );
    await session.saveRecords(
      'occurrenceOverride',
      overrides.filter((override) => !ledger.overrides.includes(override)),
    );
  });
}

function replaceSchedule(
  database: Database,
  scheduleId: string,
  buildSchedule: (ledger: Ledger) => Schedule,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const ledger = await requireLedger(session, scheduleId);
    await session.saveRecords('schedule', [buildSchedule(ledger)]);
  });
}

function unwrapPauseResult(result: PauseResult): Schedule {
  if (!result.ok) throw new Error(`Change of pauses refused: ${result.reason}`);
  return result.schedule;
}

export function pauseSchedule(
  database: Database,
  scheduleId: string,
  pause: Pause,
): Promise<ChangeSet<void>> {
  return replaceSchedule(database, scheduleId, (ledger) =>
    unwrapPauseResult(applyPause(ledger, pause)),
  );
}

export function resumeSchedule(
  database: Database,
  scheduleId: string,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return replaceSchedule(database, scheduleId, (ledger) =>
    unwrapPauseResult(applyResume(ledger, today)),
  );
}

export function archiveSchedule(
  database: Database,
  scheduleId: string,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return replaceSchedule(database, scheduleId, (ledger) =>
    applyArchive(ledger, today),
  );
}

export function unarchiveSchedule(
  database: Database,
  scheduleId: string,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return replaceSchedule(database, scheduleId, (ledger) =>
    applyUnarchive(ledger, today),
  );
}

export function deleteSchedule(
  database: Database,
  scheduleId: string,
  { keepPayments }: { keepPayments: boolean },
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { schedule, overrides } = await requireLedger(session, scheduleId);
    // An ignored payment would become visible once its schedule is gone.
    const deletedPayments = (
      await selectAllPayments(session, scheduleId)
    ).filter(
      (payment) =>
        !keepPayments || isPaymentIgnored(payment, schedule, overrides),
    );
    await session.deleteRecords('schedule', [scheduleId]);
    await session.deleteRecords(
      'transaction',
      deletedPayments.map(({ id }) => id),
    );
    if (!keepPayments) {
      await session.deleteRecords(
        'occurrenceOverride',
        overrides.map(({ id }) => id),
      );
    }
  });
}
