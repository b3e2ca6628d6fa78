import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatDate, formatSignedCurrency, getLocalMonth } from '../../format';
import { SavedCardFrame, type RecordCardProps } from '../../records';
import { AmountRow } from '../components/AmountRow';
import { CategoryTile } from '../components/CategoryTile';
import { getSignedAmount, getTransactionTitle } from './describeTransaction';

export function SavedTransactionCard({ card }: RecordCardProps<'transaction'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTransactions(): void {
    const date = card.selectedRows[0]?.payload.occurredOn;
    navigation.navigate('tabs', {
      params: { month: date && getLocalMonth(date), segment: 'transactions' },
      screen: 'money',
    });
  }

  return (
    <SavedCardFrame
      card={card}
      savedLabel={t('records.transaction.saved')}
      link={{ label: t('records.transaction.openTransactions'), onPress: openTransactions }}
    >
      {card.selectedRows.map(({ id, payload }) => (
        <AmountRow
          key={id}
          leading={<CategoryTile category={payload.category} />}
          title={getTransactionTitle(payload, t)}
          subtitle={`${t(`category.${payload.category}`)} · ${formatDate(payload.occurredOn)}`}
          amount={getSignedAmount(payload)}
          amountColor={payload.direction === 'in' ? 'income' : 'expense'}
          formatAmount={formatSignedCurrency}
        />
      ))}
    </SavedCardFrame>
  );
}
