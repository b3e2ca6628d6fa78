import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '../../api';
import { formatNumber, type LocalDate } from '../../format';
import { AmountField, DateFieldRow, FormSheet, requireAmount } from '../../forms';
import type { PayloadFormProps } from '../chat/createAmountCard';

const limits = constraints.DebtRepaymentRequest.amount;

export function RepaymentFormSheet<Payload extends { amount: number; paidOn: LocalDate }>({
  initialValues,
  onSubmit,
  ...sheetProps
}: PayloadFormProps<Payload>) {
  const { t } = useTranslation();
  const form = useForm<{ amount: string; paidOn: LocalDate }>({
    defaultValues: { amount: formatNumber(initialValues.amount), paidOn: initialValues.paidOn },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'paidOn' });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={({ amount, paidOn }) =>
        onSubmit({ ...initialValues, amount: requireAmount(amount, limits), paidOn })
      }
    >
      <AmountField
        control={form.control}
        name="amount"
        label={t('debts.repaymentAmount')}
        limits={limits}
      />
      <DateFieldRow
        label={t('debts.paidOn')}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
