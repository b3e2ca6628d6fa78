import { ignoreNotFound, readResponse } from '../api';
import type { Session } from '../session';
import type { OutboxOperation } from '../storage';
import type { IdentifiedMeal } from './meals';
import { MEALS_QUERY_KEY } from './queries';

export const createMealOperation: OutboxOperation<IdentifiedMeal> = {
  type: 'meal.create',
  async send(body, { api, queryClient }) {
    await readResponse(api.POST('/meals', { body }));
    await queryClient.invalidateQueries({ queryKey: MEALS_QUERY_KEY });
  },
};

export async function updateMeal(
  { api, queryClient }: Session,
  { id, ...body }: IdentifiedMeal
): Promise<void> {
  await readResponse(api.PATCH('/meals/{id}', { params: { path: { id } }, body }));
  await queryClient.invalidateQueries({ queryKey: MEALS_QUERY_KEY });
}

export async function deleteMeal({ api, queryClient }: Session, id: string): Promise<void> {
  await ignoreNotFound(readResponse(api.DELETE('/meals/{id}', { params: { path: { id } } })));
  await queryClient.invalidateQueries({ queryKey: MEALS_QUERY_KEY });
}
