import { Divider, SegmentedControl, spacing, Text } from '@xomnho/design';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '../../api';
import { formatNumber } from '../../format';
import {
  AmountField,
  DateFieldRow,
  FormSheet,
  requireAmount,
  TextFieldRow,
  type FormDeletion,
} from '../../forms';
import { adaptCategory, type Direction } from '../categories';
import { CategoryGrid } from '../components/CategoryGrid';
import type { TransactionValues } from './queries';

interface TransactionFormSheetProps {
  title: string;
  submitLabel?: string;
  /** Without `amount`, the amount field starts empty and focused. */
  initialValues: Omit<TransactionValues, 'amount'> & { amount?: number };
  /** The sheet closes when this resolves. A rejection is shown, and the input is kept. */
  onSubmit: (values: TransactionValues) => unknown;
  deletion?: FormDeletion;
  visible?: boolean;
  onClose: () => void;
  /** A sheet that opens above the form. */
  children?: ReactNode;
}

const limits = constraints.TransactionPayloadRequest;

/** Open for as long as it is mounted. */
export function TransactionFormSheet({
  initialValues,
  onSubmit,
  children,
  ...sheetProps
}: TransactionFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      amount: formatNumber(initialValues.amount ?? ''),
      direction: initialValues.direction,
      category: initialValues.category,
      note: initialValues.note,
      occurredOn: initialValues.occurredOn,
    },
  });
  const { control } = form;
  const direction = useController({ control, name: 'direction' }).field;
  const category = useController({ control, name: 'category' }).field;
  const occurredOn = useController({ control, name: 'occurredOn' });

  const changeDirection = (value: Direction) => {
    if (value === direction.value) return;
    direction.onChange(value);
    category.onChange(adaptCategory(category.value, value));
  };

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={values =>
        onSubmit({
          ...values,
          amount: requireAmount(values.amount, limits.amount),
          note: values.note.trim(),
        })
      }
    >
      <SegmentedControl
        label={t('records.transaction.direction')}
        options={[
          { value: 'out', label: t('money.directions.out') },
          { value: 'in', label: t('money.directions.in') },
        ]}
        value={direction.value}
        onChange={changeDirection}
      />
      <AmountField control={control} name="amount" limits={limits.amount} />
      <View style={styles.categories}>
        <Text variant="label">{t('money.category')}</Text>
        <CategoryGrid
          direction={direction.value}
          value={category.value}
          onChange={category.onChange}
        />
      </View>
      <View>
        <Divider />
        <DateFieldRow
          label={t('money.date')}
          value={occurredOn.field.value}
          error={occurredOn.fieldState.error?.message}
          onChange={occurredOn.field.onChange}
        />
        <Divider />
        <TextFieldRow
          control={control}
          name="note"
          icon={TextAlignStart}
          label={t('money.note')}
          placeholder={t('money.notePlaceholder')}
          maxLength={limits.note.maxLength}
        />
      </View>
      {children}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ categories: { gap: spacing[1] } });
