import { spacing, Text, type TextProps } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '../../api';
import { formatPrice, getQuoteName } from './quotes';

const COLUMN_WIDTH = 102;
// The largest scale at which two gold prices fit side by side on a 360 pt screen.
const MAX_FONT_SCALE = 1.35;

interface QuoteTableProps {
  kind: Schemas['MarketKind'];
  quotes: Schemas['MarketQuote'][];
}

export function QuoteTable({ kind, quotes }: QuoteTableProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // An exchange rate fits the unscaled column at any text size.
  const minWidth = COLUMN_WIDTH * (kind === 'gold' ? Math.min(fontScale, MAX_FONT_SCALE) : 1);
  return (
    <View>
      <View style={styles.row}>
        <Text
          variant="caption"
          color="textSubtle"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {t(`info.market.${kind}.unit`)}
        </Text>
        <PriceColumns
          variant="caption"
          color="textSubtle"
          buy={t('info.market.buy')}
          sell={t('info.market.sell')}
          minWidth={minWidth}
        />
      </View>
      {quotes.map(quote => {
        const name = getQuoteName(quote.code, t);
        const buy = formatPrice(quote.buy);
        const sell = formatPrice(quote.sell);
        const label = t('info.market.row', { name, buy, sell });
        return (
          <View key={quote.code} accessible aria-label={label} style={styles.row}>
            <Text variant="label" maxFontSizeMultiplier={1.6} style={styles.name}>
              {name}
            </Text>
            <PriceColumns variant="button" buy={buy} sell={sell} minWidth={minWidth} />
          </View>
        );
      })}
    </View>
  );
}

interface PriceColumnsProps extends Pick<TextProps, 'variant' | 'color'> {
  buy: string;
  sell: string;
  minWidth: number;
}

function PriceColumns({ buy, sell, minWidth, ...textProps }: PriceColumnsProps) {
  return (
    <View style={styles.prices}>
      {[buy, sell].map((text, index) => (
        <Text
          key={index}
          {...textProps}
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ minWidth }}
        >
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text the prices wrap below the name instead of being cut.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    minHeight: 28,
  },
  name: { flexGrow: 1 },
  prices: { flexDirection: 'row', gap: spacing[2] },
});
