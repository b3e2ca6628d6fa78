import { TextField } from '@xomnho/design';
import Utensils from 'lucide-react-native/icons/utensils';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '../../api';
import { formatNumber } from '../../format';
import { FormSheet, TextFieldRow } from '../../forms';
import type { MealItem } from '../meals';

const limits = constraints.MealItemRequest;

/** Reads "450", "1.200" and "1,200 kcal"; NaN for any other text. */
function parseKcal(text: string): number {
  const digits = /^\s*(\d+|\d{1,3}[., ]\d{3})\s*(?:k?cal\w*)?\s*$/i.exec(text)?.[1];
  return Number(digits?.replace(/\D/, ''));
}

interface CustomDishSheetProps {
  initialName: string;
  initialKcal: number | null;
  onSubmit: (item: MealItem) => void;
  onClose: () => void;
}

export function CustomDishSheet(props: CustomDishSheetProps) {
  const { initialName, initialKcal, onSubmit, onClose } = props;
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: initialName, kcal: String(initialKcal ?? '') } });
  const { maximum } = limits.servingKcal;
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control: form.control,
    name: 'kcal',
    rules: {
      validate: text =>
        parseKcal(text) <= maximum ||
        t('nutrition.dish.invalidKcal', { maximum: formatNumber(maximum) }),
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('nutrition.dish.enterKcal')}
      submitLabel={t('common.done')}
      onClose={onClose}
      onSubmit={({ name, kcal }) =>
        onSubmit({
          dishKey: null,
          name: name.trim(),
          unit: t('nutrition.dish.servingUnit'),
          quantity: 1,
          servingKcal: parseKcal(kcal),
          servingProteinG: null,
          kcal: parseKcal(kcal),
          proteinG: null,
        })
      }
    >
      <TextFieldRow
        control={form.control}
        name="name"
        icon={Utensils}
        label={t('nutrition.dish.name')}
        placeholder={t('nutrition.dish.namePlaceholder')}
        autoFocus={!initialName}
        maxLength={limits.name.maxLength}
        requiredMessage={t('nutrition.dish.nameRequired')}
      />
      <TextField
        ref={ref}
        label={t('nutrition.dish.servingKcal')}
        autoFocus={Boolean(initialName)}
        inputMode="numeric"
        value={value}
        error={fieldState.error?.message}
        onChangeText={onChange}
      />
    </FormSheet>
  );
}
