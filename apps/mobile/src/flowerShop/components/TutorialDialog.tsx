import { Button, DecisionRow, Dialog } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const TUTORIAL_STEPS = ['stock', 'arrange', 'tips'] as const;

interface TutorialDialogProps {
  visible: boolean;
  onClose: () => void;
}

export function TutorialDialog({ visible, onClose }: TutorialDialogProps) {
  const { t } = useTranslation();
  const [step, setStep] = useState<(typeof TUTORIAL_STEPS)[number]>('stock');
  const nextStep = TUTORIAL_STEPS[TUTORIAL_STEPS.indexOf(step) + 1];
  return (
    <Dialog
      character={{ assistantKey: 'leisure', expression: 'happy' }}
      message={t(`flowerShop.tutorial.${step}.message`)}
      title={t(`flowerShop.tutorial.${step}.title`)}
      visible={visible}
      onClose={onClose}
      actions={
        nextStep ? (
          <DecisionRow>
            <Button label={t('flowerShop.tutorial.skip')} variant="secondary" onPress={onClose} />
            <Button label={t('flowerShop.tutorial.next')} onPress={() => setStep(nextStep)} />
          </DecisionRow>
        ) : (
          <Button label={t('flowerShop.tutorial.finish')} onPress={onClose} />
        )
      }
    />
  );
}
