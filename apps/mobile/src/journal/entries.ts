import { constraints, type Schemas } from '../api';

export type JournalEntry = Schemas['JournalEntry'];
export type JournalAppend = Required<Schemas['JournalAppendRequest']>;
export type Mood = NonNullable<JournalEntry['mood']>;

export const MAX_TEXT_LENGTH = constraints.JournalAppendRequest.text.maxLength;

function joinLines(...lines: string[]): string {
  return lines.filter(line => line !== '').join('\n');
}

export function isWithinLimit(existingText: string, addedText: string): boolean {
  return [...joinLines(existingText, addedText)].length <= MAX_TEXT_LENGTH;
}

/** Predicts the server's result. `entries` and the result are newest first. */
export function applyAppend(entries: JournalEntry[], append: JournalAppend): JournalEntry[] {
  const { date, id, mood, text } = append;
  const emptyEntry: JournalEntry = { id, date, text: '', mood: null, version: 0, appendIds: [] };
  const entry = entries.find(candidate => candidate.date === date) ?? emptyEntry;
  // After a lost response, an append is both on the server and in the outbox.
  if (entry.appendIds.includes(id)) return entries;
  const textChanges = text !== '' && {
    text: joinLines(entry.text, text),
    version: entry.version + 1,
    appendIds: [...entry.appendIds, id],
  };
  return [
    ...entries.filter(other => other.date > date),
    { ...entry, ...textChanges, mood: mood ?? entry.mood },
    ...entries.filter(other => other.date < date),
  ];
}
