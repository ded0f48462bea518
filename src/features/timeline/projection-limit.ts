import type { Formatter } from '../../lib/formatting';
import type { LocalDate } from '../../lib/local-date';

export function describeProjectionLimit(
  endDate: LocalDate,
  { formatDateWithYear }: Formatter,
): string {
  return `Bills with no end date are shown five years ahead, up to ${formatDateWithYear(endDate)}.`;
}
