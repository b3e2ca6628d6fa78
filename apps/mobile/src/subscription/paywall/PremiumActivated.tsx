import {
  Button,
  Card,
  IconTile,
  Illustration,
  ListRow,
  Screen,
  size,
  spacing,
  Text,
  useTheme,
} from '@xomnho/design';
import Camera from 'lucide-react-native/icons/camera';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUser } from '../../session';
import { TIER_LIMITS } from '../limits/tierLimits';
import { formatInstantDate } from '../plan/describePlan';

export function PremiumActivated({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { gradients } = useTheme();
  const { premiumUntil } = useUser();
  return (
    <Screen
      scroll
      contentStyle={styles.content}
      edges={['top', 'bottom']}
      footer={<Button label={t('subscription.activated.continue')} onPress={onClose} />}
      gradient={gradients.premium}
      gradientHeight={480}
    >
      <View style={styles.illustration}>
        <Illustration name="street-celebrating" width="100%" />
      </View>
      <View role="alert">
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3} align="center">
          {t('subscription.activated.title')}
        </Text>
        {premiumUntil && (
          <Text color="textMuted" align="center">
            {t('subscription.activated.message', { date: formatInstantDate(premiumUntil) })}
          </Text>
        )}
      </View>
      <Card variant="list" style={styles.benefits}>
        <ListRow
          leading={<IconTile icon={InfinityIcon} tone="premium" />}
          title={t('subscription.activated.transactions')}
        />
        <ListRow
          leading={<IconTile icon={Camera} tone="premium" />}
          title={t('subscription.activated.photos', {
            photoCount: TIER_LIMITS.premium.dailyPhotoCount,
          })}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { marginHorizontal: spacing[4] },
  content: { gap: spacing[5], justifyContent: 'center' },
  illustration: { marginHorizontal: -size.screenPadding },
});
