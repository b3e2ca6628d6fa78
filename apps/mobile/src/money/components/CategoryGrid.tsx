import { PressableScale, spacing, Text, typography } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { categoriesByDirection, type Category, type Direction } from '../categories';
import { CategoryTile } from './CategoryTile';

interface CategoryGridProps {
  direction: Direction;
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryGrid({ direction, value, onChange }: CategoryGridProps) {
  const { t } = useTranslation();
  // A record from chat can have a category of the other direction, such as a refund for shopping.
  const categories = [...new Set([...categoriesByDirection[direction], value])];
  return (
    <View role="radiogroup" aria-label={t('money.category')} style={styles.grid}>
      {categories.map(category => (
        <PressableScale
          key={category}
          role="radio"
          aria-checked={category === value}
          style={styles.option}
          onPress={() => onChange(category)}
        >
          <CategoryTile category={category} size={46} selected={category === value} />
          <Text
            variant="caption"
            color={category === value ? 'text' : 'textMuted'}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={category === value && styles.selectedLabel}
          >
            {t(`category.${category}`)}
          </Text>
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing[2] },
  option: { width: '25%', alignItems: 'center', gap: 2 },
  selectedLabel: { fontFamily: typography.bodyStrong.fontFamily },
});
