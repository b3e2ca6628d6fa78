import { Button, spacing, Text } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatCurrency } from '../../format';

const COLLAPSED_ITEM_COUNT = 4;

export function ReceiptItems({ items }: { items: Schemas['ReceiptItem'][] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button takes the space of one row.
  const isCollapsible = items.length > COLLAPSED_ITEM_COUNT + 1;
  const visibleItems = isCollapsible && !isExpanded ? items.slice(0, COLLAPSED_ITEM_COUNT) : items;
  const toggleLabel = isExpanded
    ? t('photos.receipt.showFewer')
    : t('photos.receipt.showAll', { itemCount: items.length });
  return (
    <View style={styles.items}>
      {visibleItems.map((item, index) => (
        <View key={index} accessible style={styles.item} testID="receipt-item">
          <Text variant="footnote" numberOfLines={2} style={styles.name}>
            {item.name}
          </Text>
          <Text variant="label">{formatCurrency(item.amount)}</Text>
        </View>
      ))}
      {isCollapsible && (
        <Button variant="link" label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', flexDirection: 'row', gap: spacing[3], minHeight: 30 },
  items: { paddingVertical: spacing[2] },
  name: { flex: 1 },
});
