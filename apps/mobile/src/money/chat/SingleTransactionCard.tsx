import {
  AmountText,
  createThemedStyles,
  FieldRow,
  Icon,
  PressableScale,
  SegmentedControl,
  Sheet,
  useTheme,
  type ToneName,
} from '@xomnho/design';
import Pencil from 'lucide-react-native/icons/pencil';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Tag from 'lucide-react-native/icons/tag';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { formatCurrency } from '../../format';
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

interface EditableAmountProps {
  amount: number;
  tone: ToneName;
  onPress: () => void;
}

function EditableAmount({ amount, onPress, tone }: EditableAmountProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const text = formatCurrency(amount);
  return (
    <PressableScale
      role="button"
      aria-label={t('records.transaction.editAmount', { amount: text })}
      style={styles.amount}
      testID="card-amount"
      onPress={onPress}
    >
      <View style={styles.amountText}>
        <AmountText variant="amountLarge" maxWidth={260}>
          {text}
        </AmountText>
        <View style={styles.underline}>
          <Svg width="100%" height={2}>
            <Line
              x1={1}
              x2="100%"
              y1={1}
              y2={1}
              stroke={tones[tone].fill}
              strokeDasharray="5 5"
              strokeLinecap="round"
              strokeWidth={2}
            />
          </Svg>
        </View>
      </View>
      <Icon icon={Pencil} size={20} tone={tone} />
    </PressableScale>
  );
}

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
  amount: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: spacing[3],
    marginBottom: 6,
    marginTop: -spacing[2],
    maxWidth: '100%',
  },
  amountText: { flexShrink: 1 },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing[2],
    justifyContent: 'space-between',
    zIndex: 1,
  },
  underline: { bottom: 0, height: 2, left: 0, position: 'absolute', right: 0 },
}));
