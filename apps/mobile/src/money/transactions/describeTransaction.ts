import type { TFunction } from 'i18next';

import { formatCurrency } from '../../format';
import type { TransactionValues } from './queries';

export function getTransactionTitle({ category, note }: TransactionValues, t: TFunction): string {
  return note || t(`category.${category}`);
}

export function getSignedAmount({ amount, direction }: TransactionValues): number {
  return direction === 'in' ? amount : -amount;
}

export function summarizeTransaction(transaction: TransactionValues, t: TFunction): string {
  return `${getTransactionTitle(transaction, t)} · ${formatCurrency(transaction.amount)}`;
}
