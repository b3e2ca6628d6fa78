import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { formatCurrency, getLocalMonth, getToday, type LocalMonth } from '../../format';
import { useServices } from '../../native';
import { useSession } from '../../session';
import { LimitSheet, TRANSACTION_LIMIT_CODE } from '../../subscription';
import type { Transaction, TransactionValues } from './queries';
import { TransactionFormSheet } from './TransactionFormSheet';
import { useDeleteTransaction } from './useDeleteTransaction';
import { createTransactionOperation, updateTransaction, type UnsentTransaction } from './writes';

interface TransactionEditorProps {
  /** Without it, the editor adds a transaction to `month`. */
  transaction?: Transaction;
  /** A failed outbox item, which the added transaction replaces. */
  failedItem?: UnsentTransaction;
  month: LocalMonth;
  /** Receives the month that holds the transaction after the save. */
  onSaved?: (month: LocalMonth) => void;
  onClose: () => void;
}

function buildDefaultValues(month: LocalMonth): Omit<TransactionValues, 'amount'> {
  const today = getToday();
  const occurredOn = getLocalMonth(today) === month ? today : `${month}-01`;
  return { direction: 'out', category: 'food', note: '', occurredOn };
}

export function TransactionEditor({
  transaction,
  failedItem,
  month,
  onSaved,
  onClose,
}: TransactionEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { generateId } = useServices();
  // One id for every attempt, so that a repeated save cannot add a second transaction.
  const [newId] = useState(() => failedItem?.payload.id ?? generateId());
  const deleteTransaction = useDeleteTransaction();
  const isFocused = useIsFocused();
  const [isLimitVisible, setIsLimitVisible] = useState(false);

  const createTransaction = async (values: TransactionValues) => {
    try {
      await session.outbox.submit(createTransactionOperation, { id: newId, ...values });
    } catch (error) {
      setIsLimitVisible(hasErrorCode(error, TRANSACTION_LIMIT_CODE));
      throw error;
    }
    if (failedItem) await session.outbox.discard(failedItem.id);
  };

  const saveTransaction = async (values: TransactionValues) => {
    if (transaction) await updateTransaction(session, transaction.id, values);
    else await createTransaction(values);
    onSaved?.(getLocalMonth(values.occurredOn));
  };

  return (
    <TransactionFormSheet
      title={t(transaction || failedItem ? 'money.editTransaction' : 'money.addTransaction')}
      submitLabel={t(transaction ? 'common.saveChanges' : 'common.save')}
      initialValues={transaction ?? failedItem?.payload ?? buildDefaultValues(month)}
      deletion={
        transaction && {
          title: t('money.deleteTitle'),
          message: t('money.deleteMessage', { amount: formatCurrency(transaction.amount) }),
          onDelete: () => deleteTransaction(transaction),
        }
      }
      visible={isFocused}
      onSubmit={saveTransaction}
      onClose={onClose}
    >
      <LimitSheet
        limit="transactions"
        visible={isLimitVisible}
        onClose={() => setIsLimitVisible(false)}
      />
    </TransactionFormSheet>
  );
}
