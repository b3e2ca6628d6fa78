import type { ChatExtension } from '../../records';
import { budgetCard } from '../budgets/budgetCard';
import { BudgetNote } from '../budgets/BudgetNote';
import { debtCard } from '../debts/debtCard';
import { repaymentCard } from '../debts/repaymentCard';
import { answerAttachments } from '../questions/attachments';
import { splitCard } from '../splits/splitCard';
import { summarizeTransaction } from '../transactions/describeTransaction';
import { TRANSACTIONS_QUERY_KEY } from '../transactions/queries';
import { ProposedTransactionCard } from './ProposedTransactionCard';
import { SavedTransactionCard } from './SavedTransactionCard';

export const moneyChatExtension: ChatExtension = {
  recordCards: {
    transaction: {
      ProposedCard: ProposedTransactionCard,
      SavedCard: SavedTransactionCard,
      summarizeRecord: summarizeTransaction,
      queryKeys: [TRANSACTIONS_QUERY_KEY],
    },
    budget: budgetCard,
    debt: debtCard,
    debt_repayment: repaymentCard,
    split: splitCard,
  },
  attachments: { budgetNote: { Component: BudgetNote }, ...answerAttachments },
  suggestions: (['expense', 'severalItems', 'income'] as const).map(name => ({
    assistantKey: 'money',
    getText: t => t(`records.transaction.suggestions.${name}`),
  })),
};
