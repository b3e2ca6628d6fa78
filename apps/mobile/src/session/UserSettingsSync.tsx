import { useEffect } from 'react';

import { getDeviceTimeZone } from '../format';
import { useIsOnline } from './connectivity';
import { useSessionManager } from './contexts';
import { localePreference } from './preferences';
import { useUpdateUser, useUser } from './user';

/** The device follows the account's language, and the account follows the device's time zone. */
export function UserSettingsSync() {
  const { deviceValues } = useSessionManager();
  const { locale, timeZone } = useUser();
  const { data: updatedUser, mutate: updateUser } = useUpdateUser();
  const isOnline = useIsOnline();
  const deviceTimeZone = getDeviceTimeZone() ?? timeZone;
  // Sent once per time zone: two open devices that differ would otherwise overwrite each other in
  // a loop, even for aliases such as Asia/Saigon and Asia/Ho_Chi_Minh.
  const isAlreadySent = updatedUser?.timeZone === deviceTimeZone;
  const shouldUpdateTimeZone = isOnline && timeZone !== deviceTimeZone && !isAlreadySent;

  useEffect(() => void deviceValues.set(localePreference, locale), [deviceValues, locale]);

  useEffect(() => {
    if (shouldUpdateTimeZone) updateUser({ timeZone: deviceTimeZone });
  }, [deviceTimeZone, shouldUpdateTimeZone, updateUser]);

  return null;
}
