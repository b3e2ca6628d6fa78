import { Button, size, spacing } from '@xomnho/design';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getLocalMonth, useToday, type LocalMonth } from '../../format';
import { useOutboxItems } from '../../session';
import { useListStatus } from '../components/useListStatus';
import { EmptyMonth } from './EmptyMonth';
import { ExpenseChartCard } from './ExpenseChartCard';
import { buildListItems } from './listItems';
import {
  transactionsKey,
  useTransactionPages,
  useTransactionSummary,
  type Transaction,
} from './queries';
import { SummaryCard } from './SummaryCard';
import { TransactionListItem } from './TransactionListItem';
import { TransactionsSkeleton } from './TransactionsSkeleton';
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
  const items = useMemo(
    () =>
      pages && summary
        ? buildListItems(
            pages.flatMap(page => page.results),
            summary.dayTotals
          )
        : [],
    [pages, summary]
  );
  // After a lost response, a transaction is both on the server and in the outbox.
  const unsentItems = useOutboxItems(createTransactionOperation).filter(
    ({ payload }) => !items.some(item => item.key === payload.id)
  );
  const isLoaded = pages !== undefined && summary !== undefined;
  const { refreshControl, banner, errorState } = useListStatus({
    queryKey: transactionsKey,
    isLoaded,
    error: pagesQuery.error ?? summaryQuery.error,
    offlineMessage: t('money.offlineMessage'),
  });

  const fetchNextPage = () => {
    if (pagesQuery.hasNextPage && !pagesQuery.isFetching) void pagesQuery.fetchNextPage();
  };

  const renderEmptyContent = () => {
    if (!isLoaded) return errorState ?? <TransactionsSkeleton />;
    if (unsentItems.length > 0) return null;
    return <EmptyMonth isCurrentMonth={isCurrentMonth} onAdd={onAdd} />;
  };

  return (
    <FlatList
      testID="transaction-list"
      data={items}
      renderItem={({ item }) => <TransactionListItem item={item} onEdit={onEdit} />}
      contentContainerStyle={styles.content}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          {summary && items.length > 0 && (
            <>
              <SummaryCard summary={summary} isCurrentMonth={isCurrentMonth} />
              {summary.expense > 0 && <ExpenseChartCard summary={summary} />}
            </>
          )}
          {unsentItems.length > 0 && (
            <UnsentTransactions items={unsentItems} onEdit={onEditFailed} />
          )}
        </View>
      }
      ListEmptyComponent={renderEmptyContent()}
      ListFooterComponent={
        isLoaded && pagesQuery.hasNextPage ? (
          <Button
            variant="link"
            label={t('money.loadMore')}
            loading={pagesQuery.isFetching}
            onPress={fetchNextPage}
          />
        ) : null
      }
      onEndReached={() => {
        // After a failure, the footer's button retries, so that scrolling cannot start a request loop.
        if (!pagesQuery.isFetchNextPageError) fetchNextPage();
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: size.screenPadding,
    paddingTop: spacing[1],
    paddingBottom: spacing[5],
  },
  header: { gap: spacing[3] },
});
