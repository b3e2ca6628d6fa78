import type { ToneName } from '@xomnho/design';
import type { TFunction } from 'i18next';

import { formatCurrency } from '../../format';
import type { BudgetStatus } from './queries';

const MAX_SHOWN_PERCENT = 999;

export function getBudgetTone({ category, level }: BudgetStatus): ToneName {
  return ({ within: category, near: 'warning', reached: 'danger' } as const)[level];
}

export function formatSpentPercent({ spentPercent }: BudgetStatus): string {
  return spentPercent > MAX_SHOWN_PERCENT ? `>${MAX_SHOWN_PERCENT}%` : `${spentPercent}%`;
}

export function formatSpentAmount({ spentAmount, monthlyLimit }: BudgetStatus): string {
  return `${formatCurrency(spentAmount)} / ${formatCurrency(monthlyLimit)}`;
}

export function describeRemainingAmount(
  { level, remainingAmount }: BudgetStatus,
  t: TFunction
): string {
  const amount = formatCurrency(Math.abs(remainingAmount));
  return t(`budgets.levels.${remainingAmount < 0 ? 'exceeded' : level}`, { amount });
}
