import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { Screen } from '@xomnho/design';
import { useCallback } from 'react';

import { ChatHeader, Conversation } from '../chat';

type ChatScreenProps = BottomTabScreenProps<{ chat: { draft?: string } | undefined }, 'chat'>;

export function ChatScreen({ navigation, route }: ChatScreenProps) {
  const clearPrefill = useCallback(() => navigation.setParams({ draft: undefined }), [navigation]);
  return (
    <Screen header={<ChatHeader />} testID="chat-screen">
      <Conversation prefill={route.params?.draft} onPrefillApplied={clearPrefill} />
    </Screen>
  );
}
