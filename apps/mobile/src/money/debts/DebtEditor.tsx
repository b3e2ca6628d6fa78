import { useTranslation } from 'react-i18next';

import { useSession } from '../../session';
import { useCreateRow } from '../useCreateRow';
import { DebtFormSheet } from './DebtFormSheet';
import { createDebt, deleteDebt, updateDebt, type Debt, type DebtValues } from './queries';
import { RepaymentHistory } from './RepaymentHistory';

interface DebtEditorProps {
  /** Without it, the editor adds a debt. */
  debt?: Debt;
  onClose: () => void;
}

export function DebtEditor({ debt, onClose }: DebtEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  const addDebt = useCreateRow<DebtValues>({ createRow: createDebt, deleteRow: deleteDebt });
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
      onSubmit={values => (debt ? updateDebt(session, debt.id, values) : addDebt(values))}
      onClose={onClose}
    >
      {debt && <RepaymentHistory debt={debt} />}
    </DebtFormSheet>
  );
}
