import { Button, Disclaimer, Text, TextField } from '@xomnho/design';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../format';
import { FormSheet } from '../../forms';
import { useSession } from '../../session';
import { findDraft, storeDraft, type EditorTarget } from '../drafts';
import { isWithinLimit, MAX_TEXT_LENGTH, type JournalEntry } from '../entries';
import { deleteEntry, editEntry, queueAppend, type JournalContent } from '../writes';
import { formatEntryDate } from './EntryCard';
import { MoodPicker } from './MoodPicker';

interface JournalEditorProps {
  target: EditorTarget;
  /** The entry of the target's date, with its queued appends. */
  entry: JournalEntry | undefined;
  /** True until the server has every append of the entry, which rules out an edit or a delete. */
  hasQueuedAppends: boolean;
  onTargetChange: (target: EditorTarget) => void;
  onClose: () => void;
}

/** Keeps a draft from each keystroke until the text is saved or discarded. */
export function JournalEditor({ entry, onClose, ...props }: JournalEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  // A draft keeps the version on which it was begun, so that the server can detect a conflict.
  const [draft] = useState(() => findDraft(session.values, props.target));
  const target = draft ?? props.target;
  const { date, editedEntry } = target;
  const initialText = editedEntry?.text ?? '';
  const precedingText = editedEntry ? '' : (entry?.text ?? '');
  const storedEntry = props.hasQueuedAppends ? undefined : entry;
  // A null mood keeps that of the entry.
  const form = useForm<JournalContent>({ defaultValues: { mood: null, text: initialText } });

  useEffect(() => {
    if (draft) form.reset(draft.content, { keepDefaultValues: true });
  }, [draft, form]);

  function saveDraft(): void {
    const content = form.getValues();
    const isChanged = content.mood !== null || content.text !== initialText;
    void storeDraft(session.values, target, isChanged ? { ...content } : null);
  }

  function discardDraftAndClose(): void {
    void storeDraft(session.values, target, null);
    onClose();
  }

  function validateText(text: string, { mood }: JournalContent): string | true {
    if (text.trim() === '' && mood === null) return t('journal.emptyError');
    const isValid = isWithinLimit(precedingText, text.normalize('NFC').trim());
    return isValid || t('journal.tooLong', { limit: formatNumber(MAX_TEXT_LENGTH) });
  }

  function saveContent({ mood, text }: JournalContent): Promise<void> {
    const content = { mood, text: text.normalize('NFC').trim() };
    return editedEntry
      ? editEntry(session, editedEntry, content)
      : queueAppend(session, date, content);
  }

  return (
    <FormSheet
      form={form}
      title={formatEntryDate(date)}
      deletion={
        storedEntry && {
          title: t('journal.deleteTitle'),
          message: t('journal.deleteMessage', { date: formatEntryDate(date) }),
          onDelete: () => deleteEntry(session, storedEntry.id),
        }
      }
      onSubmit={saveContent}
      onClose={discardDraftAndClose}
      onDismiss={onClose}
    >
      <Controller
        control={form.control}
        name="mood"
        rules={{ onChange: saveDraft, deps: 'text' }}
        render={({ field }) => (
          <MoodPicker value={field.value ?? entry?.mood ?? null} onChange={field.onChange} />
        )}
      />
      {precedingText !== '' && (
        <Text selectable color="textMuted">
          {precedingText}
        </Text>
      )}
      <Controller
        control={form.control}
        name="text"
        rules={{ onChange: saveDraft, validate: validateText }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            hideLabel
            multiline
            autoFocus={precedingText === ''}
            label={t('journal.textLabel')}
            placeholder={t(precedingText ? 'journal.morePlaceholder' : 'journal.placeholder')}
            error={fieldState.error?.message}
            value={field.value}
            onChangeText={field.onChange}
          />
        )}
      />
      <Disclaimer message={t(editedEntry ? 'journal.editHint' : 'journal.appendHint')} />
      {precedingText !== '' && storedEntry && (
        <Button
          variant="link"
          icon={Pencil}
          label={t('journal.editText')}
          onPress={() => props.onTargetChange({ date, editedEntry: storedEntry })}
        />
      )}
    </FormSheet>
  );
}
