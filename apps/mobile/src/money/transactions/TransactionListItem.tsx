import { CardListItem, SectionHeader, spacing } from '@xomnho/design';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatDayWithName, formatSignedCurrency, useToday } from '../../format';
import type { ListItem } from './listItems';
import type { Transaction } from './queries';
import { TransactionRow } from './TransactionRow';

function DayHeader({
  date,
  netAmount,
}: Pick<Extract<ListItem, { type: 'day' }>, 'date' | 'netAmount'>) {
  // The relative day name depends on today's date and on the locale.
  useToday();
  useTranslation();
  return (
    <SectionHeader
      title={formatDayWithName(date)}
      trailing={netAmount === undefined ? null : formatSignedCurrency(netAmount)}
      style={styles.dayHeader}
    />
  );
}

interface TransactionListItemProps {
  item: ListItem;
  onEdit: (transaction: Transaction) => void;
}

export const TransactionListItem = memo(function TransactionListItem({
  item,
  onEdit,
}: TransactionListItemProps) {
  const { t } = useTranslation();
  if (item.type === 'day') return <DayHeader date={item.date} netAmount={item.netAmount} />;
  const { transaction, isFirst, isLast } = item;
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <TransactionRow
        transaction={transaction}
        detail={t(`money.sources.${transaction.source}`)}
        onPress={() => onEdit(transaction)}
      />
    </CardListItem>
  );
});

const styles = StyleSheet.create({
  dayHeader: { marginTop: spacing[3], marginBottom: spacing[2] },
});
