import { readResponse, type Schemas } from '../api';
import { mergeMessages, type Message } from '../records';
import type { OutboxItem, OutboxOperation } from '../storage';

export type DeviceExchange = Schemas['DeviceExchangeRequest'];

export const uploadExchangeOperation: OutboxOperation<DeviceExchange> = {
  type: 'deviceSkills.uploadExchange',
  async send(body, context) {
    const exchange = await readResponse(context.api.POST('/device-exchanges', { body }));
    await mergeMessages(context, exchange);
  },
};

/** The message and the reply that `item` uploads, in the shape that the history will have. */
export function listUnsentMessages(item: OutboxItem): Message[] {
  if (item.type !== uploadExchangeOperation.type) return [];
  const { id, reply, sentAt, text } = item.payload as DeviceExchange;
  const { calculation, ...replyFields } = reply;
  const message: Message = {
    id,
    // The timeline takes the order of unsent messages from the outbox.
    sequence: 0,
    role: 'user',
    assistantKey: null,
    skill: null,
    text,
    expression: null,
    createdAt: sentAt,
    replyTo: null,
    pendingRecords: [],
    attachment: null,
  };
  return [
    message,
    {
      ...message,
      ...replyFields,
      role: 'assistant',
      replyTo: id,
      attachment: calculation ? { type: 'arithmetic', expression: calculation } : null,
    },
  ];
}
