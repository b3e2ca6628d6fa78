import { Button, ListRow, SearchField, Sheet, Skeleton, spacing, Text } from '@xomnho/design';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../feedback';
import { createDishSearch } from '../dishSearch';
import { formatKcal, formatPortion, sumKcal, type MealItem } from '../meals';
import { useDishTable } from '../queries';
import { CustomDishSheet } from './CustomDishSheet';

interface DishResultsProps {
  query: string;
  onPick: (item: MealItem) => void;
}

function DishResults({ query, onPick }: DishResultsProps) {
  const { t } = useTranslation();
  const table = useDishTable();
  const dishes = table.data?.dishes;
  const searchDishes = useMemo(() => dishes && createDishSearch(dishes), [dishes]);

  if (!searchDishes) {
    if (table.isError) return <LoadErrorState assistantKey="nutrition" query={table} />;
    return (
      <View aria-label={t('common.loading')} style={styles.skeleton}>
        {[0, 1, 2, 3].map(index => (
          <Skeleton key={index} height={44} />
        ))}
      </View>
    );
  }
  const items = searchDishes(query);
  if (items.length === 0) {
    return (
      <Text color="textMuted" align="center" style={styles.noResults}>
        {t('nutrition.dish.noResults')}
      </Text>
    );
  }
  return items.map(item => (
    <ListRow
      key={item.dishKey}
      title={item.name}
      subtitle={formatPortion(item, t)}
      trailing={formatKcal(sumKcal([item]), t)}
      testID="dish-result"
      onPress={() => onPick(item)}
    />
  ));
}

interface DishPickerSheetProps {
  /** The item that the picked dish replaces. */
  currentItem?: MealItem;
  /** Receives one serving of the dish. */
  onPick: (item: MealItem) => void;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function DishPickerSheet({ currentItem, onPick, onClose }: DishPickerSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(currentItem?.name ?? '');
  const [isEnteringKcal, setIsEnteringKcal] = useState(false);
  return (
    <Sheet
      visible
      scroll={false}
      title={t('nutrition.dish.pick')}
      closeLabel={t('common.close')}
      footer={
        <Button
          variant="secondary"
          icon={Pencil}
          label={t('nutrition.dish.enterKcal')}
          onPress={() => setIsEnteringKcal(true)}
        />
      }
      onClose={onClose}
    >
      <SearchField
        selectTextOnFocus
        label={t('nutrition.dish.search')}
        placeholder={t('nutrition.dish.search')}
        clearLabel={t('nutrition.dish.clearSearch')}
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
        <DishResults query={query} onPick={onPick} />
      </ScrollView>
      {isEnteringKcal && (
        <CustomDishSheet
          initialName={query}
          initialKcal={currentItem?.name === query ? currentItem.servingKcal : null}
          onSubmit={onPick}
          onClose={() => setIsEnteringKcal(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noResults: { paddingVertical: spacing[5] },
  // A fixed height keeps the search field still while the results change.
  results: { flexShrink: 1, height: 390 },
  skeleton: { gap: spacing[3] },
});
