import { Badge, spacing, Text } from '@xomnho/design';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../format';
import type { Work } from '../queries';

interface WorkFactsProps {
  work: Work;
  /** A suggestion is not looked up, so its missing rating is not labelled. */
  isSuggestion: boolean;
}

export function WorkFacts({ work, isSuggestion }: WorkFactsProps) {
  const { t } = useTranslation();
  const { author, rating, year } = work;
  return (
    <View style={styles.row}>
      {rating && (
        <Badge icon={Star} label={`${formatNumber(rating.value)}/${rating.scale}`} tone="premium" />
      )}
      {!rating && !isSuggestion && <Badge label={t('leisure.noRating')} tone="neutral" />}
      <Text variant="caption" color="textMuted" style={styles.details}>
        {[year, author].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexShrink: 1 },
  row: { alignItems: 'center', columnGap: spacing[2], flexDirection: 'row', flexWrap: 'wrap' },
});
