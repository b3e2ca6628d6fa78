import type { LocalDate } from '../format';
import type { ValueDefinition, ValueStore } from '../storage';
import type { JournalEntry } from './entries';
import type { JournalContent } from './writes';

/** What the editor writes to. */
export interface EditorTarget {
  date: LocalDate;
  /** The entry whose text is replaced, as it was when the edit began. Absent for an append. */
  editedEntry?: JournalEntry;
}

export interface JournalDraft extends EditorTarget {
  content: JournalContent;
}

export const draftsValue: ValueDefinition<JournalDraft[]> = {
  key: 'journalDrafts',
  defaultValue: [],
};

export function getTargetKey({ date, editedEntry }: EditorTarget): string {
  return `${date}:${editedEntry ? 'edit' : 'append'}`;
}

export function findDraft(values: ValueStore, target: EditorTarget): JournalDraft | undefined {
  return values.get(draftsValue).find(draft => getTargetKey(draft) === getTargetKey(target));
}

/** A null `content` removes the draft. */
export function storeDraft(
  values: ValueStore,
  target: EditorTarget,
  content: JournalContent | null
): Promise<void> {
  const others = values
    .get(draftsValue)
    .filter(draft => getTargetKey(draft) !== getTargetKey(target));
  return values.set(draftsValue, content ? [...others, { ...target, content }] : others);
}
