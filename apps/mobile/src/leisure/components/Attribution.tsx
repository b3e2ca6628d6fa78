import { spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FreshnessLabel } from '../../info';
import type { CatalogResult } from '../queries';

interface AttributionProps {
  hasRefetchFailed: boolean;
  result: CatalogResult;
}

export function Attribution({ hasRefetchFailed, result }: AttributionProps) {
  const { t } = useTranslation();
  if (result.isSuggestion) return null;
  const names = [...new Set(result.works.map(work => work.sourceName))].join(', ');
  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSubtle" style={styles.source}>
        {t('leisure.source', { names })}
      </Text>
      <FreshnessLabel resource="catalog" value={result} hasRequestFailed={hasRefetchFailed} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing[1],
  },
  source: { flexShrink: 1 },
});
