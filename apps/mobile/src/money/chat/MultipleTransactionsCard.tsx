import { AmountText, Checkbox, Chip, createThemedStyles, ListRow } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatCurrency,
  formatDate,
  formatSignedCurrency,
  getRelativeDayName,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from '../../format';
import { useDateTimePicker } from '../../forms';
import {
  ConfirmCardFrame,
  ConfirmCardTitle,
  type RecordCardProps,
  type RecordRow,
} from '../../records';
import { CategoryTile } from '../components/CategoryTile';
import {
  getSignedAmount,
  getTransactionTitle,
  type TransactionPayload,
} from './describeTransaction';

/** The value that every item has, or null if they differ. */
function findSharedValue<Value>(values: Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}

function formatShortDay(date: LocalDate): string {
  return getRelativeDayName(date) ?? formatDate(date);
}

function DateChip({ onChange, value }: { value: LocalDate; onChange: (date: LocalDate) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: t('money.date'),
    value: parseLocalDate(value),
    onConfirm: date => onChange(toLocalDate(date)),
  });
  return (
    <View>
      <Chip
        icon={Calendar}
        label={formatShortDay(value)}
        style={styles.dateChip}
        onPress={openPicker}
      />
      {picker}
    </View>
  );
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
  const styles = useStyles();
  const sharedDate = findSharedValue(card.rows.map(row => row.payload.occurredOn));
  const sharedDirection = findSharedValue(card.rows.map(row => row.payload.direction));
  const count = card.selectedRows.length;
  const netAmount = card.selectedRows.reduce((sum, row) => sum + getSignedAmount(row.payload), 0);

  function formatAmount(signedAmount: number): string {
    return sharedDirection
      ? formatCurrency(Math.abs(signedAmount))
      : formatSignedCurrency(signedAmount);
  }

  function buildSubtitle({ category, occurredOn }: TransactionPayload): string {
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
        <ListRow
          key={row.id}
          completed={!row.isSelected}
          leading={<CategoryTile category={row.payload.category} />}
          leadingControl={
            <Checkbox
              checked={row.isSelected}
              label={getTransactionTitle(row.payload, t)}
              onChange={isSelected => card.setRowSelected(row.id, isSelected)}
            />
          }
          subtitle={buildSubtitle(row.payload)}
          title={getTransactionTitle(row.payload, t)}
          trailing={
            <AmountText variant="button" color={row.isSelected ? 'text' : 'textSubtle'}>
              {formatAmount(getSignedAmount(row.payload))}
            </AmountText>
          }
          onPress={() => onOpenForm(row)}
        />
      ))}
    </ConfirmCardFrame>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  dateChip: { borderWidth: 0 },
  header: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingBottom: spacing[1],
  },
  total: { flexGrow: 1 },
}));
