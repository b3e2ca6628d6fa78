import type { LocalDate } from '../../format';
import type { Transaction, TransactionSummary } from './queries';

export type ListItem =
  | { type: 'day'; id: string; date: LocalDate; netAmount: number | undefined }
  | {
      type: 'transaction';
      id: string;
      transaction: Transaction;
      isFirst: boolean;
      isLast: boolean;
    };

/** Day totals come from the summary, because a day can continue on a page that has not loaded. */
export function buildListItems(
  transactions: Transaction[],
  dayTotals: TransactionSummary['dayTotals']
): ListItem[] {
  const netAmounts = new Map(dayTotals.map(total => [total.date, total.netAmount]));
  return transactions.flatMap((transaction, index): ListItem[] => {
    const date = transaction.occurredOn;
    const isFirst = transactions[index - 1]?.occurredOn !== date;
    const isLast = transactions[index + 1]?.occurredOn !== date;
    const row: ListItem = {
      type: 'transaction',
      id: transaction.id,
      transaction,
      isFirst,
      isLast,
    };
    return isFirst
      ? [{ type: 'day', id: date, date, netAmount: netAmounts.get(date) }, row]
      : [row];
  });
}
