import { FieldError, FieldRow, Icon, PressableScale, size, spacing, Text } from '@xomnho/design';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import RepeatIcon from 'lucide-react-native/icons/repeat';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getToday } from '../../format';
import {
  ConfirmCardFrame,
  ConfirmCardTitle,
  type RecordCardProps,
  type RecordRow,
} from '../../records';
import { ReminderFormSheet } from '../components/ReminderFormSheet';
import { formatDay, formatLunarNote } from '../formatting';
import { resolveLunarDate } from '../occurrences';
import type { ReminderFields } from '../types';
import { findScheduleError } from '../validation';

const MAX_DISPLAY_TEXT_LENGTH = 36;

interface ReminderCardProps extends RecordCardProps<'reminder'> {
  row: RecordRow<'reminder'>;
}

function ReminderCard({ card, row: { id, payload } }: ReminderCardProps) {
  const { t } = useTranslation();
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [scheduleError, setScheduleError] = useState<string | null>(null);
  const dueDate = payload.dueDate ?? resolveLunarDate(payload, new Date()) ?? getToday();
  const fields: ReminderFields = { ...payload, dueDate };
  const lunarNote = formatLunarNote(fields, dueDate);
  const openForm = () => setIsFormOpen(true);

  // The server has no lunar calendar, so the resolved date is saved as an edit of the card.
  const storeDueDate = useEffectEvent(() => card.editRow(id, { dueDate }));
  useEffect(() => {
    if (payload.dueDate === null) storeDueDate();
  }, [payload.dueDate]);

  function saveCard(): void {
    const error = findScheduleError(fields);
    setScheduleError(error);
    if (!error) void card.decide('save');
  }

  function editCard(values: ReminderFields): void {
    card.editRow(id, values);
    setScheduleError(null);
  }

  const header = (
    <>
      <ConfirmCardTitle
        card={card}
        icon={Bell}
        title={t('reminders.cardTitle', { assistant: t(`assistants.${card.tone}.name`) })}
      />
      <PressableScale
        role="button"
        aria-label={t('reminders.editText', { text: fields.text })}
        style={styles.textButton}
        onPress={openForm}
      >
        <Text
          variant={fields.text.length > MAX_DISPLAY_TEXT_LENGTH ? 'heading' : 'display'}
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {fields.text}
        </Text>
        <Icon icon={Pencil} size={20} tone={card.tone} />
      </PressableScale>
    </>
  );

  return (
    <>
      <ConfirmCardFrame
        card={card}
        header={header}
        footer={scheduleError && <FieldError message={scheduleError} />}
        onSave={saveCard}
      >
        <FieldRow
          icon={Clock}
          label={t('reminders.dueAt')}
          value={`${formatDay(dueDate)}, ${fields.dueTime}`}
          testID="card-due-at"
          onPress={openForm}
        />
        {lunarNote && (
          <FieldRow icon={Moon} label={t('reminders.lunar')} value={lunarNote} onPress={openForm} />
        )}
        <FieldRow
          icon={RepeatIcon}
          label={t('reminders.repeat')}
          value={t(`reminders.repeats.${fields.repeat}`)}
          onPress={openForm}
        />
      </ConfirmCardFrame>
      {isFormOpen && (
        <ReminderFormSheet
          title={t('reminders.editTitle')}
          submitLabel={t('common.done')}
          initialValues={fields}
          onSubmit={editCard}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </>
  );
}

/** A sentence proposes one reminder. */
export function ProposedReminderCard({ card }: RecordCardProps<'reminder'>) {
  const [row] = card.rows;
  return row && <ReminderCard card={card} row={row} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  textButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing[3],
    marginBottom: spacing[1],
    minHeight: size.touchTarget,
  },
});
