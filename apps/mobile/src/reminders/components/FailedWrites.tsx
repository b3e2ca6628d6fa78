import { Banner, Button } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOutboxItems, useSession } from '../../session';
import { completeReminderOperation, createReminderOperation } from '../writes';

/** The queued writes that the server refused. */
export function FailedWrites() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const items = [
    ...useOutboxItems(createReminderOperation),
    ...useOutboxItems(completeReminderOperation),
  ].filter(({ status }) => status === 'failed');

  return items.map(({ id, error, payload }) => (
    <View key={id}>
      <Banner
        tone="danger"
        icon={CircleAlert}
        title={
          'text' in payload
            ? t('reminders.saveFailed', { text: payload.text })
            : t('reminders.completionFailed')
        }
        message={error?.message ?? t('common.unexpectedError')}
        action={{ label: t('common.retry'), onPress: () => void outbox.retry(id) }}
      />
      <Button variant="link" label={t('common.discard')} onPress={() => void outbox.discard(id)} />
    </View>
  ));
}
