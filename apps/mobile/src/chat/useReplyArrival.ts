import { useAnnouncement } from '@xomnho/design';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { stripFormatting, type Message } from '../records';
import { useSession } from '../session';
import { draftValue } from './draft';

/** Announces a new reply, and dismisses an idle keyboard that would hide part of its card. */
export function useReplyArrival(lastReply: Message | undefined): void {
  const { values } = useSession();
  const [mountedAt] = useState(Date.now);
  const newReply = lastReply && Date.parse(lastReply.createdAt) > mountedAt ? lastReply : undefined;
  const firstRecordId = newReply?.pendingRecords[0]?.id;

  useAnnouncement(newReply && stripFormatting(newReply.text));
  useEffect(() => {
    if (firstRecordId && Keyboard.isVisible() && values.get(draftValue) === '') Keyboard.dismiss();
  }, [firstRecordId, values]);
}
