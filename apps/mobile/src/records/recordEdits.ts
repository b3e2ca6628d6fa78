import type { ValueDefinition, ValueStore } from '../storage';
import type { Message, PendingRecord } from './types';

/** What the user changed on one row of an open card. */
export interface RecordEdit {
  changes?: object;
  isSelected?: boolean;
}

/** By record id. Stored on the device, so that edits persist across an unmount and a relaunch. */
export const recordEditsValue: ValueDefinition<Record<string, RecordEdit>> = {
  key: 'recordEdits',
  defaultValue: {},
};

export function updateRecordEdit(
  values: ValueStore,
  recordId: string,
  { changes, isSelected }: RecordEdit
): Promise<void> {
  const edits = values.get(recordEditsValue);
  const current = edits[recordId];
  return values.set(recordEditsValue, {
    ...edits,
    [recordId]: {
      changes: { ...current?.changes, ...changes },
      isSelected: isSelected ?? current?.isSelected,
    },
  });
}

/** Deletes the edits of the saved and cancelled records in `messages`. */
export async function pruneRecordEdits(values: ValueStore, messages: Message[]): Promise<void> {
  const decidedIds = messages
    .flatMap(message => message.pendingRecords)
    .filter(record => record.state !== 'proposed')
    .map(record => record.id);
  if (decidedIds.length === 0) return;
  const entries = Object.entries(values.get(recordEditsValue));
  await values.set(
    recordEditsValue,
    Object.fromEntries(entries.filter(([id]) => !decidedIds.includes(id)))
  );
}

/** Copies edits to the card that replaces a corrected one, except for the corrected fields. */
export async function copyRecordEdits(
  values: ValueStore,
  oldRecords: PendingRecord[],
  newRecords: PendingRecord[]
): Promise<void> {
  if (oldRecords.length !== newRecords.length) return;
  for (const [index, oldRecord] of oldRecords.entries()) {
    const edit = values.get(recordEditsValue)[oldRecord.id];
    const newRecord = newRecords[index];
    if (!edit || !newRecord) continue;
    const oldFields: Record<string, unknown> = oldRecord.payload;
    const newFields: Record<string, unknown> = newRecord.payload;
    const keptChanges = Object.entries(edit.changes ?? {}).filter(
      ([name]) => oldFields[name] === newFields[name]
    );
    await updateRecordEdit(values, newRecord.id, {
      changes: Object.fromEntries(keptChanges),
      isSelected: edit.isSelected,
    });
  }
}
