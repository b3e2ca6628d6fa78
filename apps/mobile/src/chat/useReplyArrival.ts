import { useAnnouncement } from '@xomnho/design';
import { useEffect, useState } from 'react';

import { stripFormatting, type Message } from '../records';

interface ReplyArrivalOptions {
  isHistoryLoaded: boolean;
  lastReply: Message | undefined;
  onCardArrival: () => void;
}

/** Announces each reply that arrives after the history has loaded, and reports one with a card. */
export function useReplyArrival({
  isHistoryLoaded,
  lastReply,
  onCardArrival,
}: ReplyArrivalOptions): void {
  // Ids are compared instead of times, because the device's clock can differ from the server's.
  const [initialState, setInitialState] = useState<{ replyId: string | undefined } | null>(null);
  if (isHistoryLoaded && !initialState) setInitialState({ replyId: lastReply?.id });
  const newReply = initialState && lastReply?.id !== initialState.replyId ? lastReply : undefined;
  const firstRecordId = newReply?.pendingRecords[0]?.id;

  useAnnouncement(newReply && stripFormatting(newReply.text));
  useEffect(() => {
    if (firstRecordId) onCardArrival();
  }, [firstRecordId, onCardArrival]);
}
