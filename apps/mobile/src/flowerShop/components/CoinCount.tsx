import { Illustration, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type TextStyle } from 'react-native';

import { formatNumber } from '../../format';
import { layoutStyles, SCENE_FONT_SCALE } from './layoutStyles';

interface CoinCountProps {
  coins: number;
  textStyle?: StyleProp<TextStyle>;
}

export function CoinCount({ coins, textStyle }: CoinCountProps) {
  const { t } = useTranslation();
  const label = t('flowerShop.coins', { coins: formatNumber(coins) });
  return (
    <View accessible aria-label={label} role="img" style={layoutStyles.row}>
      <Illustration name="coin" />
      <Text maxFontSizeMultiplier={SCENE_FONT_SCALE} style={textStyle} variant="button">
        {formatNumber(coins)}
      </Text>
    </View>
  );
}
