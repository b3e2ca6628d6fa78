import { spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDate, toLocalDate } from '../../format';
import type { CatalogResult } from '../queries';

interface AttributionProps {
  hasRefetchFailed: boolean;
  result: CatalogResult;
}

export function Attribution({ hasRefetchFailed, result }: AttributionProps) {
  const { t } = useTranslation();
  if (result.isSuggestion) return null;
  const names = [...new Set(result.works.map(work => work.sourceName))].join(', ');
  const parts = [
    t('leisure.source', { names }),
    t('leisure.updatedAt', { date: formatDate(toLocalDate(new Date(result.fetchedAt))) }),
    ...(hasRefetchFailed || result.hasFetchFailed ? [t('leisure.outdated')] : []),
  ];
  return (
    <Text variant="caption" color="textSubtle" style={styles.text}>
      {parts.join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: spacing[1] } });
