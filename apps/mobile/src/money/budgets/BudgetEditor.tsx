import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, type LocalMonth } from '../../format';
import { useSession } from '../../session';
import { categoriesByDirection } from '../categories';
import { BudgetFormSheet } from './BudgetFormSheet';
import { deleteBudget, saveBudget, type BudgetStatus, type BudgetValues } from './queries';

interface BudgetEditorProps {
  /** Without it, the editor adds a budget. */
  budget?: BudgetStatus;
  month: LocalMonth;
  /** Undefined until they load. */
  monthBudgets: BudgetStatus[] | undefined;
  /** Receives the month from which the saved limit applies. */
  onSaved: (month: LocalMonth) => void;
  onClose: () => void;
}

export function BudgetEditor({ budget, month, monthBudgets, onSaved, onClose }: BudgetEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  const [usedCategories] = useState(() => monthBudgets?.map(({ category }) => category));
  const unusedCategory = categoriesByDirection.out.find(
    category => !usedCategories?.includes(category)
  );
  // The last attempt to add a budget, which the server may have stored although the request failed.
  const lastAdditionRef = useRef<{ id: string; month: LocalMonth }>(null);

  async function submitBudget(values: BudgetValues): Promise<void> {
    if (lastAdditionRef.current) await deleteBudget(session, lastAdditionRef.current);
    // A new id for each attempt is safe, because a category's newest limit replaces the others.
    const id = session.services.generateId();
    // A deletion ends the category's budget, so it must not follow a change to an existing one.
    const isAddition =
      values.month === month && usedCategories?.includes(values.category) === false;
    lastAdditionRef.current = isAddition ? { id, month } : null;
    await saveBudget(session, { id, ...values });
    onSaved(values.month);
  }

  return (
    <BudgetFormSheet
      title={t(budget ? 'budgets.edit' : 'budgets.add')}
      initialValues={budget ?? { category: unusedCategory ?? 'other', month }}
      deletion={
        budget && {
          title: t('budgets.deleteTitle'),
          message: t('budgets.deleteMessage', { month: formatMonth(month) }),
          onDelete: () => deleteBudget(session, budget),
        }
      }
      onSubmit={submitBudget}
      onClose={onClose}
    />
  );
}
