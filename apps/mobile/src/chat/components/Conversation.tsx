import { createThemedStyles, useIsLargeText, useToast } from '@xomnho/design';
import { useCallback, useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { getErrorMessage } from '../../api';
import { OfflineBanner } from '../../feedback';
import { useIsOnline, useSession } from '../../session';
import { appendToDraft, draftValue } from '../draft';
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
  const { showToast } = useToast();
  const isLargeText = useIsLargeText();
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

  // The keyboard would hide part of a new card. It stays if the user is typing, in any input.
  const dismissIdleKeyboard = useCallback(() => {
    const isIdle = inputRef.current?.isFocused() && session.values.get(draftValue) === '';
    if (isIdle && Keyboard.isVisible()) Keyboard.dismiss();
  }, [session]);

  /** Returns `text` to the composer if it cannot be stored in the outbox. */
  async function submitMessage(text: string): Promise<void> {
    try {
      await sendMessage(session, text);
      listRef.current?.scrollToLatest();
    } catch (error) {
      editInComposer(text);
      showToast({ title: getErrorMessage(error, t) });
    }
  }

  useEffect(() => {
    if (prefill === undefined) return;
    editInComposer(prefill);
    onPrefillApplied();
  }, [editInComposer, onPrefillApplied, prefill]);

  return (
    <>
      {!isOnline && (
        <OfflineBanner
          message={isLargeText ? undefined : t('chat.offlineHint')}
          style={styles.banner}
        />
      )}
      <MessageList
        ref={listRef}
        onCardArrival={dismissIdleKeyboard}
        onEdit={editInComposer}
        onSend={submitMessage}
      />
      <Composer inputRef={inputRef} appendToDraft={editInComposer} sendMessage={submitMessage} />
    </>
  );
}

const useStyles = createThemedStyles(({ size, spacing }) => ({
  banner: { marginHorizontal: size.screenPadding, marginTop: spacing[3] },
}));
