import { Button, Card, SectionHeader, Text } from '@xomnho/design';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '../../api';
import { formatDate, useToday } from '../../format';
import { MealRow } from '../components/MealRow';

export interface DayMealsProps {
  day: Schemas['MealDay'];
  onAddMeal: () => void;
  onEditMeal: (meal: Schemas['Meal']) => void;
}

export function DayMeals({ day: { date, meals }, onAddMeal, onEditMeal }: DayMealsProps) {
  const { t } = useTranslation();
  const title =
    date === useToday()
      ? t('nutrition.diary.todayMeals')
      : t('nutrition.diary.dayMeals', { date: formatDate(date) });
  return (
    <>
      <SectionHeader
        title={title}
        trailing={meals.length > 0 && t('nutrition.diary.mealCount', { count: meals.length })}
      />
      {meals.length > 0 ? (
        <Card variant="list">
          {meals.map(meal => (
            <MealRow key={meal.id} meal={meal} onPress={() => onEditMeal(meal)} />
          ))}
        </Card>
      ) : (
        <Card style={styles.empty}>
          <Text variant="bodyStrong" align="center">
            {t('nutrition.diary.emptyTitle')}
          </Text>
          <Text variant="footnote" color="textMuted" align="center">
            {t('nutrition.diary.emptyMessage')}
          </Text>
          <Button variant="link" icon={Plus} label={t('nutrition.dish.pick')} onPress={onAddMeal} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', gap: 2, paddingBottom: 6 } });
