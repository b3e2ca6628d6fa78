import { Divider, EmptyState, Icon, ListRow, SearchField, Sheet } from '@xomnho/design';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions } from 'react-native';

import { useUserValue } from '../../session';
import { CardPlaceholder } from '../components/CardPlaceholder';
import { cityPreference } from '../preferences';
import { useCities } from '../queries';
import { searchCities } from './citySearch';

const HEIGHT_FRACTION = 0.7;

interface CitySheetProps {
  visible: boolean;
  onClose: () => void;
}

export function CitySheet({ visible, onClose }: CitySheetProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <Sheet
      visible={visible}
      scroll={false}
      title={t('info.weather.chooseCity')}
      closeLabel={t('common.close')}
      // A constant height keeps the field stationary while the results change.
      contentStyle={{ height: height * HEIGHT_FRACTION }}
      onClose={onClose}
    >
      <CityPicker onSelected={onClose} />
    </Sheet>
  );
}

function CityPicker({ onSelected }: { onSelected: () => void }) {
  const { t } = useTranslation();
  const [selectedCity, setSelectedCity] = useUserValue(cityPreference);
  const [searchText, setSearchText] = useState('');
  const query = useCities();

  const emptyContent = query.data ? (
    <EmptyState
      assistantKey="info"
      expression="thinking"
      title={t('info.weather.noCity')}
      message={t('info.weather.noCityHint')}
    />
  ) : (
    <CardPlaceholder query={query} />
  );

  return (
    <>
      <SearchField
        label={t('info.weather.searchCity')}
        clearLabel={t('info.weather.clearSearch')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={searchCities(query.data ?? [], searchText)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyContent}
        renderItem={({ item: { id, name, province } }) => (
          <ListRow
            dense
            role="radio"
            aria-checked={id === selectedCity.id}
            title={name}
            subtitle={province === name ? undefined : province}
            trailing={id === selectedCity.id && <Icon icon={Check} tone="info" />}
            onPress={() => {
              setSelectedCity({ id, name });
              onSelected();
            }}
          />
        )}
      />
    </>
  );
}
