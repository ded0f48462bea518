import {
  addDays,
  compareDates,
  getLaterDate,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../local-date';
import type { Pause, Schedule } from '../records';
import { getEarliestChangeDate, type Ledger } from './ledger';
import { listUnpaidOccurrences } from './occurrences';

export type PauseErrorReason =
  | 'resumeNotAfterStart'
  /** The change would renumber a paid or skipped occurrence. */
  | 'laterOccurrenceSettled';

export type PauseResult =
  { ok: true; schedule: Schedule } | { ok: false; reason: PauseErrorReason };

function addPause(pauses: readonly Pause[], addedPause: Pause): Pause[] {
  const sortedPauses = [...pauses, addedPause].sort((left, right) =>
    compareDates(left.from, right.from),
  );
  const mergedPauses: Pause[] = [];
  for (const pause of sortedPauses) {
    const lastPause = mergedPauses[mergedPauses.length - 1];
    if (!lastPause || pause.from > (lastPause.until ?? MAX_DATE)) {
      mergedPauses.push({ ...pause });
    } else if (lastPause.until !== null) {
      lastPause.until =
        pause.until && getLaterDate(lastPause.until, pause.until);
    }
  }
  return mergedPauses;
}

/** Ends `pause` on `date`, or removes it when it has not begun by then. */
function endPause(pauses: Pause[], pause: Pause, date: LocalDate): Pause[] {
  return pauses
    .map((item) => (item === pause ? { from: item.from, until: date } : item))
    .filter(({ from, until }) => until === null || from < until);
}

/** Today, or later when that would remove a settled occurrence or an overdue one that is shown early. */
export function getDefaultPauseDate(
  ledger: Ledger,
  today: LocalDate,
): LocalDate {
  const pastDates = { from: MIN_DATE, to: addDays(today, -1) };
  return listUnpaidOccurrences(ledger, pastDates, today)
    .map(({ occurrenceDate }) => addDays(occurrenceDate, 1))
    .reduce(getLaterDate, getLaterDate(today, getEarliestChangeDate(ledger)));
}

/** The pause that covers `today`, or else the next one. */
export function findPendingPause(
  schedule: Schedule,
  today: LocalDate,
): Pause | null {
  return (
    schedule.pauses.find(({ until }) => until === null || until > today) ?? null
  );
}

export function applyPause(ledger: Ledger, pause: Pause): PauseResult {
  if (pause.until !== null && pause.until <= pause.from) {
    return { ok: false, reason: 'resumeNotAfterStart' };
  }
  if (pause.from < getEarliestChangeDate(ledger)) {
    return { ok: false, reason: 'laterOccurrenceSettled' };
  }
  const { schedule } = ledger;
  return {
    ok: true,
    schedule: { ...schedule, pauses: addPause(schedule.pauses, pause) },
  };
}

/** Ends the current pause today, or cancels the next one. */
export function applyResume(ledger: Ledger, today: LocalDate): PauseResult {
  const { schedule } = ledger;
  const pause = findPendingPause(schedule, today);
  if (!pause) return { ok: true, schedule };

  const isCounted = schedule.occurrenceCount !== null;
  if (isCounted && pause.from < getEarliestChangeDate(ledger)) {
    return { ok: false, reason: 'laterOccurrenceSettled' };
  }
  return {
    ok: true,
    schedule: { ...schedule, pauses: endPause(schedule.pauses, pause, today) },
  };
}

/** Also pauses the schedule, so that unarchiving does not make the dates in between overdue. */
export function applyArchive(ledger: Ledger, today: LocalDate): Schedule {
  const { schedule } = ledger;
  const from = getDefaultPauseDate(ledger, today);
  return {
    ...schedule,
    status: 'archived',
    pauses: addPause(schedule.pauses, { from, until: null }),
  };
}

export function applyUnarchive(
  { schedule }: Ledger,
  today: LocalDate,
): Schedule {
  const openPause = schedule.pauses.find(({ until }) => until === null);
  return {
    ...schedule,
    status: 'active',
    pauses: openPause
      ? endPause(schedule.pauses, openPause, today)
      : schedule.pauses,
  };
}
