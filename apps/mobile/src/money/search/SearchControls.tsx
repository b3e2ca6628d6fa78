import { Chip, SearchField, SegmentedControl, size, spacing } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { categoryIcons } from '../categories';
import { listCategories, selectDirection, type SearchFilters } from './filters';

const MAX_SEARCH_LENGTH = 100;

interface SearchControlsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function SearchControls({ filters, onChange }: SearchControlsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <View style={styles.fields}>
        <SearchField
          label={t('money.search.field')}
          clearLabel={t('money.search.clear')}
          maxLength={MAX_SEARCH_LENGTH}
          value={filters.search ?? ''}
          onChangeText={search => onChange({ ...filters, search })}
        />
        <SegmentedControl
          label={t('records.transaction.direction')}
          options={[
            { value: 'all', label: t('money.search.allDirections') },
            { value: 'out', label: t('money.expense') },
            { value: 'in', label: t('money.income') },
          ]}
          value={filters.direction ?? 'all'}
          onChange={value =>
            onChange(selectDirection(filters, value === 'all' ? undefined : value))
          }
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('money.category')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('money.search.allCategories')}
          selected={!filters.category}
          onPress={() => onChange({ ...filters, category: undefined })}
        />
        {listCategories(filters.direction).map(category => (
          <Chip
            key={category}
            icon={categoryIcons[category]}
            label={t(`category.${category}`)}
            selected={category === filters.category}
            onPress={() => onChange({ ...filters, category })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing[2], paddingBottom: spacing[2] },
  fields: { gap: spacing[2], paddingHorizontal: size.screenPadding },
  chips: { gap: spacing[2], paddingHorizontal: size.screenPadding },
});
