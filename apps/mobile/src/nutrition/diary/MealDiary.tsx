import { Disclaimer } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '../../feedback';
import { useToday, type LocalDate } from '../../format';
import { useOutboxItems } from '../../session';
import { useDishTable, useMealWeek } from '../queries';
import { createMealOperation } from '../writes';
import { DayMeals, type DayMealsProps } from './DayMeals';
import { DiarySkeleton } from './DiarySkeleton';
import { UnsentMeals } from './UnsentMeals';
import { WeekCard } from './WeekCard';
import { WeekPager } from './WeekPager';
import { getWeekEndDate } from './weeks';

interface MealDiaryProps extends Omit<DayMealsProps, 'day'> {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function MealDiary({ date, onSelectDate, ...mealActions }: MealDiaryProps) {
  const { t } = useTranslation();
  const endDate = getWeekEndDate(date, useToday());
  const query = useMealWeek(endDate);
  const week = query.data;
  const day = week?.days.find(candidate => candidate.date === date);
  const hasUnsentMeals = useOutboxItems(createMealOperation).length > 0;
  // Caches the table, so that the dish picker works offline the first time that it opens.
  useDishTable();

  return (
    <>
      <WeekPager endDate={endDate} onChange={onSelectDate} />
      {week && day && (
        <>
          <WeekCard week={week} selectedDay={day} onSelectDate={onSelectDate} />
          <Disclaimer message={t('nutrition.disclaimer')} />
        </>
      )}
      <UnsentMeals />
      {day && (day.meals.length > 0 || !hasUnsentMeals) && <DayMeals day={day} {...mealActions} />}
      {!week && query.isError && <LoadErrorState assistantKey="nutrition" query={query} />}
      {!week && !query.isError && <DiarySkeleton />}
    </>
  );
}
