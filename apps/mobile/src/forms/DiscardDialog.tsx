import { Button, DecisionRow, Dialog } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

interface DiscardDialogProps {
  visible: boolean;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

export function DiscardDialog({ visible, onDiscard, onKeepEditing }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      onClose={onKeepEditing}
      actions={
        <DecisionRow>
          <Button variant="danger" label={t('common.discard')} onPress={onDiscard} />
          <Button label={t('common.keepEditing')} onPress={onKeepEditing} />
        </DecisionRow>
      }
    />
  );
}
