import { Badge, Chip, spacing } from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AttachmentProps } from '../../records';
import { findNextOccurrence, isOccurrenceDone } from '../occurrences';
import { useReminders } from '../queries';
import { useSetOccurrenceDone } from '../useSetOccurrenceDone';
import { useOpenReminders } from './useOpenReminders';

export function DueReminderActions({ attachment }: AttachmentProps<'dueReminder'>) {
  const { dueDate, reminderId } = attachment;
  const { t } = useTranslation();
  const openReminders = useOpenReminders();
  const setOccurrenceDone = useSetOccurrenceDone();
  const reminder = useReminders().reminders.find(({ id }) => id === reminderId);
  // The reminder was deleted or rescheduled after this message.
  if (!reminder || findNextOccurrence(reminder, dueDate) !== dueDate) return null;

  return (
    <View style={styles.actions}>
      {isOccurrenceDone(reminder, dueDate) ? (
        <Badge large tone="accent" icon={Check} label={t('reminders.sections.done')} />
      ) : (
        <>
          <Chip
            icon={Check}
            label={t('reminders.complete')}
            onPress={() => setOccurrenceDone(reminder, dueDate, true)}
          />
          <Chip label={t('reminders.reschedule')} onPress={() => openReminders(reminderId)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2], marginTop: spacing[2] },
});
