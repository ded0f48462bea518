import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { closeScreen } from '../../components/close-screen';
import { DateField } from '../../components/date-field';
import { ListGroup } from '../../components/list-group';
import { SwitchRow } from '../../components/switch';
import { useFormatter } from '../../components/use-formatter';
import { pauseSchedule } from '../../db/schedules';
import { addDays, addMonths, type LocalDate } from '../../lib/local-date';
import type { Pause, Schedule } from '../../lib/records';
import { getEarliestChangeDate, type Ledger } from '../../lib/schedules/ledger';
import { applyPause, getDefaultPauseDate } from '../../lib/schedules/pauses';
import {
  buildSeries,
  countSeriesDatesBefore,
  getSeriesDate,
} from '../../lib/schedules/series';
import { useWrite } from '../../queries/use-write';
import { useToday } from '../../stores/device-store';
import { LedgerSheet } from './ledger-sheet';

const QUICK_MONTH_COUNTS = [1, 3, 6];

function PauseForm({ ledger }: { ledger: Ledger }): ReactElement {
  const today = useToday();
  const { formatCount, formatDate } = useFormatter();
  const { write, isPending } = useWrite();
  const earliestDate = getEarliestChangeDate(ledger);
  // Until a start is selected it follows `today`, which changes while the sheet is open.
  const [selectedFrom, setSelectedFrom] = useState<LocalDate | null>(null);
  const [until, setUntil] = useState<LocalDate | null>(null);
  const pause: Pause = {
    from: selectedFrom ?? getDefaultPauseDate(ledger, today),
    until,
  };
  const result = applyPause(ledger, pause);
  const reason = result.ok ? null : result.reason;

  function describeEffect(pausedSchedule: Schedule): string {
    const start = `Nothing is due from ${formatDate(pause.from, today)}`;
    if (pause.until === null) return `${start} until you resume.`;

    const series = buildSeries(pausedSchedule);
    const nextIndex = countSeriesDatesBefore(series, pause.until);
    return nextIndex < series.length
      ? `${start} until the next payment, on ${formatDate(getSeriesDate(series, nextIndex), today)}.`
      : `${start}, and no payments come after the pause.`;
  }

  async function savePause(): Promise<void> {
    const { id, name } = ledger.schedule;
    const { ok } = await write(
      (database) => pauseSchedule(database, id, pause),
      { successMessage: `${name} paused` },
    );
    if (ok) closeScreen();
  }

  return (
    <>
      <ListGroup
        footer={result.ok ? describeEffect(result.schedule) : undefined}
      >
        <DateField
          icon={CirclePause}
          label="Pause from"
          value={pause.from}
          minDate={earliestDate}
          onChange={setSelectedFrom}
          error={
            reason === 'laterOccurrenceSettled'
              ? 'Choose a date after the last paid or skipped payment'
              : undefined
          }
        />
        <SwitchRow
          icon={CirclePlay}
          label="Resume automatically"
          isOn={pause.until !== null}
          onChange={(isOn) => setUntil(isOn ? addMonths(pause.from, 1) : null)}
        />
        {pause.until !== null && (
          <DateField
            label="Resume on"
            value={pause.until}
            minDate={addDays(pause.from, 1)}
            quickDates={QUICK_MONTH_COUNTS.map((monthCount) => ({
              label: formatCount(monthCount, 'month'),
              date: addMonths(pause.from, monthCount),
            }))}
            onChange={setUntil}
            error={
              reason === 'resumeNotAfterStart'
                ? 'Choose a date after the pause begins'
                : undefined
            }
          />
        )}
      </ListGroup>
      <Button
        label="Pause"
        isBusy={isPending}
        isDisabled={!result.ok}
        onPress={savePause}
      />
    </>
  );
}

export function PauseSheet({
  scheduleId,
}: {
  scheduleId: string;
}): ReactElement {
  return (
    <LedgerSheet title="Pause payments" scheduleId={scheduleId}>
      {(ledger) => <PauseForm ledger={ledger} />}
    </LedgerSheet>
  );
}
