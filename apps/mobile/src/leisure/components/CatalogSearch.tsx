import {
  Disclaimer,
  EmptyState,
  SearchField,
  SectionHeader,
  SegmentedControl,
  spacing,
} from '@xomnho/design';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../feedback';
import { useCatalogSearch, type Catalog } from '../queries';
import { Attribution } from './Attribution';
import { WorkList, WorkListSkeleton } from './WorkList';

/** The API's limit for the `q` parameter. */
const MAX_QUERY_LENGTH = 100;

interface CatalogSearchProps {
  initialCatalog?: Catalog;
  initialQuery?: string;
  /** Called with this view's offset in its parent when the outcome of a search is laid out. */
  onResultsLayout: (offsetY: number) => void;
}

export function CatalogSearch({
  initialCatalog = 'films',
  initialQuery = '',
  onResultsLayout,
}: CatalogSearchProps) {
  const { t } = useTranslation();
  const [catalog, setCatalog] = useState(initialCatalog);
  const [text, setText] = useState(initialQuery);
  // The sources have low rate limits, so a search runs on submit and not on each keystroke.
  const [query, setQuery] = useState(initialQuery);

  function changeText(value: string): void {
    setText(value);
    if (value === '') setQuery('');
  }

  return (
    <View
      style={styles.container}
      onLayout={event => {
        if (query !== '') onResultsLayout(event.nativeEvent.layout.y);
      }}
    >
      <SegmentedControl
        options={[
          { icon: Clapperboard, label: t('leisure.catalogs.films'), value: 'films' },
          { icon: BookOpen, label: t('leisure.catalogs.books'), value: 'books' },
        ]}
        value={catalog}
        onChange={setCatalog}
      />
      <SearchField
        clearLabel={t('leisure.clearSearch')}
        label={t(`leisure.searchLabel.${catalog}`)}
        maxLength={MAX_QUERY_LENGTH}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => setQuery(text.trim())}
      />
      <Disclaimer message={t('leisure.notice')} />
      <SearchResults catalog={catalog} query={query} onClear={() => changeText('')} />
    </View>
  );
}

interface SearchResultsProps {
  catalog: Catalog;
  query: string;
  onClear: () => void;
}

function SearchResults({ catalog, query, onClear }: SearchResultsProps) {
  const { t } = useTranslation();
  const search = useCatalogSearch(catalog, query);
  const { data: result } = search;

  if (!result) {
    return search.isError ? (
      <LoadErrorState assistantKey="leisure" query={search} title={t('leisure.loadFailed')} />
    ) : (
      <WorkListSkeleton />
    );
  }
  if (result.works.length === 0) {
    return (
      <EmptyState
        assistantKey="leisure"
        expression="thinking"
        link={{ label: t('leisure.showSuggestions'), onPress: onClear }}
        message={t('leisure.noResultMessage', { query })}
        title={t('leisure.noResultTitle')}
      />
    );
  }
  return (
    <>
      {result.isSuggestion && <SectionHeader title={t('leisure.suggestions')} />}
      <WorkList isSuggestion={result.isSuggestion} works={result.works} />
      <Attribution hasRefetchFailed={search.isError} result={result} />
    </>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing[3] } });
