import { Banner, Chip, Divider, FieldRow, spacing, useIsLargeText } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import Tag from 'lucide-react-native/icons/tag';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '../../api';
import { formatNumber } from '../../format';
import { AmountField, FormSheet, parseAmount, requireAmount, type FormDeletion } from '../../forms';
import type { PayloadFormProps } from '../chat/createAmountCard';
import { CategoryBadge } from '../components/CategoryBadge';
import { CategoryGrid } from '../components/CategoryGrid';
import { MonthSwitcher } from '../components/MonthSwitcher';
import type { BudgetValues } from './queries';

const PRESET_AMOUNTS = [1_000_000, 2_000_000, 3_000_000, 5_000_000];
const limits = constraints.BudgetPayloadRequest.monthlyLimit;

interface BudgetFormSheetProps extends Omit<PayloadFormProps<BudgetValues>, 'initialValues'> {
  initialValues: Omit<BudgetValues, 'monthlyLimit'> & { monthlyLimit?: number };
  /** Given for a saved budget, whose category is fixed. */
  deletion?: FormDeletion;
}

export function BudgetFormSheet({ initialValues, onSubmit, ...sheetProps }: BudgetFormSheetProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const form = useForm({
    defaultValues: {
      monthlyLimit: formatNumber(initialValues.monthlyLimit ?? ''),
      category: initialValues.category,
      month: initialValues.month,
    },
  });
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const month = useController({ control, name: 'month' }).field;
  const { amount } = parseAmount(useWatch({ control, name: 'monthlyLimit' }), limits);

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      onSubmit={values =>
        onSubmit({ ...values, monthlyLimit: requireAmount(values.monthlyLimit, limits) })
      }
    >
      <AmountField
        control={control}
        name="monthlyLimit"
        label={t('budgets.monthlyLimit')}
        limits={limits}
      />
      <View role="radiogroup" aria-label={t('budgets.monthlyLimit')} style={styles.presets}>
        {PRESET_AMOUNTS.map(preset => (
          <Chip
            key={preset}
            label={t('budgets.preset', { millions: preset / 1_000_000 })}
            selected={preset === amount}
            style={[styles.preset, isLargeText && styles.widePreset]}
            onPress={() =>
              form.setValue('monthlyLimit', formatNumber(preset), {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </View>
      {!sheetProps.deletion && (
        <CategoryGrid direction="out" value={category.value} onChange={category.onChange} />
      )}
      <View>
        {sheetProps.deletion && (
          <FieldRow
            icon={Tag}
            label={t('money.category')}
            value={<CategoryBadge category={category.value} />}
          />
        )}
        <Divider />
        <FieldRow
          icon={Calendar}
          label={t('budgets.startMonth')}
          value={<MonthSwitcher month={month.value} onChange={month.onChange} />}
        />
      </View>
      <Banner tone="money" character={{ assistantKey: 'money' }} message={t('budgets.noteHint')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
  preset: { flexGrow: 1, paddingHorizontal: spacing[2] },
  widePreset: { minWidth: '40%' },
});
