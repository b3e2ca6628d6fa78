import type { Feature } from '../session';
import { createTransactionOperation } from './transactions/writes';

export { moneyChatExtension } from './chat';
export { MonthSwitcher } from './components/MonthSwitcher';
export type { Transaction } from './transactions/queries';
export { TransactionEditor } from './transactions/TransactionEditor';
export { TransactionsView } from './transactions/TransactionsView';
export { useMoneySummary } from './useMoneySummary';

export const moneyFeature: Feature = { outboxOperations: [createTransactionOperation] };
