import type { LabeledAction } from '../../components/empty-state';
import type { Formatter } from '../../lib/formatting';
import type { LocalDate } from '../../lib/local-date';

export function describeProjectionLimit(
  endDate: LocalDate,
  { formatDateWithYear }: Formatter,
): string {
  return `Bills with no end date are shown five years ahead, up to ${formatDateWithYear(endDate)}.`;
}

/** The `EmptyState` of a period that starts after `endDate`. */
export function getProjectionLimitContent(
  endDate: LocalDate,
  formatter: Formatter,
  onShowToday: () => void,
): { title: string; message: string; secondaryAction: LabeledAction } {
  return {
    title: 'Too far ahead',
    message: describeProjectionLimit(endDate, formatter),
    secondaryAction: { label: 'Back to today', onPress: onShowToday },
  };
}
