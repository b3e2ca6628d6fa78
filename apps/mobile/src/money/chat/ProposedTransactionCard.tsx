import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordCardProps, RecordRow } from '../../records';
import { LimitSheet, TRANSACTION_LIMIT_CODE, useTransactionLimit } from '../../subscription';
import { TransactionFormSheet } from '../transactions/TransactionFormSheet';
import { useOpenMoneyTab } from '../useOpenMoneyTab';
import { MultipleTransactionsCard } from './MultipleTransactionsCard';
import { SingleTransactionCard } from './SingleTransactionCard';

export function ProposedTransactionCard({ card }: RecordCardProps<'transaction'>) {
  const { t } = useTranslation();
  const [editedRow, setEditedRow] = useState<RecordRow<'transaction'> | null>(null);
  const [firstRow] = card.rows;
  const navigation = useNavigation();
  const openMoneyTab = useOpenMoneyTab();
  const isFocused = useIsFocused();
  const { isBlocked, wasRefused } = useTransactionLimit(card.error, card.selectedRowCount);
  const [isLimitVisible, setIsLimitVisible] = useState(false);
  const [previousWasRefused, setPreviousWasRefused] = useState(wasRefused);

  // Only a new refusal opens the sheet; one restored at launch shows the banner alone.
  if (wasRefused !== previousWasRefused) {
    setPreviousWasRefused(wasRefused);
    setIsLimitVisible(wasRefused && isFocused && !editedRow);
  }

  const limitError = { code: TRANSACTION_LIMIT_CODE, message: t('subscription.limit.cardMessage') };
  const cardProps = {
    card: wasRefused ? { ...card, error: isBlocked ? limitError : null } : card,
    errorAction: isBlocked
      ? { label: t('subscription.viewPremium'), onPress: () => navigation.navigate('paywall') }
      : undefined,
    onOpenForm: setEditedRow,
  };
  return (
    <>
      {firstRow && card.rows.length === 1 ? (
        <SingleTransactionCard {...cardProps} row={firstRow} />
      ) : (
        <MultipleTransactionsCard {...cardProps} />
      )}
      {editedRow && (
        <TransactionFormSheet
          title={t('records.transaction.editTitle')}
          submitLabel={t('common.done')}
          initialValues={editedRow.payload}
          onClose={() => setEditedRow(null)}
          onSubmit={values => card.editRow(editedRow.id, values)}
        />
      )}
      <LimitSheet
        limit="transactions"
        secondaryAction={{
          label: t('subscription.limit.openTransactions'),
          onPress: () => openMoneyTab('transactions'),
        }}
        visible={isLimitVisible}
        onClose={() => setIsLimitVisible(false)}
      />
    </>
  );
}
