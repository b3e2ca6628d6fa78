import type { NotificationOptions, NotificationTarget, Notifier } from '../../src/native';

const POLL_INTERVAL_MS = 1_000;
const DAY_MS = 86_400_000;
const REPEAT_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

interface Trigger extends NotificationOptions {
  text: string;
  timestamp: number;
}

/** Shows browser notifications, for as long as the page is open. */
export function createPreviewNotifier(): Notifier {
  const triggers = new Map<string, Trigger>();
  const tapListeners = new Set<(target: NotificationTarget) => void>();

  setInterval(() => {
    for (const [id, trigger] of triggers) {
      if (trigger.timestamp > Date.now()) continue;
      if (trigger.repeat) trigger.timestamp += REPEAT_INTERVALS_MS[trigger.repeat];
      else triggers.delete(id);
      new Notification(trigger.title, { body: trigger.text }).onclick = () =>
        tapListeners.forEach(listener => listener(trigger.target));
    }
  }, POLL_INTERVAL_MS);

  // A page cannot open the browser's site settings.
  const showSettingsHint = () =>
    Promise.resolve(alert("Allow notifications in the browser's settings for this site."));

  return {
    supportsRepeatStartDate: true,
    scheduleLocal(id, text, dueAt, options) {
      triggers.set(id, { ...options, text, timestamp: dueAt.getTime() });
      return Promise.resolve();
    },
    listScheduled: () => Promise.resolve([...triggers].map(([id, { text }]) => ({ id, text }))),
    cancel: id => Promise.resolve(void triggers.delete(id)),
    cancelAll: () => Promise.resolve(triggers.clear()),
    permissionState() {
      const permission = 'Notification' in window ? Notification.permission : 'denied';
      return Promise.resolve(permission === 'default' ? 'undetermined' : permission);
    },
    async requestPermission() {
      if ('Notification' in window) await Notification.requestPermission();
    },
    openPermissionSettings: showSettingsHint,
    canScheduleExactAlarms: () => Promise.resolve(true),
    openExactAlarmSettings: showSettingsHint,
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
