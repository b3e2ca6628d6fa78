import {
  Button,
  Divider,
  ListRow,
  motion,
  SearchField,
  Sheet,
  Skeleton,
  spacing,
  Text,
} from '@xomnho/design';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useMemo, useState } from 'react';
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
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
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
  return items.map((item, index) => (
    <Fragment key={item.dishKey}>
      {index > 0 && <Divider />}
      <ListRow
        title={item.name}
        subtitle={formatPortion(item, t)}
        trailing={formatKcal(sumKcal([item]), t)}
        testID="dish-result"
        onPress={() => onPick(item)}
      />
    </Fragment>
  ));
}

interface DishPickerSheetProps {
  /** The item that the picked dish replaces. */
  currentItem?: MealItem;
  /** Receives one serving of the dish. */
  onPick: (item: MealItem) => void;
  /** Called after the exit animation, which also follows `onPick`. */
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function DishPickerSheet({ currentItem, onPick, onClose }: DishPickerSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(currentItem?.name ?? '');
  const [isEnteringKcal, setIsEnteringKcal] = useState(false);
  const [isExiting, setIsExiting] = useState(false);

  function closeSheet() {
    setIsExiting(true);
    setTimeout(onClose, motion.duration.base);
  }

  function pickDish(item: MealItem) {
    onPick(item);
    closeSheet();
  }

  return (
    <Sheet
      visible={!isExiting}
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
      onClose={closeSheet}
    >
      <SearchField
        selectTextOnFocus
        label={t('nutrition.dish.search')}
        clearLabel={t('nutrition.dish.clearSearch')}
        value={query}
        onChangeText={setQuery}
      />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
        <DishResults query={query} onPick={pickDish} />
      </ScrollView>
      {isEnteringKcal && (
        <CustomDishSheet
          initialName={query}
          initialKcal={currentItem?.name === query ? currentItem.servingKcal : null}
          onSubmit={pickDish}
          onClose={() => setIsEnteringKcal(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  noResults: { paddingVertical: spacing[5] },
  // A fixed height keeps the search field stationary while the results change.
  results: { flexShrink: 1, height: 390 },
  skeleton: { gap: spacing[3] },
});
