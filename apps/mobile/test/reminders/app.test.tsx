import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Message } from '../../src/records';
import { remindersFeature } from '../../src/reminders';
import type { Reminder } from '../../src/reminders/types';
import { buildMessage } from '../chat/messages';
import { renderApp } from '../support/renderApp';
import { createTestServices } from '../support/services';
import { launchSession } from '../support/session';
import { buildReminder } from './builders';

const payload = {
  text: 'Gọi mẹ',
  dueDate: '2027-01-28',
  dueTime: '20:00',
  repeat: 'none',
  lunarDay: null,
  lunarMonth: null,
} as const;

function buildCard(overrides = {}) {
  const record = { id: 'reminder-1', kind: 'reminder', state: 'proposed' } as const;
  return buildMessage({ pendingRecords: [{ ...record, payload: { ...payload, ...overrides } }] });
}

function createDevice(reminders: Reminder[], messages: Message[] = [buildMessage()]) {
  const { server, services } = createTestServices();
  server.setResponse('GET /messages', { next: null, results: messages });
  server.setResponse('GET /reminders', { next: null, results: reminders });
  server.setResponse('GET /anniversaries', { next: null, results: [] });
  return { notifier: services.notifier, server, services };
}

async function launchApp({ services }: ReturnType<typeof createDevice>) {
  renderApp(services);
  await screen.findByTestId('message-list');
}

async function launchWithScheduledReminder(overrides: Partial<Reminder> = {}) {
  const device = createDevice([buildReminder(overrides)]);
  await launchApp(device);
  await waitFor(() => expect(device.notifier.scheduled.size).toBeGreaterThan(0));
  return device;
}

async function openReminders() {
  fireEvent.press(screen.getByTestId('tab-calendar'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Nhắc việc' }));
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true, now: new Date('2027-01-28T19:58') }));
afterEach(() => jest.useRealTimers());

test('a card saved at 19:58 without a connection fires at 20:00', async () => {
  const device = createDevice([], [buildCard()]);
  await launchApp(device);

  fireEvent.press(screen.getByTestId('card-save'));

  await waitFor(() => expect(device.notifier.scheduled.size).toBe(1));
  expect(device.notifier.fireUntil(new Date('2027-01-28T20:00'))).toMatchObject([
    { text: 'Gọi mẹ', dueAt: new Date('2027-01-28T20:00') },
  ]);
});

test('a saved card stays scheduled when the refetch fails', async () => {
  const device = createDevice([], [buildCard()]);
  const [record] = buildCard().pendingRecords;
  const savedCard = buildMessage({ pendingRecords: [{ ...record!, state: 'saved' }] });
  device.server.setResponse('POST /pending-records/save', { updatedMessages: [savedCard] });
  await launchApp(device);
  device.server.setHandler('GET /reminders', () => Promise.reject(new TypeError('offline')));

  fireEvent.press(screen.getByTestId('card-save'));
  await screen.findByText('Đã đặt nhắc');
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(device.notifier.scheduled.size).toBe(1);
});

test('a card whose time has passed when Save is pressed is refused', async () => {
  const device = createDevice([], [buildCard()]);
  await launchApp(device);
  jest.setSystemTime(new Date('2027-01-28T20:01'));

  fireEvent.press(screen.getByTestId('card-save'));

  expect(await screen.findByText(/Giờ này qua rồi/)).toBeOnTheScreen();
  expect(device.server.listRequests('POST /pending-records/save')).toEqual([]);
});

test("a card's lunar date is saved as its next solar date", async () => {
  const device = createDevice([], [buildCard({ dueDate: null, lunarDay: 23, lunarMonth: 12 })]);
  await launchApp(device);

  fireEvent.press(await screen.findByTestId('card-save'));

  await waitFor(() =>
    expect(device.server.listRequests('POST /pending-records/save')[0]?.body).toMatchObject({
      records: [{ payload: { dueDate: '2027-01-30' } }],
    })
  );
});

test('permission is not requested before the first reminder', async () => {
  const device = createDevice([]);
  await launchApp(device);
  await openReminders();

  await screen.findByText('Chưa có lời nhắc nào');

  expect(device.notifier.permissionRequestCount).toBe(0);
});

test("Android's denied state before the first request shows no banner", async () => {
  const device = createDevice([]);
  device.notifier.permission = 'denied';
  await launchApp(device);
  await openReminders();

  await screen.findByText('Chưa có lời nhắc nào');

  expect(screen.queryByText('Mở cài đặt')).toBeNull();
});

test('a relaunch restores a lost trigger', async () => {
  const device = await launchWithScheduledReminder();
  screen.unmount();
  device.notifier.scheduled.clear();
  device.server.setHandler('GET /reminders', () => Promise.reject(new TypeError('offline')));

  await launchApp(device);

  await waitFor(() => expect(device.notifier.scheduled.size).toBe(1));
});

test('granting permission in the system settings schedules on foreground', async () => {
  const device = createDevice([buildReminder()]);
  device.notifier.permission = 'denied';
  await launchApp(device);

  act(() => focusManager.setFocused(false));
  device.notifier.permission = 'granted';
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(device.notifier.scheduled.size).toBe(1));
});

test.each([
  ['notifications', { permission: 'denied' }],
  ['exactAlarms', { permission: 'granted', allowsExactAlarms: false }],
])('the banner opens the system settings for %s', async (expected, access) => {
  const device = createDevice([buildReminder()]);
  Object.assign(device.notifier, access);
  await launchApp(device);
  await openReminders();

  fireEvent.press(await screen.findByText('Mở cài đặt'));

  expect(device.notifier.openedSettings).toEqual([expected]);
});

test('a reminder whose time has passed today says that it is due', async () => {
  await launchApp(createDevice([buildReminder({ dueTime: '08:00', firedOn: '2027-01-28' })]));

  await openReminders();

  expect(await screen.findByText('08:00 · đã tới giờ')).toBeOnTheScreen();
});

test('a tap on a notification opens its reminder', async () => {
  const { notifier } = await launchWithScheduledReminder();
  const [notification] = notifier.fireUntil(new Date('2027-01-28T20:00'));

  act(() => notifier.tap(notification!));

  expect(await screen.findByDisplayValue('Gọi mẹ')).toBeOnTheScreen();
});

test('editing the text of a monthly reminder keeps its anchor', async () => {
  const { server } = await launchWithScheduledReminder({
    dueDate: '2026-12-31',
    repeat: 'monthly',
    firedOn: '2026-12-31',
  });
  await openReminders();
  fireEvent.press(await screen.findByTestId('reminder-upcoming'));

  fireEvent.changeText(await screen.findByDisplayValue('Gọi mẹ'), 'Gọi ba');
  fireEvent.press(screen.getByText('Lưu thay đổi'));

  await waitFor(() =>
    expect(server.listRequests('PATCH /reminders/reminder-1')[0]?.body).toEqual({
      text: 'Gọi ba',
      dueTime: '20:00',
    })
  );
});

test('sign-out cancels every notification', async () => {
  const { notifier, services } = await launchWithScheduledReminder();
  screen.unmount();
  const { manager } = await launchSession(services, [remindersFeature]);

  await manager.signOut();

  expect(notifier.scheduled.size).toBe(0);
});
