import { Button, DecisionRow, Sheet } from '@xomnho/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface DateTimeSheetProps {
  title: string;
  onCancel: () => void;
  onConfirm: () => void;
  children: ReactNode;
}

/** The frame of a DateTimePicker on a platform whose picker is an inline view. */
export function DateTimeSheet({ title, onCancel, onConfirm, children }: DateTimeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      title={title}
      closeLabel={t('common.close')}
      onClose={onCancel}
      footer={
        <DecisionRow>
          <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
          <Button label={t('common.done')} onPress={onConfirm} />
        </DecisionRow>
      }
    >
      {children}
    </Sheet>
  );
}
