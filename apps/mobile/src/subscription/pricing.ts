import { formatCurrency, formatNumber } from '../format';
import type { Offer } from '../native';

const MONTHS_PER_YEAR = 12;
const MICROS_PER_UNIT = 1_000_000;

/** Rounds down, so that the paywall never overstates the saving. Null when there is none. */
export function computeYearlySavingPercent(offers: Offer[]): number | null {
  const monthly = offers.find(({ planId }) => planId === 'monthly');
  const yearly = offers.find(({ planId }) => planId === 'yearly');
  if (!monthly || yearly?.currency !== monthly.currency) return null;
  const fullPriceMicros = monthly.priceMicros * MONTHS_PER_YEAR;
  const percent = Math.floor(((fullPriceMicros - yearly.priceMicros) * 100) / fullPriceMicros);
  return percent > 0 ? percent : null;
}

/** The approximate monthly cost of a yearly offer: "24.900 ₫" or "2.50 USD". */
export function formatMonthlyEquivalent({ currency, priceMicros, priceText }: Offer): string {
  const amount = priceMicros / MONTHS_PER_YEAR / MICROS_PER_UNIT;
  if (currency === 'VND') {
    const text = formatCurrency(Math.round(amount / 100) * 100);
    // The store formats priceText in the device's locale, which can differ from the app's.
    const groupSeparator = /\d([.,])\d{3}/.exec(priceText)?.[1];
    return groupSeparator ? text.replace(/[.,]/g, groupSeparator) : text;
  }
  return `${formatNumber(amount.toFixed(amount < 100 ? 2 : 0))} ${currency}`;
}
