import { useQuery } from '@tanstack/react-query';

import { useServices, type NotificationPermission } from '../../native';

export const NOTIFICATION_ACCESS_QUERY_KEY = ['notificationAccess'];

interface NotificationAccess {
  permission: NotificationPermission;
  allowsExactAlarms: boolean;
}

/** Read again on each return to the foreground, such as from the system settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const { notifier } = useServices();
  return useQuery({
    queryKey: NOTIFICATION_ACCESS_QUERY_KEY,
    queryFn: async () => ({
      permission: await notifier.permissionState(),
      allowsExactAlarms: await notifier.canScheduleExactAlarms(),
    }),
    meta: { persist: false },
    staleTime: 0,
  }).data;
}
