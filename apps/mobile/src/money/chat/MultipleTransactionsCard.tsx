import { AmountText, Checkbox, spacing, useIsLargeText } from '@xomnho/design';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency, formatSignedCurrency, type LocalDate } from '../../format';
import {
  ConfirmCardFrame,
  ConfirmCardTitle,
  type RecordCardProps,
  type RecordRow,
} from '../../records';
import { AmountRow } from '../components/AmountRow';
import { CategoryTile } from '../components/CategoryTile';
import { getSignedAmount, getTransactionTitle } from '../transactions/describeTransaction';
import type { TransactionValues } from '../transactions/queries';
import { DateChip } from './DateChip';
import { formatShortDay } from './formatShortDay';

/** The value that every item has, or null if they differ. */
function findSharedValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

interface MultipleTransactionsCardProps extends RecordCardProps<'transaction'> {
  errorAction?: ComponentProps<typeof ConfirmCardFrame>['errorAction'];
  onOpenForm: (row: RecordRow<'transaction'>) => void;
}

export function MultipleTransactionsCard({
  card,
  errorAction,
  onOpenForm,
}: MultipleTransactionsCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const sharedDate = findSharedValue(card.rows.map(row => row.payload.occurredOn));
  const sharedDirection = findSharedValue(card.rows.map(row => row.payload.direction));
  const count = card.selectedRows.length;
  const netAmount = card.selectedRows.reduce((sum, row) => sum + getSignedAmount(row.payload), 0);

  function formatAmount(signedAmount: number): string {
    return sharedDirection
      ? formatCurrency(Math.abs(signedAmount))
      : formatSignedCurrency(signedAmount);
  }

  function buildSubtitle({ category, occurredOn }: TransactionValues): string {
    const categoryName = t(`category.${category}`);
    return sharedDate ? categoryName : `${categoryName} · ${formatShortDay(occurredOn)}`;
  }

  function changeAllDates(occurredOn: LocalDate): void {
    for (const row of card.rows) card.editRow(row.id, { occurredOn });
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.total}>
        <ConfirmCardTitle
          card={card}
          title={t(`records.transaction.count.${sharedDirection ?? 'mixed'}`, { count })}
        />
        <AmountText variant="display" maxWidth={190}>
          {formatAmount(netAmount)}
        </AmountText>
      </View>
      {sharedDate && <DateChip value={sharedDate} onChange={changeAllDates} />}
    </View>
  );

  return (
    <ConfirmCardFrame
      card={card}
      errorAction={errorAction}
      header={header}
      saveLabel={t('records.transaction.saveCount', { count })}
    >
      {card.rows.map(row => (
        <AmountRow
          key={row.id}
          completed={!row.isSelected}
          leading={!isLargeText && <CategoryTile category={row.payload.category} />}
          leadingControl={
            <Checkbox
              checked={row.isSelected}
              label={getTransactionTitle(row.payload, t)}
              onChange={isSelected => card.setRowSelected(row.id, isSelected)}
            />
          }
          subtitle={buildSubtitle(row.payload)}
          title={getTransactionTitle(row.payload, t)}
          amount={getSignedAmount(row.payload)}
          amountColor={row.isSelected ? 'text' : 'textSubtle'}
          formatAmount={formatAmount}
          onPress={() => onOpenForm(row)}
        />
      ))}
    </ConfirmCardFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: spacing[1],
  },
  total: { flexGrow: 1 },
});
