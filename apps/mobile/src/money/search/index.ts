export { SearchControls } from './SearchControls';
export { SearchResults } from './SearchResults';
export { useSearchFilters } from './useSearchFilters';
