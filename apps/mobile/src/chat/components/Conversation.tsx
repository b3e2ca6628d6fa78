import { createThemedStyles } from '@xomnho/design';
import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { OfflineBanner } from '../../feedback';
import { useIsOnline, useSession } from '../../session';
import { appendToDraft } from '../draft';
import { sendMessage } from '../sendMessage';
import { Composer } from './Composer';
import { MessageList, type MessageListHandle } from './MessageList';

interface ConversationProps {
  /** Text that another screen asks to put in the composer. */
  prefill: string | undefined;
  onPrefillApplied: () => void;
}

export function Conversation({ onPrefillApplied, prefill }: ConversationProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const isOnline = useIsOnline();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const listRef = useRef<MessageListHandle>(null);

  const editInComposer = useCallback(
    (text: string) => {
      void appendToDraft(session.values, text);
      inputRef.current?.focus();
    },
    [session]
  );

  async function submitMessage(text: string): Promise<void> {
    await sendMessage(session, text);
    listRef.current?.scrollToLatest();
  }

  useEffect(() => {
    if (prefill === undefined) return;
    editInComposer(prefill);
    onPrefillApplied();
  }, [editInComposer, onPrefillApplied, prefill]);

  return (
    <>
      {!isOnline && <OfflineBanner message={t('chat.offlineHint')} style={styles.banner} />}
      <MessageList ref={listRef} onEdit={editInComposer} onSend={submitMessage} />
      <Composer inputRef={inputRef} appendToDraft={editInComposer} sendMessage={submitMessage} />
    </>
  );
}

const useStyles = createThemedStyles(({ size, spacing }) => ({
  banner: { marginHorizontal: size.screenPadding, marginTop: spacing[3] },
}));
