import { addDays } from 'date-fns/addDays';

import type {
  NotificationOptions,
  NotificationPermission,
  NotificationTarget,
  Notifier,
} from '../../src/native';

export interface FakeNotification extends NotificationOptions {
  id: string;
  text: string;
  dueAt: Date;
}

/** Records scheduled notifications, and fires them on demand. */
export class FakeNotifier implements Notifier {
  supportsRepeatStartDate = true;
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  permissionAnswer: NotificationPermission = 'granted';
  allowsExactAlarms = true;
  permissionRequestCount = 0;
  readonly openedSettings: ('notifications' | 'exactAlarms')[] = [];
  readonly scheduled = new Map<string, FakeNotification>();
  private tapListener: ((target: NotificationTarget) => void) | null = null;

  scheduleLocal(id: string, text: string, dueAt: Date, options: NotificationOptions) {
    if (dueAt <= new Date()) return Promise.reject(new Error('dueAt must be in the future'));
    this.scheduled.set(id, { id, text, dueAt, ...options });
    return Promise.resolve();
  }

  listScheduled() {
    return Promise.resolve([...this.scheduled.values()]);
  }

  cancel(id: string) {
    this.scheduled.delete(id);
    return Promise.resolve();
  }

  cancelAll() {
    this.scheduled.clear();
    return Promise.resolve();
  }

  permissionState() {
    return Promise.resolve(this.permission);
  }

  requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return Promise.resolve();
  }

  openPermissionSettings() {
    this.openedSettings.push('notifications');
    return Promise.resolve();
  }

  canScheduleExactAlarms() {
    return Promise.resolve(this.allowsExactAlarms);
  }

  openExactAlarmSettings() {
    this.openedSettings.push('exactAlarms');
    return Promise.resolve();
  }

  subscribeToTaps(listener: (target: NotificationTarget) => void) {
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  }

  /** Returns what the system delivers up to `time`, including each repetition. */
  fireUntil(time: Date) {
    const delivered: FakeNotification[] = [];
    for (const notification of this.scheduled.values()) {
      while (this.scheduled.has(notification.id) && notification.dueAt <= time) {
        delivered.push({ ...notification });
        if (!notification.repeat) this.scheduled.delete(notification.id);
        notification.dueAt = addDays(notification.dueAt, notification.repeat === 'daily' ? 1 : 7);
      }
    }
    return delivered;
  }

  tap({ target }: FakeNotification) {
    this.tapListener?.(target);
  }
}
