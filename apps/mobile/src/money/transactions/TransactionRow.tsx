import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSignedCurrency } from '../../format';
import { AmountRow } from '../components/AmountRow';
import { CategoryTile } from '../components/CategoryTile';
import type { TransactionValues } from '../components/TransactionFormSheet';

interface TransactionRowProps {
  transaction: TransactionValues;
  /** Follows the category in the subtitle. */
  detail: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function TransactionRow({ transaction, detail, onPress, children }: TransactionRowProps) {
  const { t } = useTranslation();
  const { amount, category, direction, note } = transaction;
  const categoryName = t(`category.${category}`);
  return (
    <AmountRow
      testID="transaction-row"
      title={note || categoryName}
      subtitle={`${categoryName} · ${detail}`}
      leading={<CategoryTile category={category} />}
      amount={direction === 'in' ? amount : -amount}
      amountColor={direction === 'in' ? 'accentText' : 'text'}
      formatAmount={formatSignedCurrency}
      onPress={onPress}
    >
      {children}
    </AmountRow>
  );
}
