import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordCardProps, RecordRow } from '../../records';
import { TransactionFormSheet } from '../components/TransactionFormSheet';
import { MultipleTransactionsCard } from './MultipleTransactionsCard';
import { SingleTransactionCard } from './SingleTransactionCard';

export function ProposedTransactionCard({ card }: RecordCardProps<'transaction'>) {
  const { t } = useTranslation();
  const [editedRow, setEditedRow] = useState<RecordRow<'transaction'> | null>(null);
  const [firstRow] = card.rows;
  return (
    <>
      {firstRow && card.rows.length === 1 ? (
        <SingleTransactionCard card={card} row={firstRow} onOpenForm={setEditedRow} />
      ) : (
        <MultipleTransactionsCard card={card} onOpenForm={setEditedRow} />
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
    </>
  );
}
