import type { QueryKey } from '@tanstack/react-query';

import { hasErrorCode, readResponse, type ApiClient } from '../api';
import type { OutboxOperation } from '../storage';
import { mergeMessages, type MessageChanges } from './messageCache';
import type { RecordPayload } from './types';

export type DecisionAction = 'save' | 'cancel' | 'undo';

export interface Decision {
  action: DecisionAction;
  messageId: string;
  records: { id: string; payload: RecordPayload }[];
  /** Invalidated once the server has the decision. */
  queryKeys: QueryKey[];
}

async function postDecision(api: ApiClient, decision: Decision): Promise<MessageChanges> {
  const { action, records } = decision;
  try {
    return await readResponse(
      action === 'save'
        ? api.POST('/pending-records/save', { body: { records } })
        : api.POST(`/pending-records/${action}`, { body: { ids: records.map(({ id }) => id) } })
    );
  } catch (error) {
    if (!hasErrorCode(error, 'record_already_decided')) throw error;
    // Another device decided first. The error body has the card as the server stores it.
    const { updatedMessages } = error.body as Pick<MessageChanges, 'updatedMessages'>;
    return { updatedMessages };
  }
}

export const decideRecordsOperation: OutboxOperation<Decision> = {
  type: 'records.decide',
  async send(decision, context) {
    await mergeMessages(context, await postDecision(context.api, decision));
    for (const queryKey of decision.queryKeys) {
      void context.queryClient.invalidateQueries({ queryKey });
    }
  },
};
