import {
  AmountText,
  Card,
  CardListItem,
  EmptyState,
  spacing,
  Text,
  useIsLargeText,
} from '@xomnho/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatSignedCurrency, getLocalMonth } from '../../format';
import { SegmentList } from '../components/SegmentList';
import type { Transaction } from '../transactions/queries';
import { TransactionEditor } from '../transactions/TransactionEditor';
import { TransactionRow } from '../transactions/TransactionRow';
import { ExportButton } from './ExportButton';
import { hasFilters, type SearchFilters } from './filters';
import { SEARCH_QUERY_KEY, useSearchPages, useSearchTotals } from './queries';

function TotalsCard({ filters }: { filters: SearchFilters }) {
  const { t } = useTranslation();
  // Large text moves the amounts below the count.
  const align = useIsLargeText() ? 'left' : 'right';
  const totals = useSearchTotals(filters).data;
  return (
    <Card style={styles.totals}>
      {totals && (
        <View accessible aria-live="polite" testID="search-totals" style={styles.amounts}>
          <Text variant="heading" style={styles.count}>
            {t('money.search.resultCount', {
              count: totals.transactionCount,
              formattedCount: formatNumber(totals.transactionCount),
            })}
          </Text>
          <View>
            {totals.income > 0 && (
              <AmountText color="income" align={align} maxWidth={280}>
                {formatSignedCurrency(totals.income)}
              </AmountText>
            )}
            {totals.expense > 0 && (
              <AmountText align={align} maxWidth={280}>
                {formatSignedCurrency(-totals.expense)}
              </AmountText>
            )}
          </View>
        </View>
      )}
      <ExportButton filters={filters} />
    </Card>
  );
}

interface SearchResultsProps {
  filters: SearchFilters;
  onReset: () => void;
}

export function SearchResults({ filters, onReset }: SearchResultsProps) {
  const { t } = useTranslation();
  const query = useSearchPages(filters);
  const [editedTransaction, setEditedTransaction] = useState<Transaction | null>(null);
  const transactions = query.data?.pages.flatMap(page => page.results);
  return (
    <>
      <SegmentList
        items={transactions}
        query={query}
        queryKey={SEARCH_QUERY_KEY}
        header={<TotalsCard filters={filters} />}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={item === transactions?.at(-1)}>
            <TransactionRow transaction={item} onPress={() => setEditedTransaction(item)} />
          </CardListItem>
        )}
        emptyState={
          hasFilters(filters) ? (
            <EmptyState
              assistantKey="money"
              expression="thinking"
              title={t('money.search.emptyTitle')}
              message={t('money.search.emptyMessage')}
              link={{ label: t('money.search.reset'), onPress: onReset }}
            />
          ) : (
            <EmptyState
              assistantKey="money"
              title={t('money.emptyTitle')}
              message={t('money.search.emptyBookMessage')}
            />
          )
        }
      />
      {editedTransaction && (
        <TransactionEditor
          transaction={editedTransaction}
          month={getLocalMonth(editedTransaction.occurredOn)}
          onClose={() => setEditedTransaction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  totals: { gap: spacing[3], marginBottom: spacing[3] },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[3] },
  count: { flexGrow: 1 },
});
