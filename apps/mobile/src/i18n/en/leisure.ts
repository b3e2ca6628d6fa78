import type { leisure as vi } from '../vi/leisure';

export const leisure: typeof vi = {
  title: 'Leisure',
  catalogs: { films: 'Films', books: 'Books' },
  searchLabel: { films: 'Film title or genre', books: 'Book title or author' },
  clearSearch: 'Clear the search',
  notice: 'Information only: no playback or book content.',
  suggestions: 'Bông’s picks today',
  noRating: 'No rating',
  noSynopsis: 'No synopsis yet.',
  source: 'Source: {{names}}',
  openSource: 'Read more at the source',
  noResultTitle: 'Bông found nothing',
  noResultMessage: 'No results for “{{query}}”. Try another name, or the original title.',
  showSuggestions: 'See suggestions',
  loadFailed: 'Bông couldn’t look that up',
  showAll: 'See more',
  suggestedSentences: { film: 'find the film Parasite', book: 'recommend a mystery book' },
};
