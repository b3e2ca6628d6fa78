import { Button, Card, Disclaimer, radius, SectionHeader, Skeleton, Text } from '@xomnho/design';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '../../api';
import { LoadErrorState } from '../../feedback';
import { addLocalDays, formatDate, parseLocalDate, useToday, type LocalDate } from '../../format';
import { MealRow } from '../components/MealRow';
import { useMealWeek } from '../queries';
import { UnsentMeals } from './UnsentMeals';
import { WeekCard } from './WeekCard';

const WEEK_DAY_COUNT = 7;

/** The last date of the seven days that hold `date`, counting in sevens from `today`. */
function getWeekEndDate(date: LocalDate, today: LocalDate): LocalDate {
  const dayOffset = differenceInCalendarDays(parseLocalDate(date), parseLocalDate(today));
  return addLocalDays(today, Math.ceil(dayOffset / WEEK_DAY_COUNT) * WEEK_DAY_COUNT);
}

interface DayMealsProps {
  day: Schemas['MealDay'];
  onAddMeal: () => void;
  onEditMeal: (meal: Schemas['Meal']) => void;
}

function DayMeals({ day: { date, meals }, onAddMeal, onEditMeal }: DayMealsProps) {
  const { t } = useTranslation();
  const title =
    date === useToday()
      ? t('nutrition.diary.todayMeals')
      : t('nutrition.diary.dayMeals', { date: formatDate(date) });
  return (
    <>
      <SectionHeader
        title={title}
        trailing={t('nutrition.diary.mealCount', { count: meals.length })}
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

interface MealDiaryProps extends Omit<DayMealsProps, 'day'> {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  /** Shown below the meals. */
  children?: ReactNode;
}

export function MealDiary({ date, onSelectDate, children, ...mealActions }: MealDiaryProps) {
  const { t } = useTranslation();
  const today = useToday();
  const endDate = getWeekEndDate(date, today);
  const week = useMealWeek(endDate);
  const day = week.data?.days.find(candidate => candidate.date === date);
  const buildWeekLink = (name: 'previousWeek' | 'nextWeek', dayOffset: number) => (
    <Button
      variant="link"
      label={t(`nutrition.diary.${name}`)}
      onPress={() => onSelectDate(addLocalDays(endDate, dayOffset))}
    />
  );

  return (
    <>
      {week.data && day ? (
        <>
          <WeekCard week={week.data} selectedDay={day} onSelectDate={onSelectDate} />
          <Disclaimer message={t('nutrition.disclaimer')} />
          <DayMeals day={day} {...mealActions} />
        </>
      ) : week.isError ? (
        <LoadErrorState assistantKey="nutrition" query={week} />
      ) : (
        <View aria-label={t('common.loading')} style={styles.skeleton}>
          <Skeleton height={272} radius={radius.lg} />
          <Skeleton width="45%" height={22} />
          <Skeleton height={184} radius={radius.lg} />
        </View>
      )}
      <UnsentMeals />
      {children}
      <View style={styles.weekLinks}>
        {buildWeekLink('previousWeek', -WEEK_DAY_COUNT)}
        {endDate < today && buildWeekLink('nextWeek', WEEK_DAY_COUNT)}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: 2, paddingBottom: 6 },
  skeleton: { gap: 16 },
  weekLinks: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
