import { Banner, Button, Card, DecisionRow, spacing, Text } from '@xomnho/design';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOutboxWaiting, useOutboxItems, useSession } from '../../session';
import { writeAnniversaryOperation } from './writes';

/** The writes that the server does not have: a note for queued ones, a decision for failed ones. */
export function SyncStatus() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const items = useOutboxItems(writeAnniversaryOperation);
  const isWaiting = useIsOutboxWaiting() && items.some(item => item.status === 'queued');
  return (
    <>
      {isWaiting && <Banner tone="neutral" icon={Clock} message={t('calendar.waitingToSync')} />}
      {items
        .filter(item => item.status === 'failed')
        .map(({ id, payload, error }) => (
          <Card key={id} tone="danger" role="alert" style={styles.failure}>
            <Text variant="label" tone="danger">
              {t('calendar.writeFailed', { name: payload.anniversary.name })}
            </Text>
            <Text variant="caption">{error?.message ?? t('common.unexpectedError')}</Text>
            <DecisionRow>
              <Button
                compact
                variant="secondary"
                label={t('common.discard')}
                onPress={() => void outbox.discard(id)}
              />
              <Button compact label={t('common.retry')} onPress={() => void outbox.retry(id)} />
            </DecisionRow>
          </Card>
        ))}
    </>
  );
}

const styles = StyleSheet.create({ failure: { gap: spacing[2] } });
