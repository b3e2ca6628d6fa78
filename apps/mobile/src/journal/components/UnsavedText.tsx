import { Banner } from '@xomnho/design';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../format';
import { useOutboxItems, useSession, useUserValue } from '../../session';
import type { OutboxItem } from '../../storage';
import { draftsValue, findDraft, getTargetKey, storeDraft, type EditorTarget } from '../drafts';
import type { JournalAppend } from '../entries';
import { appendOperation } from '../writes';

/** A banner for each refused append and each draft. Both reopen the text in the editor. */
export function UnsavedText({ onOpen }: { onOpen: (target: EditorTarget) => void }) {
  const { t } = useTranslation();
  const { outbox, values } = useSession();
  const [drafts] = useUserValue(draftsValue);
  const failedItems = useOutboxItems(appendOperation).filter(item => item.status === 'failed');

  async function reopenAppend({ id, payload }: OutboxItem<JournalAppend>): Promise<void> {
    const target = { date: payload.date };
    const text = [payload.text, findDraft(values, target)?.content.text].filter(Boolean).join('\n');
    await storeDraft(values, target, { mood: payload.mood, text });
    await outbox.discard(id);
    onOpen(target);
  }

  return (
    <>
      {failedItems.map(item => (
        <Banner
          key={item.id}
          tone="danger"
          icon={CircleAlert}
          title={t('journal.saveFailed', { date: formatDate(item.payload.date) })}
          message={item.error?.message ?? t('common.unexpectedError')}
          action={{ label: t('common.edit'), onPress: () => void reopenAppend(item) }}
        />
      ))}
      {drafts.map(draft => (
        <Banner
          key={getTargetKey(draft)}
          tone="info"
          icon={PenLine}
          message={t('journal.draftNotice', { date: formatDate(draft.date) })}
          action={{ label: t('journal.continueDraft'), onPress: () => onOpen(draft) }}
        />
      ))}
    </>
  );
}
