import { useToast } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, isRetryableError } from '../../api';
import { useSession } from '../../session';
import { summarizeTransaction } from './describeTransaction';
import type { Transaction } from './queries';
import { deleteTransaction, restoreTransaction } from './writes';

/** Returns a function that deletes a transaction and offers to undo it. */
export function useDeleteTransaction(): (transaction: Transaction) => Promise<void> {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useToast();

  async function undoDeletion(id: string): Promise<void> {
    try {
      await restoreTransaction(session, id);
      showToast({ title: t('money.restored') });
    } catch (error) {
      showToast({
        title: t('money.restoreFailed'),
        message: getErrorMessage(error, t),
        action: isRetryableError(error)
          ? { label: t('common.retry'), onPress: () => void undoDeletion(id) }
          : undefined,
      });
    }
  }

  return async transaction => {
    await deleteTransaction(session, transaction.id);
    showToast({
      title: t('money.deleted'),
      message: summarizeTransaction(transaction, t),
      action: { label: t('common.undo'), onPress: () => void undoDeletion(transaction.id) },
    });
  };
}
