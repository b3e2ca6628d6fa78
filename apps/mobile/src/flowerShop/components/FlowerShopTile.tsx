import { useNavigation } from '@react-navigation/native';
import { Button, createThemedStyles, Illustration, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFlowerShopSummary } from '../useGame';
import { SCENE_FONT_SCALE } from './layoutStyles';

export function OpenGameButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      label={t('flowerShop.open')}
      variant="premium"
      onPress={() => navigation.navigate('flowerShop')}
    />
  );
}

export function FlowerShopTile() {
  const { t } = useTranslation();
  const styles = useStyles();
  const summary = useFlowerShopSummary();
  return (
    <View style={styles.tile}>
      <Illustration name="game-banner" style={styles.banner} />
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
