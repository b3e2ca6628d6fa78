import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import type * as adapter from '../../src/native/phone/notifier';

const [DENIED, AUTHORIZED] = [0, 1];
const [ALARM_DISABLED, ALARM_ENABLED] = [0, 1];
const [INEXACT_ALARM_TYPE, EXACT_ALARM_TYPE] = [1, 3];
const PRESS_EVENT_TYPE = 1;

// The library's JavaScript, with its validators, runs as published; only its native module is replaced.
const nativeModule = {
  ANDROID_API_LEVEL: 34,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(),
  createTriggerNotification: jest.fn(),
  getInitialNotification: jest.fn(),
  getNotificationSettings: jest.fn(),
  isChannelBlocked: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeModule;
// The library reads the platform once, on import.
jest.replaceProperty(Platform, 'OS', 'android');
const { createPhoneNotifier } = jest.requireActual<typeof adapter>(
  '../../src/native/phone/notifier'
);

function setSettings(authorizationStatus: number, alarm: number) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

beforeEach(() => {
  nativeModule.createChannel.mockResolvedValue(null);
  nativeModule.createTriggerNotification.mockReset().mockResolvedValue(null);
  nativeModule.getInitialNotification.mockResolvedValue(null);
  nativeModule.isChannelBlocked.mockResolvedValue(false);
  setSettings(AUTHORIZED, ALARM_ENABLED);
});

function scheduleReminder(repeat?: 'daily' | 'weekly') {
  const options = { title: 'Tới giờ rồi nè', target: { reminderId: 'reminder-1' }, repeat };
  return createPhoneNotifier().scheduleLocal('id', 'Gọi mẹ', new Date('2099-01-01'), options);
}

test.each([
  [undefined, -1],
  ['daily', 1],
  ['weekly', 2],
] as const)('the repeat %s has repeatFrequency %i', async (repeat, repeatFrequency) => {
  await scheduleReminder(repeat);

  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [
      { body: 'Gọi mẹ', android: { channelId: 'reminders', pressAction: { id: 'default' } } },
      { repeatFrequency, alarmManager: { type: EXACT_ALARM_TYPE } },
    ],
  ]);
});

test('a denied exact alarm is scheduled as an inexact one', async () => {
  setSettings(AUTHORIZED, ALARM_DISABLED);

  await scheduleReminder();

  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [{}, { alarmManager: { type: INEXACT_ALARM_TYPE } }],
  ]);
});

test.each([
  [AUTHORIZED, false, 'granted'],
  [AUTHORIZED, true, 'denied'],
  [DENIED, false, 'denied'],
])('status %i with isChannelBlocked %s is %s', async (status, isChannelBlocked, expected) => {
  setSettings(status, ALARM_ENABLED);
  nativeModule.isChannelBlocked.mockResolvedValue(isChannelBlocked);

  expect(await createPhoneNotifier().permissionState()).toBe(expected);
});

test('a tap reaches the listener', () => {
  const listener = jest.fn();
  createPhoneNotifier().subscribeToTaps(listener);

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type: PRESS_EVENT_TYPE,
    detail: { notification: { data: { date: '2027-08-16' } } },
  });

  expect(listener.mock.calls).toEqual([[{ date: '2027-08-16' }]]);
});

test('the tap that launched the app reaches a later listener', async () => {
  const notification = { data: { reminderId: 'reminder-1' } };
  nativeModule.getInitialNotification.mockResolvedValue({ notification });
  const notifier = createPhoneNotifier();
  await new Promise(resolve => setImmediate(resolve));
  const listener = jest.fn();

  notifier.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ reminderId: 'reminder-1' }]]);
});
