import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api';
import { StatusNote, useIsDeliveryDelayed } from '../../records';
import { useOutboxItems, useSession } from '../../session';
import { rerouteOperation } from '../operations';

interface Rerouting {
  isQueued: boolean;
  /** Says that the request is waiting or was refused. */
  statusNote: ReactNode;
  rerouteMessage: (skill?: Schemas['RerouteRequest']['skill']) => Promise<void>;
}

/** Asks the server to answer again the sentence that the reply `promptId` asked about. */
export function useReroute(promptId: string): Rerouting {
  const { t } = useTranslation();
  const { outbox, services } = useSession();
  const isDelayed = useIsDeliveryDelayed();
  const item = useOutboxItems(rerouteOperation).find(
    ({ payload }) => payload.promptId === promptId
  );
  const isQueued = item?.status === 'queued';

  return {
    isQueued,
    statusNote:
      item?.status === 'failed' ? (
        <StatusNote status="failed" text={item.error?.message ?? t('common.unexpectedError')} />
      ) : (
        isQueued && isDelayed && <StatusNote status="waiting" text={t('records.waitingToSend')} />
      ),
    async rerouteMessage(skill) {
      if (item) await outbox.discard(item.id);
      await outbox.enqueue(rerouteOperation, {
        body: { id: services.generateId(), skill },
        promptId,
      });
    },
  };
}
