import { Text } from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday, type LocalMonth } from '../../format';
import { ChatInvitation } from '../components/ChatInvitation';
import { SegmentList, type SegmentProps } from '../components/SegmentList';
import { BudgetEditor } from './BudgetEditor';
import { BudgetRow } from './BudgetRow';
import { BudgetSummaryCard } from './BudgetSummaryCard';
import { getMonthPace } from './pace';
import { BUDGETS_QUERY_KEY, useBudgets, type BudgetStatus } from './queries';

interface BudgetsViewProps extends SegmentProps {
  month: LocalMonth;
  /** Receives the month from which the saved limit applies. */
  onSaved: (month: LocalMonth) => void;
}

export function BudgetsView({ month, isAdding, onAddingChange, onSaved }: BudgetsViewProps) {
  const { t } = useTranslation();
  const query = useBudgets(month);
  const pace = getMonthPace(month, useToday());
  const [editedBudget, setEditedBudget] = useState<BudgetStatus>();
  const budgets = query.data ?? [];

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
        <BudgetEditor
          budget={editedBudget}
          month={month}
          monthBudgets={query.data}
          onSaved={onSaved}
          onClose={() => {
            onAddingChange(false);
            setEditedBudget(undefined);
          }}
        />
      )}
    </>
  );
}
