import Big from 'big.js';

import { formatNumber } from '../../format';
import { i18n } from '../../i18n';
import type { Category } from '../categories';
import type { TransactionSummary } from './queries';

const MAX_SEGMENT_COUNT = 5;

export interface ExpenseSegment {
  /** Null for the sum of `other` and the categories that have no segment of their own. */
  category: Category | null;
  amount: number;
}

export function buildExpenseSegments(
  categoryTotals: TransactionSummary['categoryTotals']
): ExpenseSegment[] {
  const totals = categoryTotals
    .filter(total => total.direction === 'out')
    .map(({ category, amount }) => ({ category, amount }));
  if (totals.length <= MAX_SEGMENT_COUNT) return totals;

  const largestTotals = totals
    .filter(total => total.category !== 'other')
    .slice(0, MAX_SEGMENT_COUNT - 1);
  const remainingAmount = totals
    .filter(total => !largestTotals.includes(total))
    .reduce((sum, total) => sum + total.amount, 0);
  return [...largestTotals, { category: null, amount: remainingAmount }];
}

/** "95.000", "12,84 tr" or "1,5 tỷ". Rounds down, so that 999,999,999 is not "1.000 tr". */
export function formatShortAmount(amount: number): string {
  if (amount < 1e6) return formatNumber(amount);
  const [unit, divisor] = amount < 1e9 ? (['million', 1e6] as const) : (['billion', 1e9] as const);
  const value = new Big(amount).div(divisor).round(2, Big.roundDown).toFixed();
  return i18n.t(`money.shortAmounts.${unit}`, { value: formatNumber(value) });
}
