import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatTime, getToday, toLocalDate } from '../../format';
import { useServices } from '../../native';
import { useSession } from '../../session';
import { findCurrentOccurrence } from '../sections';
import type { Reminder, ReminderFields } from '../types';
import { createReminderOperation, deleteReminder, updateReminder } from '../writes';
import { ReminderFormSheet } from './ReminderFormSheet';

interface EditorProps {
  onClose: () => void;
}

function buildDefaultValues(): ReminderFields {
  const dueAt = startOfHour(addHours(new Date(), 1));
  return {
    text: '',
    dueDate: toLocalDate(dueAt),
    dueTime: formatTime(dueAt),
    repeat: 'none',
    lunarDay: null,
    lunarMonth: null,
  };
}

export function NewReminderEditor({ onClose }: EditorProps) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { generateId } = useServices();
  // One id for every attempt, so that a repeated save cannot add a second reminder.
  const [id] = useState(generateId);
  const [initialValues] = useState(buildDefaultValues);
  return (
    <ReminderFormSheet
      title={t('reminders.newTitle')}
      initialValues={initialValues}
      onSubmit={values =>
        outbox.submit(createReminderOperation, { ...values, id, savedAt: new Date().toISOString() })
      }
      onClose={onClose}
    />
  );
}

export function ReminderEditor({ reminder, onClose }: EditorProps & { reminder: Reminder }) {
  const { t } = useTranslation();
  const session = useSession();
  const [initialValues] = useState(() => ({
    ...reminder,
    dueDate: findCurrentOccurrence(reminder, getToday()) ?? reminder.dueDate,
  }));

  // The form shows the current occurrence. Saving it as the anchor would move the 31st to the 28th.
  const keepsAnchor = ({ dueDate, repeat }: ReminderFields) =>
    dueDate === initialValues.dueDate && repeat === initialValues.repeat;

  const saveReminder = (values: ReminderFields) => {
    const { text, dueTime } = values;
    return updateReminder(session, reminder.id, keepsAnchor(values) ? { text, dueTime } : values);
  };

  return (
    <ReminderFormSheet
      title={t('reminders.editTitle')}
      submitLabel={t('common.saveChanges')}
      initialValues={initialValues}
      allowsPastTime={values =>
        keepsAnchor(values) && (values.repeat !== 'none' || values.dueTime === reminder.dueTime)
      }
      deletion={{
        title: t('reminders.deleteTitle'),
        message: t('reminders.deleteMessage', { text: reminder.text }),
        onDelete: () => deleteReminder(session, reminder.id),
      }}
      onSubmit={saveReminder}
      onClose={onClose}
    />
  );
}
