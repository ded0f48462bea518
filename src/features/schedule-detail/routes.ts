import type { Schedule } from '../../lib/records';
import { getEntryEditorRoute, getPlanEditorRoute } from '../../lib/routes';

type ScheduleRoute = { pathname: string; params: { scheduleId?: string } };

export function getPauseRoute(scheduleId: string): ScheduleRoute {
  return { pathname: '/sheet/pause', params: { scheduleId } };
}

export function getPayoffRoute(scheduleId: string): ScheduleRoute {
  return { pathname: '/sheet/pay-off', params: { scheduleId } };
}

export function getScheduleEditorRoute({ id, type }: Schedule): ScheduleRoute {
  return type === 'installment'
    ? getPlanEditorRoute({ scheduleId: id })
    : getEntryEditorRoute({ scheduleId: id });
}
