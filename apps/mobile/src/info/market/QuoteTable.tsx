import { spacing, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatPrice, getQuoteName } from './quotes';

interface QuoteTableProps {
  kind: Schemas['MarketKind'];
  quotes: Schemas['MarketQuote'][];
}

export function QuoteTable({ kind, quotes }: QuoteTableProps) {
  const { t } = useTranslation();
  const headings = [t(`info.market.${kind}.unit`), t('info.market.buy'), t('info.market.sell')];
  return (
    <View>
      <View style={styles.row}>
        {headings.map((heading, index) => (
          <Text
            key={heading}
            variant="caption"
            color="textSubtle"
            style={index === 0 ? styles.name : styles.price}
          >
            {heading}
          </Text>
        ))}
      </View>
      {quotes.map(quote => {
        const name = getQuoteName(quote.code, t);
        const buy = formatPrice(quote.buy);
        const sell = formatPrice(quote.sell);
        const label = t('info.market.row', { name, buy, sell });
        return (
          <View key={quote.code} accessible aria-label={label} style={styles.row}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <View style={styles.prices}>
              <Text variant="button" style={styles.price}>
                {buy}
              </Text>
              <Text variant="button" style={styles.price}>
                {sell}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

// With large text the prices wrap below the name instead of being cut.
const wrappingRow = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  alignContent: 'center',
  justifyContent: 'flex-end',
  columnGap: spacing[1],
} as const;

const styles = StyleSheet.create({
  row: { ...wrappingRow, minHeight: 28 },
  name: { flexGrow: 1 },
  prices: { ...wrappingRow, flexShrink: 1 },
  price: { minWidth: 104, textAlign: 'right' },
});
