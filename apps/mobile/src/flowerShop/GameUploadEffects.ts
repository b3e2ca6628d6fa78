import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useOutboxItems, useSession, useUserValue } from '../session';
import { gameValue, serverMoveCountValue, uploadOperation } from './saves';

const UPLOAD_DELAY_MS = 5_000;

/** Keeps at most one upload in the outbox, so that moves do not delay chat messages. */
export function GameUploadEffects(): null {
  const { outbox } = useSession();
  const [game] = useUserValue(gameValue);
  const [serverMoveCount] = useUserValue(serverMoveCountValue);
  const hasOutboxItem = useOutboxItems(uploadOperation).length > 0;
  const needsUpload = game.moveCount > serverMoveCount && !hasOutboxItem;

  useEffect(() => {
    if (!needsUpload) return;
    // A phone suspends timers in the background, so a change of state uploads at once.
    const subscription = AppState.addEventListener('change', enqueueUpload);
    const timer = setTimeout(enqueueUpload, UPLOAD_DELAY_MS);
    function cancelUpload() {
      subscription.remove();
      clearTimeout(timer);
    }
    function enqueueUpload() {
      cancelUpload();
      void outbox.enqueue(uploadOperation, null);
    }
    return cancelUpload;
  }, [needsUpload, outbox]);

  return null;
}
