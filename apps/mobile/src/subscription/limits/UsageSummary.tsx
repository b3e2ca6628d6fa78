import { Banner, Skeleton, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUsage } from '../queries';
import { UsageMeter } from './UsageMeter';

const MIN_METER_WIDTH = 130;

export function UsageSummary() {
  const { t } = useTranslation();
  const { data: usage, isError, refetch } = useUsage();
  const meterStyle = { flexBasis: MIN_METER_WIDTH * useWindowDimensions().fontScale, flexGrow: 1 };

  if (!usage && isError) {
    return (
      <Banner
        tone="neutral"
        message={t('subscription.usage.loadFailed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <View style={styles.summary}>
      {usage ? (
        <View style={styles.meters}>
          <UsageMeter
            count={usage.transactionCount}
            label={t('subscription.usage.transactions')}
            limit={usage.transactionLimit}
            style={meterStyle}
            testID="transaction-usage"
            tone="money"
          />
          <UsageMeter
            count={usage.photosToday}
            label={t('subscription.usage.photosToday')}
            limit={usage.photoLimit}
            style={meterStyle}
            testID="photo-usage"
          />
        </View>
      ) : (
        <Skeleton height={36} />
      )}
      <Text variant="caption" color="textSubtle">
        {t('subscription.usage.photoReset')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  meters: { columnGap: spacing[4], flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[2] },
  summary: { gap: spacing[2] },
});
