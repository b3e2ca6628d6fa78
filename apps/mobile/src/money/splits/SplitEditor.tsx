import { useTranslation } from 'react-i18next';

import { useSession } from '../../session';
import { useCreateRow } from '../useCreateRow';
import { createSplit, deleteSplit, updateSplit, type Split, type SplitValues } from './queries';
import { SplitFormSheet } from './SplitFormSheet';

interface SplitEditorProps {
  /** Without it, the editor adds a split. */
  split?: Split;
  onSaved: (splitId: string) => void;
  onClose: () => void;
}

export function SplitEditor({ split, onSaved, onClose }: SplitEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  const addSplit = useCreateRow<SplitValues>({ createRow: createSplit, deleteRow: deleteSplit });
  const members = [t('splits.ownName'), ''].map(name => ({ name, share: 0, paid: false }));

  const saveSplit = async (values: SplitValues) => {
    if (split) await updateSplit(session, split.id, values);
    onSaved(split ? split.id : await addSplit(values));
  };

  return (
    <SplitFormSheet
      title={t(split ? 'splits.edit' : 'splits.add')}
      initialValues={split ?? { title: '', mode: 'equal', payerIndex: 0, members }}
      deletion={
        split && {
          title: t('splits.deleteTitle'),
          message: t('splits.deleteMessage', { title: split.title }),
          onDelete: () => deleteSplit(session, split.id),
        }
      }
      onSubmit={saveSplit}
      onClose={onClose}
    />
  );
}
