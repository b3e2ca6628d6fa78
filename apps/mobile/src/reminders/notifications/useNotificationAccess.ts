import { useQuery } from '@tanstack/react-query';

import { useServices, type NotificationPermission } from '../../native';
import { useDeviceValue } from '../../session';
import type { ValueDefinition } from '../../storage';

export const NOTIFICATION_ACCESS_QUERY_KEY = ['notificationAccess'];

export const hasRequestedPermissionValue: ValueDefinition<boolean> = {
  key: 'hasRequestedNotificationPermission',
  defaultValue: false,
};

interface NotificationAccess {
  permission: NotificationPermission;
  allowsExactAlarms: boolean;
}

/** Read again on each return to the foreground, such as from the system settings. */
export function useNotificationAccess(): NotificationAccess | undefined {
  const { notifier } = useServices();
  const [hasRequested] = useDeviceValue(hasRequestedPermissionValue);
  return useQuery({
    queryKey: NOTIFICATION_ACCESS_QUERY_KEY,
    queryFn: async () => ({
      permission: await notifier.permissionState(),
      allowsExactAlarms: await notifier.canScheduleExactAlarms(),
    }),
    // Android 13 and later report "denied" before the first request too.
    select: (access): NotificationAccess =>
      access.permission === 'denied' && !hasRequested
        ? { ...access, permission: 'undetermined' }
        : access,
    meta: { persist: false },
    staleTime: 0,
  }).data;
}
