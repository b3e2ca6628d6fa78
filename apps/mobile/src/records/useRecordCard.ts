import type { QueryKey } from '@tanstack/react-query';
import type { AssistantKey } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import type { ErrorBody } from '../api';
import { useOutboxItems, useSession, useUserValue } from '../session';
import { decideRecordsOperation, type Decision, type DecisionAction } from './decisions';
import { recordEditsValue, updateRecordEdit } from './recordEdits';
import type { Message, RecordKind, RecordPayload, RecordState } from './types';
import { useIsDeliveryDelayed } from './useIsDeliveryDelayed';

export interface RecordRow<Kind extends RecordKind = RecordKind> {
  id: string;
  /** Includes the user's edits. */
  payload: RecordPayload<Kind>;
  isSelected: boolean;
}

/** The state of a card that does not depend on its kind. */
export interface CardControls {
  message: Message;
  tone: AssistantKey;
  /** Anticipates a decision that is waiting in the outbox. */
  state: RecordState;
  /** The decision whose request is in flight. */
  sendingAction: DecisionAction | null;
  /** True while a decision waits for a connection. */
  isWaiting: boolean;
  /** The refusal of the last decision. */
  error: Pick<ErrorBody, 'code' | 'message'> | null;
  selectedRowCount: number;
  decide: (action: DecisionAction) => Promise<void>;
}

export interface RecordCard<Kind extends RecordKind = RecordKind> extends CardControls {
  rows: RecordRow<Kind>[];
  /** The selected rows; on a saved card, the saved rows. */
  selectedRows: RecordRow<Kind>[];
  editRow: (id: string, changes: Partial<RecordPayload<Kind>>) => void;
  setRowSelected: (id: string, isSelected: boolean) => void;
}

const STATE_AFTER_ACTION: Record<DecisionAction, RecordState> = {
  cancel: 'cancelled',
  save: 'saved',
  undo: 'proposed',
};

function getStoredState({ pendingRecords }: Message): RecordState {
  if (pendingRecords.some(record => record.state === 'proposed')) return 'proposed';
  return pendingRecords.some(record => record.state === 'saved') ? 'saved' : 'cancelled';
}

/** Combines the records of `message` with the user's edits and the decisions in the outbox. */
export function useRecordCard(message: Message, queryKeys: QueryKey[]): RecordCard {
  const { t } = useTranslation();
  const { outbox, values } = useSession();
  const [edits] = useUserValue(recordEditsValue);
  const isDelayed = useIsDeliveryDelayed();
  const items = useOutboxItems(decideRecordsOperation).filter(
    item => item.payload.messageId === message.id
  );
  const lastItem = items.at(-1);
  const queuedAction = lastItem?.status === 'queued' ? lastItem.payload.action : null;
  const unexpectedError = { code: 'unexpected', message: t('common.unexpectedError') };

  const rows = message.pendingRecords.map(({ id, payload, state }) => ({
    id,
    payload: { ...payload, ...edits[id]?.changes },
    isSelected: edits[id]?.isSelected ?? state !== 'cancelled',
  }));
  const selectedRows = rows.filter(row => row.isSelected);

  async function decide(action: DecisionAction): Promise<void> {
    const decision: Decision = {
      action,
      messageId: message.id,
      records: (action === 'save' ? selectedRows : rows).map(({ id, payload }) => ({
        id,
        payload,
      })),
      queryKeys: action === 'cancel' ? [] : queryKeys,
    };
    await outbox.enqueue(decideRecordsOperation, decision);
    for (const item of items) if (item.status === 'failed') await outbox.discard(item.id);
  }

  return {
    decide,
    editRow: (id, changes) => void updateRecordEdit(values, id, { changes }),
    error: lastItem?.status === 'failed' ? (lastItem.error ?? unexpectedError) : null,
    isWaiting: queuedAction !== null && isDelayed,
    message,
    rows,
    selectedRowCount: selectedRows.length,
    selectedRows,
    sendingAction: isDelayed ? null : queuedAction,
    setRowSelected: (id, isSelected) => void updateRecordEdit(values, id, { isSelected }),
    state: queuedAction && isDelayed ? STATE_AFTER_ACTION[queuedAction] : getStoredState(message),
    tone: message.assistantKey ?? 'money',
  };
}
