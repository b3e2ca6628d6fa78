import { Button, DecisionRow, Dialog } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

interface DeleteDialogProps {
  visible: boolean;
  title: string;
  message: string;
  onDelete: () => void;
  onCancel: () => void;
}

export function DeleteDialog({ onDelete, onCancel, ...dialogProps }: DeleteDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      actions={
        <DecisionRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button variant="danger" label={t('common.delete')} onPress={onDelete} />
        </DecisionRow>
      }
    />
  );
}
