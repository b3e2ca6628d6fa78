import { useEffect, useState } from 'react';

import type { SearchFilters } from './filters';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFilterState {
  /** What the controls show. */
  inputFilters: SearchFilters;
  /** What the queries use: the text is trimmed and debounced. */
  filters: SearchFilters;
  setFilters: (filters: SearchFilters) => void;
}

export function useSearchFilters(): SearchFilterState {
  const [inputFilters, setFilters] = useState<SearchFilters>({});
  const [search, setSearch] = useState('');
  const trimmedSearch = inputFilters.search?.trim() ?? '';
  useEffect(() => {
    const timer = setTimeout(() => setSearch(trimmedSearch), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [trimmedSearch]);
  return { inputFilters, filters: { ...inputFilters, search }, setFilters };
}
