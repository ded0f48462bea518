import type { LocalDate } from '../local-date';
import { clipRanges } from './index-ranges';
import type { Ledger } from './ledger';
import { getOccurrenceAt, type Occurrence } from './occurrences';

/** The first `limit` unpaid occurrences from `startIndex`. They may lie beyond the projection's five years. */
export function listPreviewOccurrences(
  ledger: Ledger,
  startIndex: number,
  limit: number,
  today: LocalDate,
): Occurrence[] {
  const ranges = clipRanges(ledger.unpaidIndexes, startIndex, Infinity);
  return ranges
    .flatMap(([start, end]) =>
      Array.from(
        { length: Math.min(end - start, limit) },
        (_, offset) => start + offset,
      ),
    )
    .slice(0, limit)
    .flatMap((index) => getOccurrenceAt(ledger, index, today) ?? []);
}

/** The first occurrence after `date` whose term has an amount other than `amountMinor`. */
export function findLaterAmountChange(
  { series }: Ledger,
  date: LocalDate,
  amountMinor: number,
): { date: LocalDate; amountMinor: number } | null {
  const segment = series.segments.find(
    ({ firstDate, term }) =>
      firstDate > date && term.amountMinor !== amountMinor,
  );
  return segment
    ? { date: segment.firstDate, amountMinor: segment.term.amountMinor }
    : null;
}
