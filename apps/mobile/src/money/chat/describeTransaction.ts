import type { TFunction } from 'i18next';

import { formatCurrency } from '../../format';
import type { RecordPayload } from '../../records';

export type TransactionPayload = RecordPayload<'transaction'>;

export function getTransactionTitle({ category, note }: TransactionPayload, t: TFunction): string {
  return note || t(`category.${category}`);
}

export function getSignedAmount({ amount, direction }: TransactionPayload): number {
  return direction === 'in' ? amount : -amount;
}

export function summarizeTransaction(payload: TransactionPayload, t: TFunction): string {
  return `${getTransactionTitle(payload, t)} · ${formatCurrency(payload.amount)}`;
}
