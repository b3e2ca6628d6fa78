import { Badge, Button, spacing } from '@xomnho/design';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameProps } from '../useGame';
import { layoutStyles } from './layoutStyles';

export function QueueBar({ dispatch, game: { night, streak } }: GameProps) {
  const { t } = useTranslation();
  const position = { position: night.orderIndex + 1, total: night.orders.length };
  return (
    <View style={[layoutStyles.badges, styles.bar]}>
      <Button
        compact
        label={t('flowerShop.order.skip')}
        variant="secondary"
        onPress={() => dispatch({ type: 'skipOrder' })}
      />
      <View style={styles.status}>
        <Badge label={t('flowerShop.order.position', position)} tone="leisure" />
        {streak > 1 && (
          <Badge icon={Flame} label={t('flowerShop.order.streak', { streak })} tone="premium" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing[3], paddingTop: spacing[1] },
  status: { gap: 2 },
});
