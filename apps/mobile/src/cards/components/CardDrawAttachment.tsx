import { Button, Disclaimer, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenAssistantScreen } from '../../assistants';
import type { AttachmentProps } from '../../records';
import { SpreadView } from './SpreadView';

export function CardDrawAttachment({ attachment: { draw } }: AttachmentProps<'cardDraw'>) {
  const { t } = useTranslation();
  const openAssistantScreen = useOpenAssistantScreen();
  return (
    <View style={styles.container}>
      {draw && (
        <>
          <SpreadView spread={draw.spread} draw={draw} />
          <Disclaimer message={t('cards.disclaimer')} />
        </>
      )}
      <Button
        variant="link"
        tone="cards"
        label={t('cards.open')}
        onPress={() => openAssistantScreen({ screen: 'cards', params: { spread: draw?.spread } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing[2] } });
