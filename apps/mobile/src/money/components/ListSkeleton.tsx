import { Card, Character, DonutChart, radius, size, Skeleton, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const LEGEND_WIDTHS = ['70%', '55%', '80%', '60%', '45%'] as const;
const TITLE_WIDTHS = ['70%', '55%', '80%'] as const;

function ChartSkeleton() {
  return (
    <Card style={styles.row}>
      <DonutChart segments={[]} trackColor="skeleton" />
      <View style={[styles.fill, styles.column]}>
        {LEGEND_WIDTHS.map(width => (
          <View key={width} style={styles.row}>
            <View style={styles.fill}>
              <Skeleton width={width} height={12} />
            </View>
            <Skeleton width={72} height={12} />
          </View>
        ))}
      </View>
    </Card>
  );
}

export function ListSkeleton({ hasChart }: { hasChart?: boolean }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="35%" />
        <Skeleton width="60%" height={32} radius={radius.sm} />
        {hasChart && (
          <View style={styles.row}>
            <Skeleton height={52} radius={radius.md} style={styles.fill} />
            <Skeleton height={52} radius={radius.md} style={styles.fill} />
          </View>
        )}
        <Character assistantKey="money" expression="thinking" size={84} style={styles.character} />
      </Card>
      {hasChart && <ChartSkeleton />}
      <Skeleton width="35%" />
      <Card variant="list">
        {TITLE_WIDTHS.map(width => (
          <View key={width} style={[styles.row, styles.listRow]}>
            <Skeleton width={size.categoryIcon} height={size.categoryIcon} radius={radius.sm} />
            <View style={[styles.fill, styles.lines]}>
              <Skeleton width={width} />
              <Skeleton width="45%" height={10} />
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
  listRow: { minHeight: size.listRow },
  lines: { gap: spacing[2] },
  fill: { flex: 1 },
  character: { position: 'absolute', top: 4, right: 10 },
});
