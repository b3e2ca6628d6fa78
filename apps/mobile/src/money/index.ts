import type { Feature } from '../session';
import { createTransactionOperation } from './transactions/writes';

export { BudgetsView } from './budgets/BudgetsView';
export { moneyChatExtension } from './chat';
export { MonthSwitcher } from './components/MonthSwitcher';
export { DebtsView } from './debts/DebtsView';
export { SearchControls, SearchResults, useSearchFilters } from './search';
export { SplitsView } from './splits/SplitsView';
export type { Transaction } from './transactions/queries';
export { TransactionEditor } from './transactions/TransactionEditor';
export { TransactionsView } from './transactions/TransactionsView';
export type { UnsentTransaction } from './transactions/writes';
export { useMoneySummary } from './useMoneySummary';
export type { MoneySegment } from './useOpenMoneyTab';

export const moneyFeature: Feature = {
  outboxOperations: [createTransactionOperation],
  eraseDeviceData: ({ fileSharer }) => fileSharer.deleteSharedFiles(),
};
