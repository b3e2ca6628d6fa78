import { createThemedStyles, FieldRow, SegmentedControl, Sheet } from '@xomnho/design';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateFieldRow } from '../../forms';
import {
  ConfirmCardFrame,
  ConfirmCardTitle,
  type RecordCardProps,
  type RecordRow,
} from '../../records';
import { categoriesByDirection, type Direction } from '../categories';
import { CategoryBadge } from '../components/CategoryBadge';
import { CategoryGrid } from '../components/CategoryGrid';
import { EditableAmount } from './EditableAmount';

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

  function changeDirection(value: Direction): void {
    if (value === direction) return;
    const isCategoryOffered = categoriesByDirection[value].includes(category);
    card.editRow(row.id, { category: isCategoryOffered ? category : 'other', direction: value });
  }

  const header = (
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
      <EditableAmount amount={amount} tone={card.tone} onPress={() => onOpenForm(row)} />
    </>
  );

  return (
    <>
      <ConfirmCardFrame card={card} errorAction={errorAction} header={header}>
        <FieldRow
          icon={Tag}
          label={t('money.category')}
          testID="card-category"
          value={<CategoryBadge category={category} />}
          onPress={() => setIsCategorySheetVisible(true)}
        />
        <DateFieldRow
          label={t('money.date')}
          value={occurredOn}
          onChange={date => card.editRow(row.id, { occurredOn: date })}
        />
        <FieldRow
          icon={TextAlignStart}
          label={t('money.note')}
          value={note || t('money.notePlaceholder')}
          onPress={() => onOpenForm(row)}
        />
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
    gap: spacing[2],
    justifyContent: 'space-between',
    zIndex: 1,
  },
}));
