import { createThemedStyles, PressableScale, Text, useTheme } from '@xomnho/design';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { GameProps } from '../useGame';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

export function QueueBar({ dispatch, game: { night, streak } }: GameProps) {
  const { t } = useTranslation();
  const { scene } = useTheme();
  const styles = useStyles();
  const position = { position: night.orderIndex + 1, total: night.orders.length };
  return (
    <View style={[layoutStyles.row, styles.bar]}>
      <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} style={styles.text} variant="label">
        {t('flowerShop.order.position', position)}
        {streak > 1 && ` · ${t('flowerShop.order.streak', { streak })}`}
      </Text>
      <PressableScale
        aria-label={t('flowerShop.order.skip')}
        style={styles.skipButton}
        onPress={() => dispatch({ type: 'skipOrder' })}
      >
        <SkipForward color={scene.onNight} size={18} />
      </PressableScale>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, scene, size, spacing }) => ({
  bar: {
    alignSelf: 'flex-start',
    marginLeft: spacing[3],
    paddingLeft: spacing[4],
    borderRadius: radius.full,
    backgroundColor: scene.nightSurface,
  },
  text: { color: scene.onNight },
  skipButton: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
