import { formatDate } from '../../format';
import type { Transaction } from './queries';
import { TransactionRow } from './TransactionRow';

interface DatedTransactionRowProps {
  transaction: Transaction;
  onPress?: () => void;
}

/** For a list that has no day headers. */
export function DatedTransactionRow({ transaction, onPress }: DatedTransactionRowProps) {
  return (
    <TransactionRow
      transaction={transaction}
      detail={formatDate(transaction.occurredOn)}
      onPress={onPress}
    />
  );
}
