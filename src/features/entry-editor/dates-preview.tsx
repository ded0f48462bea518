import type { ReactElement } from 'react';
import { GroupCaption } from '../../components/list-group';
import { useFormatter } from '../../components/use-formatter';
import type { Ledger } from '../../lib/schedules/ledger';
import { listPreviewOccurrences } from '../../lib/schedules/previews';
import { getScheduleProgress } from '../../lib/schedules/schedule-progress';
import { useToday } from '../../stores/device-store';

const DATE_COUNT = 4;

type DatesPreviewProps = {
  /** Null while the form's dates are invalid. */
  ledger: Ledger | null;
  startIndex?: number;
};

/** "Jan 31, Feb 28, Mar 31, Apr 30…", followed by the last date of a schedule that ends. */
export function DatesPreview({
  ledger,
  startIndex = 0,
}: DatesPreviewProps): ReactElement {
  const today = useToday();
  const { formatDate } = useFormatter();
  // The line stays, so that the field being typed in does not move.
  if (!ledger) return <GroupCaption>No dates to show yet</GroupCaption>;

  const occurrences = listPreviewOccurrences(
    ledger,
    startIndex,
    DATE_COUNT + 1,
    today,
  );
  if (occurrences.length === 0) {
    return <GroupCaption>Nothing is due</GroupCaption>;
  }

  const dates = occurrences
    .slice(0, DATE_COUNT)
    // A line wraps between dates, never within one.
    .map(({ date }) => formatDate(date, today).replace(/ /g, '\u00a0'));
  // A date with a year has a comma of its own.
  const text = dates.join(
    dates.some((date) => date.includes(',')) ? ' · ' : ', ',
  );
  if (occurrences.length <= DATE_COUNT) {
    return <GroupCaption>{text}</GroupCaption>;
  }

  const { lastDueDate } = getScheduleProgress(ledger, today);
  const ending = lastDueDate ? ` until ${formatDate(lastDueDate, today)}` : '';
  return <GroupCaption>{`${text}…${ending}`}</GroupCaption>;
}
