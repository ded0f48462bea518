import { useEffect } from 'react';
import { createCoalescedTask } from '../../lib/coalesced-task';
import { useDatabase } from '../../stores/database-context';
import { DeviceStoreContext } from '../../stores/device-store';
import { useRequiredContext } from '../../stores/required-context';
import { useServices } from '../../stores/services-context';
import { useSettingsStore } from '../../stores/settings-store';
import { createSystemPublisher } from './system-publisher';

/** Long enough for the screens to read and render a commit first. */
export const PUBLISH_DELAY_MILLISECONDS = 400;
export const RETRY_DELAY_MILLISECONDS = 10_000;

/** Keeps the reminders and the widget snapshot current. Mount it once. */
export function useSystemPublisher(): void {
  const database = useDatabase();
  const services = useServices();
  const settingsStore = useSettingsStore();
  const deviceStore = useRequiredContext(
    DeviceStoreContext,
    'DeviceStoreContext',
  );

  useEffect(() => {
    const publisher = createSystemPublisher(database, services);
    const task = createCoalescedTask(publish, PUBLISH_DELAY_MILLISECONDS);
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let isMounted = true;

    async function publish(): Promise<void> {
      clearTimeout(retryTimer);
      const { quickEntryPrivate } = settingsStore.getState().settings;
      const isPublished = await publisher.publishState(quickEntryPrivate);
      if (!isPublished && isMounted)
        retryTimer = setTimeout(requestPublish, RETRY_DELAY_MILLISECONDS);
    }

    function requestPublish(): void {
      task.request();
      // iOS can suspend an app that is not active before a timer fires.
      if (services.appState.getStatus() !== 'active') task.flush();
    }

    const unsubscribeFunctions = [
      database.subscribe(requestPublish),
      settingsStore.subscribe(({ settings }, previous) => {
        if (
          settings.quickEntryPrivate !== previous.settings.quickEntryPrivate
        ) {
          requestPublish();
        }
      }),
      deviceStore.subscribe(({ today, locale }, previous) => {
        if (today !== previous.today || locale !== previous.locale)
          requestPublish();
      }),
      services.appState.subscribe((status) => {
        if (status !== 'active') return task.flush();
        // The notification permission may have changed meanwhile.
        publisher.invalidateCache();
        requestPublish();
      }),
    ];
    requestPublish();

    return () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      isMounted = false;
      clearTimeout(retryTimer);
      task.cancel();
    };
  }, [database, services, settingsStore, deviceStore]);
}
