import {
  Divider,
  FieldError,
  FieldRow,
  IconButton,
  SegmentedControl,
  Switch,
} from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { constraints } from '../../api';
import {
  formatDayWithName,
  formatNumber,
  getToday,
  parseLocalDate,
  toLocalDate,
} from '../../format';
import {
  AmountField,
  FormSheet,
  requireAmount,
  TextFieldRow,
  useDateTimePicker,
  type FormDeletion,
} from '../../forms';
import type { PayloadFormProps } from '../chat/createAmountCard';
import type { DebtValues } from './queries';

const limits = constraints.DebtPayloadRequest;

interface DebtFormSheetProps extends Omit<PayloadFormProps<DebtValues>, 'initialValues'> {
  /** With `settled`, the form has a switch for it. */
  initialValues: Omit<DebtValues, 'amount'> & { amount?: number };
  deletion?: FormDeletion;
  children?: ReactNode;
}

export function DebtFormSheet({
  initialValues,
  onSubmit,
  children,
  ...sheetProps
}: DebtFormSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    // Not defaultValues: a repayment can settle the debt while the form is open.
    values: {
      amount: formatNumber(initialValues.amount ?? ''),
      counterparty: initialValues.counterparty,
      direction: initialValues.direction,
      dueOn: initialValues.dueOn,
      settled: initialValues.settled,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const direction = useController({ control, name: 'direction' }).field;
  const settled = useController({ control, name: 'settled' }).field;
  const { field: dueOn, fieldState: dueOnState } = useController({ control, name: 'dueOn' });
  const { openPicker, picker } = useDateTimePicker({
    mode: 'date',
    title: t('debts.dueOn'),
    value: parseLocalDate(dueOn.value ?? getToday()),
    onConfirm: date => dueOn.onChange(toLocalDate(date)),
  });

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={values =>
        onSubmit({
          ...values,
          amount: requireAmount(values.amount, limits.amount),
          counterparty: values.counterparty.trim(),
        })
      }
    >
      <SegmentedControl
        label={t('debts.direction')}
        options={[
          { value: 'owed', label: t('debts.directions.owed') },
          { value: 'owe', label: t('debts.directions.owe') },
        ]}
        value={direction.value}
        onChange={direction.onChange}
      />
      <AmountField control={control} name="amount" limits={limits.amount} />
      <View>
        <TextFieldRow
          control={control}
          name="counterparty"
          icon={UserRound}
          label={t('debts.counterparty')}
          placeholder={t('debts.counterpartyPlaceholder')}
          autoCapitalize="words"
          maxLength={limits.counterparty.maxLength}
          requiredMessage={t('debts.counterpartyRequired')}
        />
        <Divider />
        <FieldRow
          icon={Calendar}
          label={t('debts.dueOn')}
          value={dueOn.value ? formatDayWithName(dueOn.value) : t('debts.noDueDate')}
          chevron={!dueOn.value}
          trailingControl={
            dueOn.value && (
              <IconButton
                icon={X}
                variant="plain"
                label={t('debts.clearDueDate')}
                onPress={() => dueOn.onChange(null)}
              />
            )
          }
          onPress={openPicker}
        />
        <FieldError message={dueOnState.error?.message} />
        {settled.value !== undefined && (
          <>
            <Divider />
            <FieldRow
              icon={CircleCheck}
              label={t('debts.settled')}
              trailingControl={
                <Switch
                  label={t('debts.settled')}
                  checked={settled.value}
                  onChange={settled.onChange}
                />
              }
            />
          </>
        )}
      </View>
      {children}
      {picker}
    </FormSheet>
  );
}
