import type { Feature } from '../session';
import { createMealOperation } from './writes';

export { nutritionChatExtension } from './chat';
export { MealEditor } from './components/MealEditor';
export { MealDiary } from './diary/MealDiary';
export { useNutritionSummary } from './useNutritionSummary';

export const nutritionFeature: Feature = { outboxOperations: [createMealOperation] };
