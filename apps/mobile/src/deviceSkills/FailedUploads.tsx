import { Banner, spacing } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOutboxItems, useSession } from '../session';
import { uploadExchangeOperation } from './exchange';

export function FailedUploads() {
  const { t } = useTranslation();
  const { outbox } = useSession();
  return useOutboxItems(uploadExchangeOperation)
    .filter(item => item.status === 'failed')
    .map(({ error, id, payload }) => (
      <Banner
        key={id}
        tone="danger"
        icon={CircleAlert}
        message={t('chat.uploadFailed', { text: payload.text })}
        action={
          // The server refuses the same exchange again after a 4xx.
          error && error.status < 500
            ? { label: t('common.discard'), onPress: () => void outbox.discard(id) }
            : { label: t('common.retry'), onPress: () => void outbox.retry(id) }
        }
        style={styles.banner}
      />
    ));
}

const styles = StyleSheet.create({ banner: { marginTop: spacing[3] } });
