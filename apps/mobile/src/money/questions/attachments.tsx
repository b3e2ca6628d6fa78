import type { ChatExtension } from '../../records';
import { ExportButton } from '../search/ExportButton';
import { CategoriesAnswer, PeriodsAnswer } from './BarAnswers';
import { BudgetsAnswer, DebtsAnswer, SharesAnswer, TransactionsAnswer } from './ListAnswers';

export const answerAttachments: ChatExtension['attachments'] = {
  moneyBudgets: { Component: BudgetsAnswer, placement: 'row' },
  moneyCategories: { Component: CategoriesAnswer, placement: 'row' },
  moneyDebts: { Component: DebtsAnswer, placement: 'row' },
  moneyExport: { Component: () => <ExportButton />, placement: 'row' },
  moneyPeriods: { Component: PeriodsAnswer, placement: 'row' },
  moneyShares: { Component: SharesAnswer, placement: 'row' },
  moneyTransactions: { Component: TransactionsAnswer, placement: 'row' },
};
