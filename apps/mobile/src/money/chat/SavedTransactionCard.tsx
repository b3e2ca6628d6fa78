import { useTranslation } from 'react-i18next';

import { getLocalMonth } from '../../format';
import { SavedCardFrame, type RecordCardProps } from '../../records';
import { TransactionRow } from '../transactions/TransactionRow';
import { useOpenMoneyTab } from '../useOpenMoneyTab';

export function SavedTransactionCard({ card }: RecordCardProps<'transaction'>) {
  const { t } = useTranslation();
  const openMoneyTab = useOpenMoneyTab();
  const date = card.selectedRows[0]?.payload.occurredOn;
  const link = {
    label: t('records.transaction.openTransactions'),
    onPress: () => openMoneyTab('transactions', date && getLocalMonth(date)),
  };
  return (
    <SavedCardFrame card={card} savedLabel={t('records.transaction.saved')} link={link}>
      {card.selectedRows.map(({ id, payload }) => (
        <TransactionRow key={id} testID="saved-transaction" transaction={payload} />
      ))}
    </SavedCardFrame>
  );
}
