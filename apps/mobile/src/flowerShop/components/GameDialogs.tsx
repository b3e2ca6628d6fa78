import { Button, DecisionRow, Dialog, Illustration } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DECORATION_DETAILS, DECORATIONS, FLOWER_DETAILS, FLOWERS } from '../rules/catalog';

const TUTORIAL_STEPS = ['stock', 'arrange', 'tips'] as const;

interface GameDialogProps {
  visible: boolean;
  onClose: () => void;
}

export function TutorialDialog({ visible, onClose }: GameDialogProps) {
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

export function LevelUpDialog({ level, visible, onClose }: GameDialogProps & { level: number }) {
  const { t } = useTranslation();
  const flower = FLOWERS.find(name => FLOWER_DETAILS[name].level === level);
  const decoration = DECORATIONS.find(name => DECORATION_DETAILS[name].level === level);
  const message = decoration
    ? t('flowerShop.levelUp.decoration', { name: t(`flowerShop.decorations.${decoration}.name`) })
    : flower && t('flowerShop.levelUp.flower', { name: t(`flowerShop.flowers.${flower}`) });
  return (
    <Dialog
      actions={<Button label={t('flowerShop.levelUp.close')} variant="premium" onPress={onClose} />}
      character={{ assistantKey: 'leisure', expression: 'celebrating' }}
      message={message}
      title={t('flowerShop.levelUp.title', { level })}
      visible={visible}
      onClose={onClose}
    >
      {flower && <Illustration name={`flower-${flower}`} style={styles.reward} width={64} />}
      {decoration && <Illustration name={`decoration-${decoration}`} style={styles.reward} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({ reward: { alignSelf: 'center' } });
