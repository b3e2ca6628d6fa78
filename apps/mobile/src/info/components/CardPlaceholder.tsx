import { Button, Skeleton, spacing, Text } from '@xomnho/design';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api';

interface CardPlaceholderProps {
  query: { error: unknown; refetch: () => unknown };
}

/** The body of a card that has no value yet: a skeleton, or the error of that card alone. */
export function CardPlaceholder({ query }: CardPlaceholderProps) {
  const { t } = useTranslation();
  if (!query.error) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.body}>
        <Skeleton width="45%" height={16} />
        <Skeleton height={20} />
        <Skeleton height={20} />
      </View>
    );
  }
  return (
    <View style={styles.body}>
      <Text variant="footnote" color="textMuted">
        {getErrorMessage(query.error, t)}
      </Text>
      <Button
        compact
        variant="secondary"
        icon={RefreshCw}
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing[2], paddingVertical: spacing[3] } });
