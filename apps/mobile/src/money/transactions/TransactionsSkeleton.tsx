import { Card, Character, DonutChart, radius, size, Skeleton, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const LEGEND_WIDTHS = ['90%', '100%', '80%', '95%', '70%'] as const;
const ROW_WIDTHS = ['70%', '55%', '80%'] as const;

export function TransactionsSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="35%" />
        <Skeleton width="60%" height={32} radius={radius.sm} />
        <View style={styles.row}>
          <Skeleton height={52} radius={radius.md} style={styles.fill} />
          <Skeleton height={52} radius={radius.md} style={styles.fill} />
        </View>
        <Character assistantKey="money" expression="thinking" size={84} style={styles.character} />
      </Card>
      <Card style={styles.row}>
        <DonutChart segments={[]} trackColor="skeleton" />
        <View style={[styles.fill, styles.column]}>
          {LEGEND_WIDTHS.map(width => (
            <Skeleton key={width} width={width} height={12} />
          ))}
        </View>
      </Card>
      <Skeleton width="35%" />
      <Card style={styles.column}>
        {ROW_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <Skeleton width={size.categoryIcon} height={size.categoryIcon} radius={radius.sm} />
            <View style={styles.fill}>
              <Skeleton width={width} />
            </View>
            <Skeleton width={72} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing[3] },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  fill: { flex: 1 },
  character: { position: 'absolute', top: 6, right: 10 },
});
