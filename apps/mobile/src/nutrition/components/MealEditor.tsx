import {
  AmountText,
  Card,
  Character,
  Disclaimer,
  Divider,
  FieldError,
  spacing,
  Text,
} from '@xomnho/design';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getToday, toLocalDate, type LocalDate } from '../../format';
import { FormSheet } from '../../forms';
import { useServices } from '../../native';
import { useSession } from '../../session';
import { formatKcal, getMealName, sumKcal, type IdentifiedMeal, type MealValues } from '../meals';
import { createMealOperation, deleteMeal, updateMeal } from '../writes';
import { DishPickerSheet } from './DishPickerSheet';
import { MealItemList } from './MealItemList';
import { combineDateAndTime, MealTimeRows } from './MealTimeRows';

interface MealEditorProps {
  /** Without it, the editor adds a meal, and starts with the dish picker. */
  meal?: IdentifiedMeal;
  /** The date of a new meal; today by default. */
  date?: LocalDate;
  /** Receives the date of the meal after the save. */
  onSaved?: (date: LocalDate) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function MealEditor({ meal, date, onSaved, onClose }: MealEditorProps) {
  const { t } = useTranslation();
  const session = useSession();
  const { generateId } = useServices();
  // One id for every attempt, so that a repeated save cannot add a second meal.
  const [newId] = useState(generateId);
  const [pickerIndex, setPickerIndex] = useState<number | null>(null);
  const [isPickingFirstDish, setIsPickingFirstDish] = useState(!meal);
  const form = useForm<MealValues>({
    defaultValues: {
      eatenAt: meal?.eatenAt ?? combineDateAndTime(date ?? getToday(), new Date()),
      items: meal?.items ?? [],
    },
  });
  const eatenAt = useController({ control: form.control, name: 'eatenAt' });
  const items = useController({ control: form.control, name: 'items' });

  function closeFirstDishPicker(): void {
    if (form.getValues('items').length > 0) setIsPickingFirstDish(false);
    else onClose();
  }

  async function saveMeal(values: MealValues): Promise<void> {
    if (meal) await updateMeal(session, { id: meal.id, ...values });
    else await session.outbox.submit(createMealOperation, { id: newId, ...values });
    onSaved?.(toLocalDate(new Date(values.eatenAt)));
  }

  if (isPickingFirstDish) {
    return (
      <DishPickerSheet
        onPick={dish => items.field.onChange([dish])}
        onClose={closeFirstDishPicker}
      />
    );
  }

  return (
    <FormSheet
      form={form}
      title={t(meal ? 'nutrition.form.editTitle' : 'nutrition.form.addTitle')}
      submitLabel={t(meal ? 'common.saveChanges' : 'common.save')}
      deletion={
        meal && {
          title: t('nutrition.form.deleteTitle'),
          message: t('nutrition.form.deleteMessage', { name: getMealName(meal.items) }),
          onDelete: () => deleteMeal(session, meal.id),
        }
      }
      onSubmit={saveMeal}
      onClose={onClose}
    >
      <Card tone="nutrition" style={styles.total}>
        <View style={styles.figures}>
          <Text variant="label" tone="nutrition">
            {t('nutrition.form.total')}
          </Text>
          <AmountText variant="display">{formatKcal(sumKcal(items.field.value), t)}</AmountText>
        </View>
        <Character assistantKey="nutrition" size={64} />
      </Card>
      <View>
        <MealItemList
          items={items.field.value}
          pickerIndex={pickerIndex}
          onChange={items.field.onChange}
          onPickerIndexChange={setPickerIndex}
        />
        <FieldError message={items.fieldState.error?.message} />
        <Divider />
        <MealTimeRows eatenAt={eatenAt.field.value} onChange={eatenAt.field.onChange} />
        <FieldError message={eatenAt.fieldState.error?.message} />
      </View>
      <Disclaimer message={t('nutrition.shortDisclaimer')} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1 },
  total: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing[3] },
});
