import { Card, Character, radius, Skeleton, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export function LessonSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.column}>
      <Skeleton height={10} style={styles.progress} />
      <Card style={styles.column}>
        <View style={styles.row}>
          <View style={[styles.column, styles.heading]}>
            <Skeleton width="40%" height={20} />
            <Skeleton width="80%" height={36} />
            <Skeleton width="60%" height={16} />
          </View>
          <Character assistantKey="english" expression="thinking" size={104} />
        </View>
        <Skeleton height={76} radius={radius.md} />
        <Skeleton height={52} radius={radius.md} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing[4] },
  progress: { marginTop: 6 },
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
});
