import { Banner, Skeleton, spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUsage } from '../queries';
import { UsageMeter } from './UsageMeter';

export function UsageSummary() {
  const { t } = useTranslation();
  const { data: usage, isError, refetch } = useUsage();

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
            style={styles.meter}
            testID="transaction-usage"
            tone="money"
          />
          <UsageMeter
            count={usage.photosToday}
            label={t('subscription.usage.photosToday')}
            limit={usage.photoLimit}
            style={styles.meter}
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
  meter: { flexGrow: 1, minWidth: '46%' },
  meters: { columnGap: spacing[4], flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[2] },
  summary: { gap: spacing[2] },
});
