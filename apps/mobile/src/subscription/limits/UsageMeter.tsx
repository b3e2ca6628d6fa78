import { ProgressBar, spacing, Text, type ToneName } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { formatNumber } from '../../format';

interface UsageMeterProps {
  label: string;
  count: number;
  /** Null means unlimited. */
  limit: number | null;
  tone?: ToneName;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function UsageMeter({ count, label, limit, style, testID, tone }: UsageMeterProps) {
  const { t } = useTranslation();
  return (
    <View style={style} testID={testID}>
      <View style={styles.labels}>
        <Text variant="footnote" color="textMuted">
          {label}
        </Text>
        <Text variant="label">
          {limit === null ? formatNumber(count) : `${formatNumber(count)} / ${formatNumber(limit)}`}
        </Text>
      </View>
      {limit === null ? (
        <Text variant="caption" tone="premium" style={styles.unlimited}>
          {t('subscription.unlimited')}
        </Text>
      ) : (
        <ProgressBar
          label={label}
          maximum={limit}
          tone={count >= limit ? 'warning' : tone}
          value={count}
          style={styles.bar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing[1] },
  labels: {
    columnGap: spacing[1],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  unlimited: { marginBottom: -spacing[1], marginTop: -2 },
});
