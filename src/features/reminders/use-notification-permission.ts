import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { NotificationPermission } from '../../services/notifications';
import { useAppStatus } from '../../stores/device-store';
import { useServices } from '../../stores/services-context';

type PermissionState = {
  /** Undefined until the first check resolves. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
};

/** Checks again whenever the app becomes active, because the user can change the permission in Settings. */
export function useNotificationPermission(): PermissionState {
  const { notifications } = useServices();
  const isActive = useAppStatus() === 'active';
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
  });

  useEffect(() => {
    if (isActive) void refetch();
  }, [isActive, refetch]);

  return {
    permission,
    async requestPermission() {
      // After a failed request the permission is still undetermined, which the caller displays.
      await notifications.requestPermission().catch(() => undefined);
      await refetch();
    },
  };
}
