import { Button, Divider } from '@xomnho/design';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '../../api';
import { isUnknownItem, scaleItem, type MealItem } from '../meals';
import { DishPickerSheet } from './DishPickerSheet';
import { MealItemRow } from './MealItemRow';

interface MealItemListProps {
  items: MealItem[];
  onChange: (items: MealItem[]) => void;
  /** The index for which the dish picker is open; `items.length` adds a dish. */
  pickerIndex: number | null;
  onPickerIndexChange: (index: number | null) => void;
}

export function MealItemList(props: MealItemListProps) {
  const { items, onChange, pickerIndex, onPickerIndexChange } = props;
  const { t } = useTranslation();
  const setItem = (index: number, item: MealItem) =>
    onChange([...items.slice(0, index), item, ...items.slice(index + 1)]);

  function pickDish(index: number, dish: MealItem): void {
    const previous = items[index];
    const keepsQuantity = previous && (previous.unit === dish.unit || isUnknownItem(previous));
    setItem(index, keepsQuantity ? scaleItem(dish, previous.quantity) : dish);
  }

  return (
    <View>
      {items.map((item, index) => (
        <Fragment key={index}>
          <MealItemRow
            item={item}
            onChange={changedItem => setItem(index, changedItem)}
            onPickDish={() => onPickerIndexChange(index)}
            onRemove={
              items.length > 1
                ? () => onChange(items.filter((_, otherIndex) => otherIndex !== index))
                : undefined
            }
          />
          <Divider />
        </Fragment>
      ))}
      {items.length < constraints.MealRequest.items.maxItems && (
        <Button
          variant="link"
          icon={Plus}
          label={t('nutrition.dish.add')}
          style={styles.add}
          onPress={() => onPickerIndexChange(items.length)}
        />
      )}
      {pickerIndex !== null && (
        <DishPickerSheet
          currentItem={items[pickerIndex]}
          onPick={dish => pickDish(pickerIndex, dish)}
          onClose={() => onPickerIndexChange(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: 'flex-start', paddingHorizontal: 0 } });
