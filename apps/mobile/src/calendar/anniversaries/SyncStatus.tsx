import { Banner } from '@xomnho/design';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useIsOutboxWaiting, useOutboxItems } from '../../session';
import { FailedWriteCard } from '../components/FailedWriteCard';
import { writeAnniversaryOperation } from './writes';

/** The writes that the server does not have: a note for queued ones, a decision for failed ones. */
export function SyncStatus() {
  const { t } = useTranslation();
  const items = useOutboxItems(writeAnniversaryOperation);
  const isWaiting = useIsOutboxWaiting() && items.some(item => item.status === 'queued');
  return (
    <>
      {isWaiting && <Banner tone="neutral" icon={Clock} message={t('calendar.waitingToSync')} />}
      {items
        .filter(item => item.status === 'failed')
        .map(item => (
          <FailedWriteCard
            key={item.id}
            item={item}
            title={t('calendar.writeFailed', { name: item.payload.anniversary.name })}
          />
        ))}
    </>
  );
}
