import { Button, Dialog, Illustration } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DECORATION_DETAILS, DECORATIONS, FLOWER_DETAILS, FLOWERS } from '../rules/catalog';

interface LevelUpDialogProps {
  level: number;
  visible: boolean;
  onClose: () => void;
}

export function LevelUpDialog({ level, visible, onClose }: LevelUpDialogProps) {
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
