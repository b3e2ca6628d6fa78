import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { i18n } from '../../i18n';
import type { NotificationPermission, NotificationTarget, Notifier } from '../notifier';

const CHANNEL_ID = 'reminders';
const REPEAT_FREQUENCIES = { daily: RepeatFrequency.DAILY, weekly: RepeatFrequency.WEEKLY };

function readTarget(notification: Notification | undefined): NotificationTarget | null {
  const { date, reminderId } = notification?.data ?? {};
  if (typeof reminderId === 'string') return { reminderId };
  return typeof date === 'string' ? { date } : null;
}

async function getPermissionState(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

const scheduleLocal: Notifier['scheduleLocal'] = async (id, text, dueAt, options) => {
  const channelId = await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  // Without the permission, Notifee skips an exact trigger and reports no error.
  const alarmType = (await canScheduleExactAlarms())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(
    {
      id,
      title: options.title,
      body: text,
      data: options.target,
      android: { channelId, pressAction: { id: 'default' }, smallIcon: 'ic_notification' },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: dueAt.getTime(),
      alarmManager: { type: alarmType },
      repeatFrequency: options.repeat ? REPEAT_FREQUENCIES[options.repeat] : RepeatFrequency.NONE,
    }
  );
};

/** Call it while the bundle loads: Notifee requires its background handler by then. */
export function createPhoneNotifier(): Notifier {
  let tapListener: ((target: NotificationTarget) => void) | null = null;
  let pendingTarget: NotificationTarget | null = null;

  function handleTap(notification: Notification | undefined): void {
    const target = readTarget(notification);
    if (target && tapListener) tapListener(target);
    else pendingTarget = target;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  // iOS reports the launching tap as a foreground event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(initial => initial && handleTap(initial.notification));
  }

  return {
    supportsRepeatStartDate: Platform.OS === 'android',
    scheduleLocal,
    async listScheduled() {
      const triggers = await notifee.getTriggerNotifications();
      return triggers.map(({ notification: { id = '', body = '' } }) => ({ id, text: body }));
    },
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    permissionState: getPermissionState,
    async requestPermission() {
      await notifee.requestPermission();
    },
    openPermissionSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    subscribeToTaps(listener) {
      tapListener = listener;
      if (pendingTarget) listener(pendingTarget);
      pendingTarget = null;
      return () => {
        tapListener = null;
      };
    },
  };
}
