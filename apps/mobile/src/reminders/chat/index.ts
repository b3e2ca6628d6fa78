import Bell from 'lucide-react-native/icons/bell';

import type { ChatExtension } from '../../records';
import { REMINDERS_QUERY_KEY } from '../writes';
import { DueReminderActions } from './DueReminderActions';
import { ProposedReminderCard } from './ProposedReminderCard';
import { SavedReminderCard } from './SavedReminderCard';

export const remindersChatExtension: ChatExtension = {
  recordCards: {
    reminder: {
      ProposedCard: ProposedReminderCard,
      SavedCard: SavedReminderCard,
      summarizeRecord: ({ dueTime, text }) => `${text} · ${dueTime}`,
      queryKeys: [REMINDERS_QUERY_KEY],
    },
  },
  attachments: { dueReminder: { Component: DueReminderActions } },
  suggestions: [{ icon: Bell, getText: t => t('reminders.suggestion') }],
};
