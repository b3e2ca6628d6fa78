import { useMutation } from '@tanstack/react-query';
import { Button, FieldError, IconButton, SectionHeader } from '@xomnho/design';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api';
import { formatCurrency, formatDate, formatDayWithName, getToday } from '../../format';
import { DeleteDialog } from '../../forms';
import { useSession } from '../../session';
import { AmountRow } from '../components/AmountRow';
import { useCreateRow } from '../useCreateRow';
import { createRepayment, deleteRepayment, type Debt, type RepaymentValues } from './queries';
import { RepaymentFormSheet } from './RepaymentFormSheet';

function NewRepaymentEditor({ debt, onClose }: { debt: Debt; onClose: () => void }) {
  const { t } = useTranslation();
  const addRepayment = useCreateRow<RepaymentValues>({
    createRow: createRepayment,
    deleteRow: deleteRepayment,
  });
  return (
    <RepaymentFormSheet
      title={t('debts.addRepayment')}
      initialValues={{ debtId: debt.id, amount: debt.remainingAmount, paidOn: getToday() }}
      onSubmit={addRepayment}
      onClose={onClose}
    />
  );
}

interface RepaymentHistoryProps {
  debt: Debt;
}

export function RepaymentHistory({ debt }: RepaymentHistoryProps) {
  const { t } = useTranslation();
  const session = useSession();
  const [isAdding, setIsAdding] = useState(false);
  const [repaymentIdToDelete, setRepaymentIdToDelete] = useState<string | null>(null);
  const deletion = useMutation({ mutationFn: (id: string) => deleteRepayment(session, id) });

  return (
    <View>
      {debt.repayments.length > 0 && (
        <SectionHeader
          title={t('debts.history')}
          trailing={t('debts.remaining', { amount: formatCurrency(debt.remainingAmount) })}
          style={styles.header}
        />
      )}
      {debt.repayments.map(({ id, amount, paidOn }) => (
        <AmountRow
          key={id}
          dense
          testID="repayment-row"
          title={formatDayWithName(paidOn)}
          amount={amount}
          trailingControl={
            <IconButton
              icon={Trash}
              variant="plain"
              label={t('debts.deleteRepayment', { date: formatDate(paidOn) })}
              loading={deletion.isPending && deletion.variables === id}
              onPress={() => setRepaymentIdToDelete(id)}
            />
          }
        />
      ))}
      <FieldError message={deletion.error ? getErrorMessage(deletion.error, t) : undefined} />
      {!debt.settled && (
        <Button
          variant="link"
          icon={HandCoins}
          label={t('debts.addRepayment')}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <NewRepaymentEditor debt={debt} onClose={() => setIsAdding(false)} />}
      <DeleteDialog
        visible={repaymentIdToDelete !== null}
        title={t('debts.deleteRepaymentTitle')}
        message={t('debts.deleteRepaymentMessage')}
        onCancel={() => setRepaymentIdToDelete(null)}
        onDelete={() => {
          if (repaymentIdToDelete) deletion.mutate(repaymentIdToDelete);
          setRepaymentIdToDelete(null);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: 0 } });
