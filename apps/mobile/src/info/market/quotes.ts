import type { TFunction } from 'i18next';

import type { Schemas } from '../../api';
import { formatCurrency, formatNumber } from '../../format';

type Quote = Schemas['MarketQuote'];

const GOLD_CODES = ['bar', 'ring', 'jewellery24k', 'jewellery18k'] as const;
const CHI_PER_LUONG = 10;

interface Conversion {
  caption: string;
  result: string;
  note?: string;
}

export function getQuoteName(code: string, t: TFunction): string {
  const goldCode = GOLD_CODES.find(candidate => candidate === code);
  return goldCode ? t(`info.market.goldNames.${goldCode}`) : code;
}

/** Decimals matter only for a currency as small as the yen. */
export function formatPrice(value: number): string {
  return formatNumber(value < 1000 ? value : Math.round(value));
}

/** The user sells at the dealer's buy price, and buys at its sell price. */
export function buildConversion(
  { kind, quantity, dongAmount }: Omit<Schemas['MarketAttachment'], 'type' | 'codes'>,
  quote: Quote,
  t: TFunction
): Conversion | null {
  const formatQuantity = (value: number) =>
    kind === 'gold'
      ? t('info.market.goldQuantity', {
          quantity: formatDecimal(value * CHI_PER_LUONG),
          name: getQuoteName(quote.code, t).replace(/^./, letter => letter.toLowerCase()),
        })
      : `${formatDecimal(value)} ${quote.code}`;

  if (quantity !== null) {
    return {
      caption: t('info.market.proceeds', { quantity: formatQuantity(quantity) }),
      result: `≈ ${formatCurrency(Math.round(quantity * quote.buy))}`,
      note: t('info.market.cost', { amount: formatCurrency(Math.round(quantity * quote.sell)) }),
    };
  }
  if (dongAmount === null) return null;
  return {
    caption: t('info.market.purchase', { amount: formatCurrency(dongAmount) }),
    result: `≈ ${formatQuantity(dongAmount / quote.sell)}`,
  };
}

function formatDecimal(value: number): string {
  return formatNumber(Number(value.toFixed(2)));
}
