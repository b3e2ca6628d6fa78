import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalMonth, useToday, type LocalMonth } from '../../format';
import { useOutboxItems } from '../../session';
import { ChatInvitation } from '../components/ChatInvitation';
import { ListSkeleton } from '../components/ListSkeleton';
import { SearchButton } from '../components/SearchButton';
import { SegmentList } from '../components/SegmentList';
import { ExpenseChartCard } from './ExpenseChartCard';
import { buildListItems } from './listItems';
import {
  TRANSACTIONS_QUERY_KEY,
  useTransactionPages,
  useTransactionSummary,
  type Transaction,
} from './queries';
import { SummaryCard } from './SummaryCard';
import { TransactionListItem } from './TransactionListItem';
import { UnsentTransactions } from './UnsentTransactions';
import { createTransactionOperation, type UnsentTransaction } from './writes';

interface TransactionsViewProps {
  month: LocalMonth;
  onAdd: () => void;
  onEdit: (transaction: Transaction) => void;
  onEditFailed: (item: UnsentTransaction) => void;
}

export function TransactionsView({ month, onAdd, onEdit, onEditFailed }: TransactionsViewProps) {
  const { t } = useTranslation();
  const isCurrentMonth = getLocalMonth(useToday()) === month;
  const pagesQuery = useTransactionPages(month);
  const summaryQuery = useTransactionSummary(month);

  const summary = summaryQuery.data;
  const pages = pagesQuery.data?.pages;
  const items = useMemo(() => {
    const transactions = pages?.flatMap(page => page.results);
    return transactions && summary && buildListItems(transactions, summary.dayTotals);
  }, [pages, summary]);
  // After a lost response, a transaction is both on the server and in the outbox.
  const unsentItems = useOutboxItems(createTransactionOperation).filter(
    ({ payload }) => !items?.some(item => item.id === payload.id)
  );
  const hasUnsentItems = unsentItems.length > 0;

  return (
    <SegmentList
      testID="transaction-list"
      items={items}
      query={{ ...pagesQuery, error: pagesQuery.error ?? summaryQuery.error }}
      queryKey={TRANSACTIONS_QUERY_KEY}
      offlineMessage={t('money.offlineMessage')}
      skeleton={<ListSkeleton hasChart />}
      toolbar={
        <>
          <SearchButton />
          {hasUnsentItems && <UnsentTransactions items={unsentItems} onEdit={onEditFailed} />}
        </>
      }
      header={
        summary && (
          <>
            <SummaryCard summary={summary} isCurrentMonth={isCurrentMonth} />
            {summary.expense > 0 && <ExpenseChartCard summary={summary} />}
          </>
        )
      }
      renderItem={({ item }) => <TransactionListItem item={item} onEdit={onEdit} />}
      emptyState={
        hasUnsentItems ? null : (
          <ChatInvitation
            title={t(isCurrentMonth ? 'money.emptyTitle' : 'money.emptyOtherMonthTitle')}
            draft={t('money.exampleMessage')}
            onAdd={onAdd}
          />
        )
      }
    />
  );
}
