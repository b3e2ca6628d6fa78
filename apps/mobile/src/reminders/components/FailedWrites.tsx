import { useTranslation } from 'react-i18next';

import { FailedWriteCard } from '../../calendar';
import { useOutboxItems } from '../../session';
import { completeReminderOperation, createReminderOperation } from '../writes';

/** The queued writes that the server refused. */
export function FailedWrites() {
  const { t } = useTranslation();
  const items = [
    ...useOutboxItems(createReminderOperation),
    ...useOutboxItems(completeReminderOperation),
  ].filter(({ status }) => status === 'failed');

  return items.map(item => (
    <FailedWriteCard
      key={item.id}
      item={item}
      title={
        'text' in item.payload
          ? t('reminders.saveFailed', { text: item.payload.text })
          : t('reminders.completionFailed')
      }
    />
  ));
}
