import { createThemedStyles, Skeleton } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export function ChatSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {[180, 230].map(width => (
        <View key={width} style={styles.exchange}>
          <Skeleton width={width} height={45} radius={22} style={styles.userBubble} />
          <View style={styles.reply}>
            <Skeleton width={56} height={56} radius={28} />
            <Skeleton width="70%" height={88} radius={22} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ size, spacing }) => ({
  exchange: { gap: spacing[3] },
  list: {
    flex: 1,
    gap: spacing[3],
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: size.screenPadding,
  },
  reply: { alignItems: 'flex-end', flexDirection: 'row', gap: 6 },
  userBubble: { alignSelf: 'flex-end' },
}));
