import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useServices } from '../native';
import { useSession, useUser } from '../session';
import { useNotificationSync } from './notifications/useNotificationSync';
import { findUnreportedOccurrence } from './occurrences';
import { useCacheSentDecisions, useReminders } from './queries';
import { useCurrentMinute } from './useCurrentMinute';
import { fireReminderOperation } from './writes';

/** Derived from the clock, because iOS runs no JavaScript when it delivers a notification. */
function useDueReports(): void {
  const { outbox } = useSession();
  const { reminders } = useReminders();
  const now = useCurrentMinute();
  const reportedKeys = useRef(new Set<string>());

  useEffect(() => {
    for (const reminder of reminders) {
      const { id, dueTime } = reminder;
      const dueDate = findUnreportedOccurrence(reminder, now);
      const key = `${id}:${dueDate}:${dueTime}`;
      if (!dueDate || reportedKeys.current.has(key)) continue;
      reportedKeys.current.add(key);
      void outbox.enqueue(fireReminderOperation, { id, dueDate, dueTime });
    }
  }, [now, outbox, reminders]);
}

function useNotificationTaps(): void {
  const { notifier } = useServices();
  const navigation = useNavigation();
  // The tabs do not exist until the user has picked an assistant.
  const hasTabs = useUser().assistantKeys.length > 0;

  useEffect(() => {
    if (!hasTabs) return;
    return notifier.subscribeToTaps(target => {
      const segment = 'reminderId' in target ? 'reminders' : 'lunar';
      navigation.navigate(
        'tabs',
        { screen: 'calendar', params: { ...target, segment } },
        { pop: true }
      );
    });
  }, [hasTabs, navigation, notifier]);
}

export function ReminderEffects(): null {
  useCacheSentDecisions();
  useNotificationSync();
  useDueReports();
  useNotificationTaps();
  return null;
}
