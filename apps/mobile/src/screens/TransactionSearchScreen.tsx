import { useNavigation } from '@react-navigation/native';
import { Screen, ScreenHeader } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { SearchControls, SearchResults, useSearchFilters } from '../money';

export function TransactionSearchScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filters, inputFilters, setFilters } = useSearchFilters();
  return (
    <Screen
      edges={['top', 'bottom']}
      header={
        <ScreenHeader
          title={t('money.search.title')}
          back={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      }
    >
      <SearchControls filters={inputFilters} onChange={setFilters} />
      <SearchResults filters={filters} onReset={() => setFilters({})} />
    </Screen>
  );
}
