import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { HeroPill } from '../../components/hero-card';
import { useFormatter } from '../../components/use-formatter';
import { describeTerm, isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import { findPendingPause } from '../../lib/schedules/pauses';
import {
  findNextUnpaidOccurrence,
  getScheduleStatus,
} from '../../lib/schedules/schedule-progress';
import { getTermAt } from '../../lib/schedules/terms';
import { useToday } from '../../stores/device-store';

/** The status when it is not plainly active, and otherwise the rule of a repeating bill. */
export function StatusPill({
  ledger,
}: {
  ledger: Ledger;
}): ReactElement | null {
  const today = useToday();
  const { formatDate } = useFormatter();
  const { schedule } = ledger;
  const status = getScheduleStatus(ledger, today);
  const pause = findPendingPause(schedule, today);

  if (status === 'archived')
    return <HeroPill icon={Archive} label="Archived" />;
  if (status === 'completed') {
    const label = ledger.payments.isPaidOff ? 'Paid off' : 'Finished';
    return <HeroPill icon={CircleCheck} label={label} />;
  }
  if (pause) {
    const start =
      status === 'paused'
        ? 'Paused'
        : `Pauses ${formatDate(pause.from, today)}`;
    const end = pause.until ? formatDate(pause.until, today) : 'you resume';
    return <HeroPill icon={CirclePause} label={`${start} until ${end}`} />;
  }
  if (schedule.type === 'installment' || isOneOff(schedule)) return null;

  const next = findNextUnpaidOccurrence(ledger, today, today);
  const term = getTermAt(schedule, next?.occurrenceDate ?? today);
  const rule = describeTerm(term, (date) => formatDate(date, date));
  return <HeroPill icon={Repeat} label={rule} />;
}
