export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** What a tap opens: a reminder, or a date of the lunar calendar. */
export type NotificationTarget = { reminderId: string } | { date: string };

export interface NotificationOptions {
  title: string;
  target: NotificationTarget;
  /** The system repeats the notification, without the app. */
  repeat?: 'daily' | 'weekly';
}

export interface ScheduledNotification {
  id: string;
  text: string;
}

/** Local notifications. */
export interface Notifier {
  /** False where a repeat starts at the next matching time, whatever the date of `dueAt`. */
  readonly supportsRepeatStartDate: boolean;
  /** Replaces the scheduled notification that has the same `id`. */
  scheduleLocal(id: string, text: string, dueAt: Date, options: NotificationOptions): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  cancel(id: string): Promise<void>;
  /** Also removes the notifications that are on display. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openPermissionSettings(): Promise<void>;
  /** When false, notifications still arrive, but possibly late. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /** The listener also receives the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
}
