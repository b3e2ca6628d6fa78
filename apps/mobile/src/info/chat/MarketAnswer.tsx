import { createThemedStyles, Disclaimer, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '../../api';
import type { AttachmentProps } from '../../records';
import { CardFooter } from '../components/CardFooter';
import { LEADING_QUOTE_COUNT, MarketCardFrame } from '../market/MarketCardFrame';
import { buildConversion, getQuoteName } from '../market/quotes';
import { QuoteTable } from '../market/QuoteTable';

export function MarketAnswer({ attachment }: AttachmentProps<'market'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { codes, kind } = attachment;

  function renderBoard({ quotes, source }: Schemas['MarketBoard']) {
    const findQuote = (code: string) => quotes.find(quote => quote.code === code);
    const requestedQuotes = codes.flatMap(code => findQuote(code) ?? []);
    const missingNames = codes.filter(code => !findQuote(code)).map(code => getQuoteName(code, t));
    const convertedQuote = codes[0] ? findQuote(codes[0]) : quotes[0];
    const conversion = convertedQuote && buildConversion(attachment, convertedQuote, t);
    return (
      <>
        {missingNames.length > 0 && (
          <Text variant="footnote" style={styles.panel}>
            {t('info.market.missingQuotes', { names: missingNames.join(', ') })}
          </Text>
        )}
        {conversion && (
          <View accessible style={styles.panel}>
            <Text variant="caption">{conversion.caption}</Text>
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {conversion.result}
            </Text>
            {conversion.note !== undefined && (
              <Text variant="caption" color="textMuted">
                {conversion.note}
              </Text>
            )}
          </View>
        )}
        <QuoteTable
          kind={kind}
          quotes={
            requestedQuotes.length > 0 ? requestedQuotes : quotes.slice(0, LEADING_QUOTE_COUNT)
          }
        />
        <CardFooter source={source} />
      </>
    );
  }

  return (
    <View style={styles.answer}>
      <MarketCardFrame kind={kind} renderBoard={renderBoard} />
      <Disclaimer message={t('info.market.disclaimer')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, spacing, tones }) => ({
  answer: { gap: spacing[2] },
  panel: {
    marginVertical: spacing[2],
    paddingHorizontal: spacing[3],
    paddingVertical: spacing[2],
    borderRadius: radius.md,
    backgroundColor: tones.info.surface,
  },
}));
