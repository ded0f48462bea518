import { renderApp } from './render-app';

/** Saves a schedule with `addSchedule(database)`, then opens `getRoute(scheduleId)` over Overview. */
export async function renderScheduleRoute(getRoute, addSchedule, options = {}) {
  let scheduleId;
  const app = await renderApp({
    ...options,
    seed: async (database) => {
      scheduleId = await addSchedule(database);
    },
  });
  await app.openUrl(getRoute(scheduleId));
  return { app, scheduleId };
}
