import { IconTile, ListRow, Text } from '@xomnho/design';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { SavedCardFrame, type RecordCardProps } from '../../records';
import { formatDay } from '../formatting';
import { useNotificationAccess } from '../notifications/useNotificationAccess';
import { useOpenReminders } from './useOpenReminders';

export function SavedReminderCard({ card }: RecordCardProps<'reminder'>) {
  const { t } = useTranslation();
  const openReminders = useOpenReminders();
  const isPermissionDenied = useNotificationAccess()?.permission === 'denied';

  return (
    <SavedCardFrame
      card={card}
      savedLabel={t('reminders.saved')}
      link={{ label: t('reminders.openList'), onPress: () => openReminders() }}
    >
      {card.selectedRows.map(({ id, payload: { dueDate, dueTime, repeat, text } }) => (
        <ListRow
          key={id}
          leading={<IconTile icon={Bell} tone={card.tone} />}
          title={text}
          subtitle={[
            dueDate && formatDay(dueDate),
            dueTime,
            repeat !== 'none' && t(`reminders.repeats.${repeat}`),
          ]
            .filter(Boolean)
            .join(' · ')}
        >
          {isPermissionDenied && (
            <Text variant="caption" tone="warning">
              {t('reminders.notificationsOffTitle')}
            </Text>
          )}
        </ListRow>
      ))}
    </SavedCardFrame>
  );
}
