import { AmountText, ListRow } from '@xomnho/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSignedCurrency } from '../../format';
import { CategoryTile } from '../components/CategoryTile';
import type { TransactionValues } from '../components/TransactionFormSheet';
import { useIsLargeText } from '../components/useIsLargeText';

interface TransactionRowProps {
  transaction: TransactionValues;
  /** Follows the category in the subtitle. */
  detail: string;
  onPress?: () => void;
  children?: ReactNode;
}

export function TransactionRow({ transaction, detail, onPress, children }: TransactionRowProps) {
  const { t } = useTranslation();
  const isAmountInline = !useIsLargeText();
  const { amount, category, direction, note } = transaction;
  const categoryName = t(`category.${category}`);
  const amountText = (
    <AmountText color={direction === 'in' ? 'accentText' : 'text'} maxWidth={130}>
      {formatSignedCurrency(direction === 'in' ? amount : -amount)}
    </AmountText>
  );
  return (
    <ListRow
      testID="transaction-row"
      title={note || categoryName}
      subtitle={`${categoryName} · ${detail}`}
      leading={<CategoryTile category={category} />}
      trailing={isAmountInline && amountText}
      onPress={onPress}
    >
      {!isAmountInline && amountText}
      {children}
    </ListRow>
  );
}
