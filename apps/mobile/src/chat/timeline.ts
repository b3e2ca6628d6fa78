import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { Message, OutgoingMessage } from '../records';
import type { OutboxItem } from '../storage';
import { sendMessageOperation } from './operations';
import { listExtensionValues } from './registry';

const SEPARATOR_GAP_MINUTES = 30;

type EntryContent = { id: string; createdAt: string } & (
  { type: 'message'; message: Message } | { type: 'outgoing'; item: OutboxItem<OutgoingMessage> }
);

export type TimelineEntry = EntryContent & { hasSeparator: boolean };

function isOutgoingItem(item: OutboxItem): item is OutboxItem<OutgoingMessage> {
  return item.type === sendMessageOperation.type;
}

function buildMessageEntry(message: Message): EntryContent {
  return { createdAt: message.createdAt, id: message.id, message, type: 'message' };
}

function listUnsentEntries(item: OutboxItem): EntryContent[] {
  if (isOutgoingItem(item)) {
    return [{ createdAt: item.payload.sentAt, id: item.payload.id, item, type: 'outgoing' }];
  }
  return listExtensionValues('deviceSkills')
    .flatMap(skills => skills.listUnsentMessages(item))
    .map(buildMessageEntry);
}

export function isFailedEntry(entry: EntryContent): boolean {
  return entry.type === 'outgoing' && entry.item.status === 'failed';
}

export function findLastReply(timeline: TimelineEntry[]): Message | undefined {
  const entry = timeline.find(
    candidate => candidate.type === 'message' && candidate.message.role === 'assistant'
  );
  return entry?.type === 'message' ? entry.message : undefined;
}

function needsSeparator(entry: EntryContent, olderEntry: EntryContent | undefined): boolean {
  if (!olderEntry) return true;
  return (
    !isSameDay(entry.createdAt, olderEntry.createdAt) ||
    differenceInMinutes(entry.createdAt, olderEntry.createdAt) >= SEPARATOR_GAP_MINUTES
  );
}

/** Merges the history with the outbox. `messages` and the result are newest first. */
export function buildTimeline(messages: Message[], outboxItems: OutboxItem[]): TimelineEntry[] {
  const entries = messages.map(buildMessageEntry);
  // After a lost response, a message is both in the history and in the outbox.
  const storedIds = new Set(messages.map(message => message.id));
  const unsentEntries = outboxItems
    .flatMap(listUnsentEntries)
    .filter(({ id }) => !storedIds.has(id));

  for (const entry of unsentEntries.filter(isFailedEntry)) {
    // A failed message stays where it was typed, while later messages go through.
    const index = entries.findIndex(
      ({ createdAt }) => Date.parse(createdAt) <= Date.parse(entry.createdAt)
    );
    entries.splice(index === -1 ? entries.length : index, 0, entry);
  }
  entries.unshift(...unsentEntries.filter(entry => !isFailedEntry(entry)).reverse());

  return entries.map((entry, index) => ({
    ...entry,
    hasSeparator: needsSeparator(entry, entries[index + 1]),
  }));
}
