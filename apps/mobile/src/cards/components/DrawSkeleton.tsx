import { Card, Character, radius, size, Skeleton, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function DrawSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Skeleton height={size.touchTarget} radius={radius.lg} />
      <Card style={styles.row}>
        {[0, 1, 2].map(index => (
          <View key={index} style={[styles.column, styles.fill]}>
            <Skeleton height={176} radius={radius.sm} />
            <Skeleton width="60%" style={styles.label} />
          </View>
        ))}
      </Card>
      <Card style={styles.row}>
        <Character assistantKey="cards" expression="thinking" />
        <View style={[styles.column, styles.fill]}>
          <Skeleton />
          <Skeleton width="65%" />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing[3] },
  fill: { flex: 1 },
  label: { alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
});
