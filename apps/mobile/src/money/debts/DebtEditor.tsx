import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../native';
import { useSession } from '../../session';
import { DebtFormSheet } from './DebtFormSheet';
import { createDebt, deleteDebt, updateDebt, type Debt } from './queries';
import { RepaymentHistory } from './RepaymentHistory';

interface DebtEditorProps {
  /** Without it, the editor adds a debt. */
  debt?: Debt;
  onClose: () => void;
}

export function DebtEditor({ debt, onClose }: DebtEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  const [newId] = useState(useServices().generateId);
  return (
    <DebtFormSheet
      title={t(debt ? 'debts.edit' : 'debts.add')}
      initialValues={debt ?? { counterparty: '', direction: 'owed', dueOn: null }}
      deletion={
        debt && {
          title: t('debts.deleteTitle'),
          message: t('debts.deleteMessage', { name: debt.counterparty }),
          onDelete: () => deleteDebt(session, debt.id),
        }
      }
      onSubmit={values =>
        debt ? updateDebt(session, debt.id, values) : createDebt(session, { id: newId, ...values })
      }
      onClose={onClose}
    >
      {debt && <RepaymentHistory debt={debt} />}
    </DebtFormSheet>
  );
}
