import { categoriesByDirection, type Category, type Direction } from '../categories';

export interface SearchFilters {
  search?: string;
  category?: Category;
  direction?: Direction;
}

export function hasFilters({ search, category, direction }: SearchFilters): boolean {
  return [search, category, direction].some(Boolean);
}

export function listCategories(direction: Direction | undefined): readonly Category[] {
  return direction
    ? categoriesByDirection[direction]
    : [...new Set([...categoriesByDirection.out, ...categoriesByDirection.in])];
}

/** Drops a category that `direction` does not offer, since its chip is no longer shown. */
export function selectDirection(
  filters: SearchFilters,
  direction: Direction | undefined
): SearchFilters {
  const category = listCategories(direction).find(key => key === filters.category);
  return { ...filters, direction, category };
}
