import { Card, Character, radius, size, Skeleton, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const BAR_HEIGHTS = [64, 88, 76, 56, 68, 60, 44];

export function DiarySkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Card style={styles.column}>
        <View style={styles.row}>
          <View style={styles.lines}>
            <Skeleton width="35%" />
            <Skeleton width="75%" height={34} />
          </View>
          <Character assistantKey="nutrition" expression="thinking" size={92} />
        </View>
        <View style={styles.bars}>
          {BAR_HEIGHTS.map(height => (
            <Skeleton key={height} width={30} height={height} />
          ))}
        </View>
      </Card>
      <Skeleton width="45%" height={20} />
      <Card variant="list">
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.row}>
            <Skeleton width={size.categoryIcon} height={size.categoryIcon} radius={radius.sm} />
            <View style={styles.lines}>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={12} />
            </View>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', flexDirection: 'row', justifyContent: 'space-between' },
  column: { gap: spacing[4] },
  lines: { flex: 1, gap: spacing[2] },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing[3], minHeight: size.listRow },
});
