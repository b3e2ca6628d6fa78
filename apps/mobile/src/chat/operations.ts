import { readResponse, type Schemas } from '../api';
import { copyRecordEdits, mergeMessages, type OutgoingMessage } from '../records';
import type { OutboxOperation } from '../storage';

export const sendMessageOperation: OutboxOperation<OutgoingMessage> = {
  type: 'chat.sendMessage',
  async send(body, context) {
    const exchange = await readResponse(context.api.POST('/messages', { body }));
    const [correctedMessage] = exchange.updatedMessages;
    if (correctedMessage) {
      const newRecords = exchange.replies.flatMap(reply => reply.pendingRecords);
      await copyRecordEdits(context.values, correctedMessage.pendingRecords, newRecords);
    }
    await mergeMessages(context, exchange);
  },
};

interface Reroute {
  /** The reply whose button was pressed. */
  promptId: string;
  body: Schemas['RerouteRequest'];
}

export const rerouteOperation: OutboxOperation<Reroute> = {
  type: 'chat.reroute',
  async send({ body, promptId }, context) {
    const params = { path: { id: promptId } };
    const exchange = await readResponse(
      context.api.POST('/messages/{id}/reroute', { body, params })
    );
    await mergeMessages(context, exchange);
  },
};
