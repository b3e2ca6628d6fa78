import { Text } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMonth, useToday, type LocalMonth } from '../../format';
import { useServices } from '../../native';
import { useSession } from '../../session';
import { categoriesByDirection } from '../categories';
import { ChatInvitation } from '../components/ChatInvitation';
import { SegmentList, type SegmentProps } from '../components/SegmentList';
import { BudgetFormSheet } from './BudgetFormSheet';
import { BudgetRow } from './BudgetRow';
import { BudgetSummaryCard } from './BudgetSummaryCard';
import { getMonthPace } from './pace';
import {
  BUDGETS_QUERY_KEY,
  deleteBudget,
  saveBudget,
  useBudgets,
  type BudgetStatus,
} from './queries';

interface BudgetsViewProps extends SegmentProps {
  month: LocalMonth;
  /** Receives the month from which the saved limit applies. */
  onSaved: (month: LocalMonth) => void;
}

export function BudgetsView({ month, isAdding, onAddingChange, onSaved }: BudgetsViewProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { generateId } = useServices();
  const query = useBudgets(month);
  const pace = getMonthPace(month, useToday());
  const [editedBudget, setEditedBudget] = useState<BudgetStatus>();
  const budgets = query.data ?? [];
  const unusedCategory = categoriesByDirection.out.find(
    category => !budgets.some(budget => budget.category === category)
  );

  return (
    <>
      <SegmentList
        items={query.data}
        query={query}
        queryKey={BUDGETS_QUERY_KEY}
        header={<BudgetSummaryCard budgets={budgets} pace={pace} />}
        renderItem={({ item }) => <BudgetRow budget={item} pace={pace} onPress={setEditedBudget} />}
        footer={
          pace && (
            <Text variant="caption" color="textSubtle" align="center">
              {t('budgets.paceHint')}
            </Text>
          )
        }
        emptyState={
          <ChatInvitation
            title={t('budgets.emptyTitle')}
            draft={t('budgets.exampleMessage')}
            onAdd={() => onAddingChange(true)}
          />
        }
      />
      {(isAdding || editedBudget) && (
        <BudgetFormSheet
          title={t(editedBudget ? 'budgets.edit' : 'budgets.add')}
          initialValues={editedBudget ?? { category: unusedCategory ?? 'other', month }}
          deletion={
            editedBudget && {
              title: t('budgets.deleteTitle'),
              message: t('budgets.deleteMessage', { month: formatMonth(month) }),
              onDelete: () => deleteBudget(session, editedBudget),
            }
          }
          // A new id for each attempt is safe, because a category's newest limit replaces the others.
          onSubmit={async values => {
            await saveBudget(session, { id: generateId(), ...values });
            onSaved(values.month);
          }}
          onClose={() => {
            onAddingChange(false);
            setEditedBudget(undefined);
          }}
        />
      )}
    </>
  );
}
