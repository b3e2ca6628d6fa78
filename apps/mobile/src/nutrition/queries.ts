import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readResponse, type Schemas } from '../api';
import type { LocalDate } from '../format';
import { useSession } from '../session';

const DISH_TABLE_STALE_TIME_MS = 60 * 60 * 1000;

export const MEALS_QUERY_KEY = ['meals'];

export function useMealWeek(endDate: LocalDate): UseQueryResult<Schemas['MealWeek']> {
  const { api } = useSession();
  return useQuery({
    queryKey: [...MEALS_QUERY_KEY, 'week', endDate],
    queryFn: () => readResponse(api.GET('/meals/week', { params: { query: { until: endDate } } })),
  });
}

export function useDishTable(): UseQueryResult<Schemas['DishTable']> {
  const { api } = useSession();
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: ['dishes', i18n.language],
    queryFn: () => readResponse(api.GET('/dishes')),
    staleTime: DISH_TABLE_STALE_TIME_MS,
  });
}
