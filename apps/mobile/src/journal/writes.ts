import { ignoreNotFound, readResponse, type Schemas } from '../api';
import { getToday, type LocalDate } from '../format';
import type { Session } from '../session';
import type { OutboxOperation } from '../storage';
import { applyAppend, isWithinLimit, type JournalAppend, type JournalEntry } from './entries';
import { getCachedEntries, updateCachedEntries } from './queries';

export type JournalContent = Pick<JournalAppend, 'mood' | 'text'>;

export const appendOperation: OutboxOperation<JournalAppend> = {
  type: 'journal.append',
  async send(body, { api, queryClient }) {
    await readResponse(api.POST('/journal-entries/append', { body }));
    await updateCachedEntries(queryClient, entries => applyAppend(entries, body));
  },
};

export async function queueAppend(
  { outbox, services }: Session,
  date: LocalDate,
  content: JournalContent
): Promise<void> {
  await outbox.enqueue(appendOperation, { ...content, date, id: services.generateId() });
}

/** Appends to today's entry. Resolves with false, and queues nothing, if the entry is full. */
export async function queueJournalNote(session: Session, text: string): Promise<boolean> {
  const today = getToday();
  const entry = getCachedEntries(session.queryClient).find(({ date }) => date === today);
  if (!isWithinLimit(entry?.text ?? '', text)) return false;
  await queueAppend(session, today, { mood: null, text });
  return true;
}

export async function editEntry(
  session: Session,
  { date, id, version }: Pick<JournalEntry, 'date' | 'id' | 'version'>,
  content: JournalContent
): Promise<void> {
  const body: Schemas['JournalEditRequest'] = { ...content, baseVersion: version };
  const editedEntry = await ignoreNotFound(
    readResponse(session.api.POST('/journal-entries/{id}/edit', { params: { path: { id } }, body }))
  );
  if (editedEntry) {
    await updateCachedEntries(session.queryClient, entries =>
      entries.map(entry => (entry.id === id ? editedEntry : entry))
    );
    return;
  }
  // Another device deleted the entry, so the edited text starts a new one.
  await removeCachedEntry(session, id);
  await queueAppend(session, date, content);
}

function removeCachedEntry({ queryClient }: Session, id: string): Promise<void> {
  return updateCachedEntries(queryClient, entries => entries.filter(entry => entry.id !== id));
}

export async function deleteEntry(session: Session, id: string): Promise<void> {
  await ignoreNotFound(
    readResponse(session.api.DELETE('/journal-entries/{id}', { params: { path: { id } } }))
  );
  await removeCachedEntry(session, id);
}
