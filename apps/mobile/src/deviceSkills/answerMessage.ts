import type { AssistantKey } from '@xomnho/design';

import type { User } from '../api';
import { evaluateExpression, extractExpression } from '../arithmetic';
import { answerCalendarQuestion, getCachedAnniversaries } from '../calendar';
import { getToday } from '../format';
import { i18n } from '../i18n';
import { extractJournalNote, queueJournalNote } from '../journal';
import { getCachedMessages, type OutgoingMessage } from '../records';
import { USER_QUERY_KEY, type Session } from '../session';
import { listUnsentMessages, uploadExchangeOperation, type DeviceExchange } from './exchange';

type Answer = Omit<DeviceExchange['reply'], 'id' | 'assistantKey'>;

/** The assistant who spoke last, or the first active one if that assistant is off. */
function findSpeakerKey({ outbox, queryClient }: Session): AssistantKey | undefined {
  const activeKeys = queryClient.getQueryData<User>(USER_QUERY_KEY)?.assistantKeys ?? [];
  const unsentMessages = outbox.getItems().flatMap(listUnsentMessages).reverse();
  const lastReply = [...unsentMessages, ...getCachedMessages(queryClient)].find(
    message => message.role === 'assistant'
  );
  return activeKeys.find(key => key === lastReply?.assistantKey) ?? activeKeys[0];
}

async function answerJournalNote(text: string, session: Session): Promise<Answer | null> {
  const note = extractJournalNote(text);
  if (note === null || !(await queueJournalNote(session, note))) return null;
  return { skill: 'journal.append', expression: 'happy', text: i18n.t('journal.appendedReply') };
}

function answerArithmetic(text: string): Answer | null {
  const calculation = extractExpression(text);
  if (calculation === null) return null;
  const expression = evaluateExpression(calculation).error ? 'thinking' : 'happy';
  return { skill: 'arithmetic', expression, text: '', calculation };
}

function answerCalendar(text: string, session: Session): Answer | null {
  const context = { anniversaries: getCachedAnniversaries(session), today: getToday() };
  const answer = answerCalendarQuestion(text, context);
  return answer === null ? null : { skill: 'calendar.query', expression: 'happy', text: answer };
}

export async function answerMessage(message: OutgoingMessage, session: Session): Promise<boolean> {
  const assistantKey = findSpeakerKey(session);
  if (!assistantKey) return false;
  // The journal is first, because a note can contain a date or a calculation.
  const answer =
    (await answerJournalNote(message.text, session)) ??
    answerArithmetic(message.text) ??
    answerCalendar(message.text, session);
  if (!answer) return false;
  const reply = { ...answer, assistantKey, id: session.services.generateId() };
  await session.outbox.enqueue(uploadExchangeOperation, { ...message, reply });
  return true;
}
