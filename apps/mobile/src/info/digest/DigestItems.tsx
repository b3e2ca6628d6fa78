import { Divider, spacing, Text } from '@xomnho/design';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api';
import { DigestRow } from './DigestRow';

interface DigestItemsProps {
  items: Schemas['DigestItem'][];
  hasSummaries: boolean;
}

export function DigestItems({ items, hasSummaries }: DigestItemsProps) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <Text variant="footnote" color="textMuted" style={styles.empty}>
        {t('info.digest.empty')}
      </Text>
    );
  }
  return items.map((item, index) => (
    <Fragment key={item.url}>
      {index > 0 && <Divider />}
      <DigestRow item={item} index={index} hasSummary={hasSummaries} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({ empty: { paddingVertical: spacing[3] } });
