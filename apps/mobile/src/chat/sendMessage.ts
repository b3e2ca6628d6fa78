import { getDeviceTimeZone } from '../format';
import { getCachedMessages, type OutgoingMessage } from '../records';
import type { Session } from '../session';
import { sendMessageOperation } from './operations';
import { listExtensionValues } from './registry';
import { buildTimeline, isFailedEntry } from './timeline';

/** Resolves once the message is in the outbox, or has been answered on the device. */
export async function sendMessage(session: Session, text: string): Promise<void> {
  const { outbox, queryClient, services } = session;
  const timeline = buildTimeline(getCachedMessages(queryClient), outbox.getItems());
  const message: OutgoingMessage = {
    id: services.generateId(),
    previousMessageId: timeline.find(entry => !isFailedEntry(entry))?.id ?? null,
    sentAt: new Date().toISOString(),
    text,
    timeZone: getDeviceTimeZone(),
  };
  for (const skills of listExtensionValues('deviceSkills')) {
    if (await skills.answerMessage(message, session)) return;
  }
  await outbox.enqueue(sendMessageOperation, message);
}
