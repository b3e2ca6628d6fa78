import type { Feature } from '../session';
import { cancelAllNotifications } from './notifications/reconcile';
import { ReminderEffects } from './ReminderEffects';
import {
  completeReminderOperation,
  createReminderOperation,
  fireReminderOperation,
} from './writes';

export { remindersChatExtension } from './chat';
export { RemindersView } from './components/RemindersView';

export const remindersFeature: Feature = {
  outboxOperations: [createReminderOperation, completeReminderOperation, fireReminderOperation],
  SessionEffects: ReminderEffects,
  eraseDeviceData: ({ notifier }) => cancelAllNotifications(notifier),
};
