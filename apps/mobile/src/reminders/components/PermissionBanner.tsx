import { Banner } from '@xomnho/design';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../native';
import { useNotificationAccess } from '../notifications/useNotificationAccess';

export function PermissionBanner() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const access = useNotificationAccess();
  const label = t('reminders.openSettings');

  if (access?.permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('reminders.notificationsOffTitle')}
        message={t('reminders.notificationsOffMessage')}
        action={{ label, onPress: () => void notifier.openPermissionSettings() }}
      />
    );
  }
  if (access?.permission !== 'granted' || access.allowsExactAlarms) return null;
  return (
    <Banner
      tone="warning"
      icon={AlarmClock}
      title={t('reminders.exactAlarmsOffTitle')}
      message={t('reminders.exactAlarmsOffMessage')}
      action={{ label, onPress: () => void notifier.openExactAlarmSettings() }}
    />
  );
}
