import { createThemedStyles, PressableScale, ProgressBar, Text, useTheme } from '@xomnho/design';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLevel, LEVEL_THRESHOLDS } from '../rules/catalog';
import type { Game } from '../rules/state';
import { CoinCount } from './CoinCount';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

interface GameHeaderProps {
  game: Game;
  onBack: () => void;
  onOpenStall: () => void;
}

export function GameHeader({ game, onBack, onOpenStall }: GameHeaderProps) {
  const { t } = useTranslation();
  const { scene } = useTheme();
  const styles = useStyles();
  const level = getLevel(game.starCount);
  const levelStart = LEVEL_THRESHOLDS[level - 1] ?? 0;
  const levelEnd = LEVEL_THRESHOLDS[level];
  const textProps = {
    maxFontSizeMultiplier: SCENE_FONT_SCALE,
    numberOfLines: 1,
    style: styles.text,
  };
  return (
    <View style={[layoutStyles.row, styles.header]}>
      <PressableScale aria-label={t('common.back')} style={styles.control} onPress={onBack}>
        <ChevronLeft color={scene.onNight} size={22} />
      </PressableScale>
      <View style={layoutStyles.fill}>
        <Text {...textProps} role="heading" variant="button">
          {t('flowerShop.shortTitle')}
        </Text>
        <View style={layoutStyles.row}>
          <Text {...textProps} variant="micro">
            {t('flowerShop.level', { level })}
          </Text>
          <ProgressBar
            label={t('flowerShop.level', { level })}
            style={styles.progress}
            tone="premium"
            value={levelEnd ? game.starCount - levelStart : 1}
            maximum={levelEnd ? levelEnd - levelStart : 1}
          />
        </View>
      </View>
      <View style={[styles.control, styles.coins]}>
        <CoinCount coins={game.coins} textStyle={styles.text} />
      </View>
      <PressableScale
        aria-label={t('flowerShop.stall.title')}
        style={styles.control}
        onPress={onOpenStall}
      >
        <Store color={scene.onNight} size={20} />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, scene, size, spacing }) => ({
  header: { minHeight: size.header, paddingHorizontal: spacing[3] },
  text: { color: scene.onNight },
  progress: { flex: 1, maxWidth: 88, height: 8, backgroundColor: scene.nightBottom },
  control: {
    minWidth: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: scene.nightSurface,
  },
  coins: { paddingLeft: spacing[2], paddingRight: spacing[3] },
}));
