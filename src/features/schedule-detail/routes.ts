type SheetRoute = { pathname: string; params: { scheduleId: string } };

export function getPauseRoute(scheduleId: string): SheetRoute {
  return { pathname: '/sheet/pause', params: { scheduleId } };
}

export function getPayoffRoute(scheduleId: string): SheetRoute {
  return { pathname: '/sheet/pay-off', params: { scheduleId } };
}
