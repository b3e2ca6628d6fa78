import {
  Avatar,
  Button,
  Card,
  createThemedStyles,
  ListRow,
  Sheet,
  Text,
  type AssistantKey,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '../../api';
import { MAX_ACTIVE_ASSISTANT_COUNT, useSetAssistants } from '../../assistants';
import { StatusNote, type AttachmentProps } from '../../records';
import { useUser } from '../../session';
import { useReroute } from './useReroute';

export function AssistantOffer({ attachment, message }: AttachmentProps<'assistantOffer'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { assistantKeys } = useUser();
  const setAssistants = useSetAssistants();
  const { isQueued, rerouteMessage, statusNote } = useReroute(message.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const offeredKey = attachment.assistantKey;
  const name = t(`assistants.${offeredKey}.name`);
  const isActive = assistantKeys.includes(offeredKey);

  function activateAssistant(replacedKey?: AssistantKey): void {
    setIsSheetVisible(false);
    setAssistants.mutate([...assistantKeys.filter(key => key !== replacedKey), offeredKey], {
      onSuccess: () => void rerouteMessage(),
    });
  }

  function acceptOffer(): void {
    if (isActive) void rerouteMessage();
    else if (assistantKeys.length < MAX_ACTIVE_ASSISTANT_COUNT) activateAssistant();
    else setIsSheetVisible(true);
  }

  return (
    <>
      {!attachment.isUsed && (
        <View style={styles.offer}>
          <View style={styles.row}>
            <Avatar assistantKey={offeredKey} size={44} />
            <Button
              compact
              label={t(isActive ? 'chat.askAssistant' : 'chat.activateAssistant', { name })}
              loading={setAssistants.isPending || isQueued}
              style={styles.button}
              onPress={acceptOffer}
            />
          </View>
          {setAssistants.isError && (
            <StatusNote status="failed" text={getErrorMessage(setAssistants.error, t)} />
          )}
          {statusNote}
        </View>
      )}
      <Sheet
        visible={isSheetVisible}
        title={t('chat.replaceTitle', { name })}
        closeLabel={t('common.close')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text color="textMuted">
          {t('chat.replaceMessage', { limit: MAX_ACTIVE_ASSISTANT_COUNT })}
        </Text>
        <Card variant="list" shadow="none" style={styles.assistantList}>
          {assistantKeys.map(key => (
            <ListRow
              key={key}
              chevron
              leading={<Avatar assistantKey={key} />}
              title={t('chat.deactivateAssistant', { name: t(`assistants.${key}.name`) })}
              subtitle={t(`assistants.${key}.role`)}
              onPress={() => activateAssistant(key)}
            />
          ))}
        </Card>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  assistantList: { paddingHorizontal: 0 },
  button: { flex: 1 },
  offer: { gap: spacing[1], marginBottom: spacing[1], marginTop: spacing[2] },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing[2] },
}));
