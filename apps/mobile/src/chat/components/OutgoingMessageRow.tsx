import { Button, createThemedStyles } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusNote, useIsDeliveryDelayed, type OutgoingMessage } from '../../records';
import { useSession } from '../../session';
import type { OutboxItem } from '../../storage';
import { UserBubble } from './UserMessage';

interface OutgoingMessageRowProps {
  item: OutboxItem<OutgoingMessage>;
  onEdit: (text: string) => void;
}

export function OutgoingMessageRow({ item, onEdit }: OutgoingMessageRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { outbox } = useSession();
  const isWaiting = useIsDeliveryDelayed() && item.status === 'queued';
  // The server refuses the same text again, so only editing helps after a 400.
  const canRetry = item.error?.status !== 400;

  function editMessage(): void {
    onEdit(item.payload.text);
    void outbox.discard(item.id);
  }

  return (
    <View style={styles.row}>
      <UserBubble isQueued={isWaiting} text={item.payload.text} />
      {isWaiting && <StatusNote status="waiting" text={t('records.waitingToSend')} />}
      {item.status === 'failed' && (
        <View style={styles.failure}>
          <StatusNote status="failed" text={item.error?.message ?? t('common.unexpectedError')} />
          <View style={styles.actions}>
            <Button
              variant="link"
              tone="neutral"
              label={t('common.discard')}
              onPress={() => void outbox.discard(item.id)}
            />
            {canRetry && (
              <Button
                variant="link"
                label={t('common.retry')}
                onPress={() => void outbox.retry(item.id)}
              />
            )}
            <Button variant="link" label={t('chat.editAgain')} onPress={editMessage} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginRight: -spacing[2],
    marginVertical: -spacing[2],
  },
  failure: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing[1],
  },
  row: { alignItems: 'flex-end', gap: spacing[1] },
}));
