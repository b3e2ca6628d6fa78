import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday, type LocalDate } from '../../format';
import { useServices } from '../../native';
import { useSession } from '../../session';
import { convertToLunar, findNextLunarOccurrence } from '../lunar';
import { AnniversaryFormSheet, type AnniversaryValues } from './AnniversaryFormSheet';
import type { Anniversary } from './queries';
import { writeAnniversaryOperation } from './writes';

interface AnniversaryEditorProps {
  /** Without it, the editor adds an anniversary, starting from the lunar day of `selectedDate`. */
  anniversary?: Anniversary;
  selectedDate: LocalDate;
  /** Receives the anniversary's next date. */
  onSaved: (date: LocalDate) => void;
  onClose: () => void;
}

function buildDefaultValues(date: LocalDate): AnniversaryValues {
  const day = convertToLunar(date) ?? { lunarDay: 1, lunarMonth: 1, leapMonth: false };
  // A leap month is rarely meant, so the user turns it on explicitly.
  return { ...day, leapMonth: false, name: '', leadDays: 3 };
}

export function AnniversaryEditor({
  anniversary,
  selectedDate,
  onSaved,
  onClose,
}: AnniversaryEditorProps) {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const { generateId } = useServices();
  // One id for every attempt, so that a repeated save cannot add a second anniversary.
  const [id] = useState(() => anniversary?.id ?? generateId());

  async function saveAnniversary(values: AnniversaryValues): Promise<void> {
    await outbox.submit(writeAnniversaryOperation, {
      action: anniversary ? 'update' : 'create',
      anniversary: { id, ...values },
    });
    onSaved(findNextLunarOccurrence(values, getToday()) ?? selectedDate);
  }

  return (
    <AnniversaryFormSheet
      title={t(anniversary ? 'calendar.editAnniversary' : 'calendar.add.lunar')}
      submitLabel={t(anniversary ? 'common.saveChanges' : 'common.save')}
      initialValues={anniversary ?? buildDefaultValues(selectedDate)}
      deletion={
        anniversary && {
          title: t('calendar.deleteTitle'),
          message: t('calendar.deleteMessage', { name: anniversary.name }),
          onDelete: () =>
            outbox.submit(writeAnniversaryOperation, { action: 'delete', anniversary }),
        }
      }
      onSubmit={saveAnniversary}
      onClose={onClose}
    />
  );
}
