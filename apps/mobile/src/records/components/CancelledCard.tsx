import { createThemedStyles, Icon, Text } from '@xomnho/design';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusNote } from './StatusNote';

interface CancelledCardProps {
  isWaiting: boolean;
  summaries: string[];
}

export function CancelledCard({ isWaiting, summaries }: CancelledCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card} testID="cancelled-card">
      <Icon icon={CircleSlash} size={20} color="textSubtle" />
      <View style={styles.content}>
        <Text variant="label" color="textMuted">
          {t('records.cancelled')}
        </Text>
        <Text variant="caption" color="textSubtle" numberOfLines={3} style={styles.summary}>
          {summaries.join('\n')}
        </Text>
        {isWaiting && <StatusNote status="waiting" text={t('records.waitingToSend')} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.lg,
    flexDirection: 'row',
    gap: spacing[3],
    paddingHorizontal: spacing[4],
    paddingVertical: spacing[2],
  },
  content: { flex: 1 },
  summary: { textDecorationLine: 'line-through' },
}));
