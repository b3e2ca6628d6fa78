import { createThemedStyles, Illustration, Text, useIsLargeText } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFlowerShopSummary } from '../useGame';
import { SCENE_FONT_SCALE } from './layoutStyles';
import { OpenGameButton } from './OpenGameButton';

export function FlowerShopTile() {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = useFlowerShopSummary();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.tile}>
      <Illustration
        name="game-banner"
        style={styles.banner}
        width={isLargeText ? '76%' : undefined}
      />
      <View style={styles.content}>
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} style={styles.title} variant="title">
          {t('flowerShop.title')}
        </Text>
        <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} style={styles.summary} variant="caption">
          {summary}
        </Text>
        <OpenGameButton />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, scene, spacing }) => ({
  tile: { borderRadius: radius.lg, overflow: 'hidden', backgroundColor: scene.nightSurface },
  banner: { position: 'absolute', right: 0, bottom: 0 },
  content: { minHeight: 168, alignItems: 'flex-start', padding: spacing[4] },
  title: { maxWidth: 124, color: scene.onNight },
  summary: { minHeight: 20, marginBottom: spacing[2], color: scene.onNightMuted },
}));
