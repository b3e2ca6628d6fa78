import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatSignedCurrency } from '../../format';
import { AmountRow } from '../components/AmountRow';
import { CategoryTile } from '../components/CategoryTile';
import { getSignedAmount, getTransactionTitle } from './describeTransaction';
import type { TransactionValues } from './queries';

interface TransactionRowProps {
  transaction: TransactionValues;
  /** Follows the category in the subtitle. The default is the date. */
  detail?: string;
  testID?: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function TransactionRow({
  transaction,
  detail = formatDate(transaction.occurredOn),
  testID = 'transaction-row',
  ...rowProps
}: TransactionRowProps) {
  const { t } = useTranslation();
  const { category, direction, note } = transaction;
  return (
    <AmountRow
      {...rowProps}
      testID={testID}
      title={getTransactionTitle(transaction, t)}
      // Without a note, the title is the category.
      subtitle={note ? `${t(`category.${category}`)} · ${detail}` : detail}
      leading={<CategoryTile category={category} />}
      amount={getSignedAmount(transaction)}
      amountColor={direction === 'in' ? 'income' : 'expense'}
      formatAmount={formatSignedCurrency}
    />
  );
}
