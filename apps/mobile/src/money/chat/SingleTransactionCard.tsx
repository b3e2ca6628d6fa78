import { Banner, createThemedStyles, FieldRow, SegmentedControl, Sheet } from '@xomnho/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LocalDate } from '../../format';
import { DateFieldRow } from '../../forms';
import {
  ConfirmCardFrame,
  ConfirmCardTitle,
  type RecordCardProps,
  type RecordRow,
} from '../../records';
import { adaptCategory, type Direction } from '../categories';
import { CategoryBadge } from '../components/CategoryBadge';
import { CategoryGrid } from '../components/CategoryGrid';
import { DateChip } from './DateChip';
import { EditableAmount } from './EditableAmount';
import { ReceiptItems } from './ReceiptItems';

interface SingleTransactionCardProps extends RecordCardProps<'transaction'> {
  errorAction?: ComponentProps<typeof ConfirmCardFrame>['errorAction'];
  row: RecordRow<'transaction'>;
  onOpenForm: (row: RecordRow<'transaction'>) => void;
}

export function SingleTransactionCard({
  card,
  errorAction,
  onOpenForm,
  row,
}: SingleTransactionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCategorySheetVisible, setIsCategorySheetVisible] = useState(false);
  const { amount, category, direction, note, occurredOn } = row.payload;
  const { attachment, pendingRecords } = card.message;
  const receipt = attachment?.type === 'receipt' ? attachment : null;
  // The warning ends when the user changes the amount.
  const isTotalUncertain =
    receipt?.isTotalUncertain &&
    pendingRecords.some(({ kind, payload }) => kind === 'transaction' && payload.amount === amount);
  const changeDate = (date: LocalDate) => card.editRow(row.id, { occurredOn: date });

  function changeDirection(value: Direction): void {
    if (value === direction) return;
    card.editRow(row.id, { category: adaptCategory(category, value), direction: value });
  }

  const editableAmount = (
    <EditableAmount amount={amount} tone={card.tone} onPress={() => onOpenForm(row)} />
  );
  const header = receipt ? (
    <>
      <View style={styles.titleRow}>
        <ConfirmCardTitle
          card={card}
          icon={ReceiptText}
          title={note || t('photos.receipt.title')}
        />
        <DateChip value={occurredOn} onChange={changeDate} />
      </View>
      {editableAmount}
      {isTotalUncertain && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t('photos.receipt.uncertainTotal')}
          style={styles.warning}
        />
      )}
    </>
  ) : (
    <>
      <View style={styles.titleRow}>
        <ConfirmCardTitle
          card={card}
          icon={ReceiptText}
          title={t(`records.transaction.newTitle.${direction}`)}
        />
        <SegmentedControl
          label={t('records.transaction.direction')}
          options={[
            { label: t('records.transaction.directions.out'), value: 'out' },
            { label: t('records.transaction.directions.in'), value: 'in' },
          ]}
          tone={card.tone}
          value={direction}
          onChange={changeDirection}
        />
      </View>
      {editableAmount}
    </>
  );

  return (
    <>
      <ConfirmCardFrame card={card} errorAction={errorAction} header={header}>
        {receipt && receipt.items.length > 0 && <ReceiptItems items={receipt.items} />}
        <FieldRow
          icon={Tag}
          label={t('money.category')}
          testID="card-category"
          value={<CategoryBadge category={category} />}
          onPress={() => setIsCategorySheetVisible(true)}
        />
        {!receipt && (
          <DateFieldRow label={t('money.date')} value={occurredOn} onChange={changeDate} />
        )}
        {!receipt && (
          <FieldRow
            icon={TextAlignStart}
            label={t('money.note')}
            value={note || t('money.notePlaceholder')}
            onPress={() => onOpenForm(row)}
          />
        )}
      </ConfirmCardFrame>
      <Sheet
        visible={isCategorySheetVisible}
        title={t('money.category')}
        closeLabel={t('common.close')}
        onClose={() => setIsCategorySheetVisible(false)}
      >
        <CategoryGrid
          direction={direction}
          value={category}
          onChange={value => {
            card.editRow(row.id, { category: value });
            setIsCategorySheetVisible(false);
          }}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing[2],
    justifyContent: 'space-between',
    zIndex: 1,
  },
  warning: { marginBottom: spacing[2] },
}));
