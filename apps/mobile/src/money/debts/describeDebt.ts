import type { TFunction } from 'i18next';

import { addLocalDays, formatCurrency, formatDate, type LocalDate } from '../../format';
import type { Debt, DebtDirection } from './queries';

export function getDebtSection(debt: Debt): DebtDirection | 'settled' {
  return debt.settled ? 'settled' : debt.direction;
}

export function isDueSoon({ dueOn, settled }: Debt, today: LocalDate): boolean {
  return !settled && dueOn !== null && dueOn <= addLocalDays(today, 1);
}

function describeDueDate(dueOn: LocalDate | null, today: LocalDate, t: TFunction): string {
  if (dueOn === null) return t('debts.noDueDate');
  if (dueOn === today) return t('debts.dueToday');
  if (dueOn === addLocalDays(today, 1)) return t('debts.dueTomorrow');
  return t(dueOn < today ? 'debts.pastDue' : 'debts.dueLater', { date: formatDate(dueOn) });
}

export function describeDebt(debt: Debt, today: LocalDate, t: TFunction): string {
  if (debt.settled) return t(`debts.repaid.${debt.direction}`);
  const dueText = describeDueDate(debt.dueOn, today, t);
  const repaidAmount = debt.amount - debt.remainingAmount;
  if (repaidAmount === 0) return dueText;
  return `${dueText} · ${t('debts.repaidAmount', { amount: formatCurrency(repaidAmount) })}`;
}
