import type { TFunction } from 'i18next';

import { addLocalDays, formatCurrency, formatDate, type LocalDate } from '../../format';
import type { Debt, DebtDirection, DebtSummary } from './queries';

export function getDebtSection(debt: Debt): DebtDirection | 'settled' {
  return debt.settled ? 'settled' : debt.direction;
}

export function isDueSoon({ dueOn, settled }: Debt, today: LocalDate): boolean {
  return !settled && dueOn !== null && dueOn <= addLocalDays(today, 1);
}

export function describeDebtStatus(
  { direction, dueOn, settled }: Debt,
  today: LocalDate,
  t: TFunction
): string {
  if (settled) return t(`debts.repaid.${direction}`);
  if (dueOn === null) return t('debts.noDueDate');
  if (dueOn === today) return t('debts.dueToday');
  if (dueOn === addLocalDays(today, 1)) return t('debts.dueTomorrow');
  return t(dueOn < today ? 'debts.pastDue' : 'debts.dueLater', { date: formatDate(dueOn) });
}

/** Undefined unless the debt is partly repaid. */
export function describeRepaidAmount(debt: Debt, t: TFunction): string | undefined {
  const repaidAmount = debt.amount - debt.remainingAmount;
  if (debt.settled || repaidAmount === 0) return undefined;
  return t('debts.repaidAmount', { amount: formatCurrency(repaidAmount) });
}

/** Counts the unsettled debts, including those on pages that have not loaded. */
export function countDebts({ counterpartyTotals }: DebtSummary, direction: DebtDirection): number {
  return counterpartyTotals
    .filter(total => total.direction === direction)
    .reduce((count, total) => count + total.debtCount, 0);
}
