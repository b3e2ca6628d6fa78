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
  const { mutate: updateUser } = useUpdateUser();
  const isOnline = useIsOnline();
  const deviceTimeZone = getDeviceTimeZone() ?? timeZone;
  const shouldUpdateTimeZone = isOnline && timeZone !== deviceTimeZone;

  useEffect(() => void deviceValues.set(localePreference, locale), [deviceValues, locale]);

  useEffect(() => {
    if (shouldUpdateTimeZone) updateUser({ timeZone: deviceTimeZone });
  }, [deviceTimeZone, shouldUpdateTimeZone, updateUser]);

  return null;
}
