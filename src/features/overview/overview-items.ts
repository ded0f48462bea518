import type { LateEntry, OpenPlan, Overview } from '../../lib/overview';
import type { Occurrence } from '../../lib/schedules/occurrences';
import type { UnpaidTotal } from '../../lib/schedules/unpaid-totals';
import { getOccurrenceItemKey } from '../entries/occurrence-keys';

export type OverviewSection = 'overdue' | 'lateIncome' | 'upcoming' | 'plans';

export type OverviewItem = { key: string } & (
  | { type: 'summary' | 'emptyUpcoming' | 'emptyPlans' }
  | { type: 'header'; section: OverviewSection }
  | { type: 'occurrence'; occurrence: Occurrence }
  | { type: 'backlog'; occurrence: Occurrence; backlog: UnpaidTotal }
  | { type: 'plan'; plan: OpenPlan }
);

function buildOccurrenceItem(occurrence: Occurrence): OverviewItem {
  const key = getOccurrenceItemKey(occurrence);
  return { type: 'occurrence', key, occurrence };
}

function buildLateItem({ occurrence, backlog }: LateEntry): OverviewItem {
  if (!backlog) return buildOccurrenceItem(occurrence);
  const key = `${occurrence.schedule.id}/backlog`;
  return { type: 'backlog', key, occurrence, backlog };
}

function buildPlanItem(plan: OpenPlan): OverviewItem {
  return { type: 'plan', key: plan.schedule.id, plan };
}

/** A section with no `items` shows `emptyType`, or is left out when it has none. */
function buildSection(
  section: OverviewSection,
  items: OverviewItem[],
  emptyType?: 'emptyUpcoming' | 'emptyPlans',
): OverviewItem[] {
  const header = { type: 'header', key: section, section } as const;
  if (items.length > 0) return [header, ...items];
  return emptyType ? [header, { type: emptyType, key: emptyType }] : [];
}

export function listOverviewItems({
  overdue,
  lateIncome,
  upcoming,
  plans,
}: Overview): OverviewItem[] {
  return [
    { type: 'summary', key: 'summary' },
    ...buildSection('overdue', overdue.map(buildLateItem)),
    ...buildSection('lateIncome', lateIncome.map(buildLateItem)),
    ...buildSection(
      'upcoming',
      upcoming.map(buildOccurrenceItem),
      'emptyUpcoming',
    ),
    ...buildSection('plans', plans.map(buildPlanItem), 'emptyPlans'),
  ];
}
