import { TextField } from '@xomnho/design';
import Flame from 'lucide-react-native/icons/flame';
import Utensils from 'lucide-react-native/icons/utensils';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '../../api';
import { formatNumber } from '../../format';
import { buildTextValidator, FormSheet } from '../../forms';
import { parseKcal, type MealItem } from '../meals';

const limits = constraints.MealItemRequest;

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
  const nameRules = {
    maxLength: limits.name.maxLength,
    requiredMessage: t('nutrition.dish.nameRequired'),
  };
  const validateKcal = (text: string) =>
    parseKcal(text) <= maximum ||
    t('nutrition.dish.invalidKcal', { maximum: formatNumber(maximum) });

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
      <Controller
        control={form.control}
        name="name"
        rules={{ validate: buildTextValidator(nameRules, t) }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            icon={Utensils}
            label={t('nutrition.dish.name')}
            placeholder={t('nutrition.dish.namePlaceholder')}
            autoFocus={!initialName}
            returnKeyType="next"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => form.setFocus('kcal')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="kcal"
        rules={{ validate: validateKcal }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            icon={Flame}
            label={t('nutrition.dish.servingKcal')}
            autoFocus={Boolean(initialName)}
            inputMode="numeric"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
