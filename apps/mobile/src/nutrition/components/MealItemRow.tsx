import {
  createThemedStyles,
  Icon,
  IconButton,
  PressableScale,
  Text,
  useIsLargeText,
} from '@xomnho/design';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  formatKcal,
  formatPortion,
  getAdjacentQuantities,
  scaleItem,
  type MealItem,
} from '../meals';

interface MealItemRowProps {
  item: MealItem;
  onChange: (item: MealItem) => void;
  onPickDish: () => void;
  /** Without it, the row cannot be removed. */
  onRemove?: () => void;
}

export function MealItemRow({ item, onChange, onPickDish, onRemove }: MealItemRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { kcal, name } = item;
  const { smaller, larger } = getAdjacentQuantities(item.quantity);
  const estimate = kcal === null ? t('nutrition.dish.unknown') : formatKcal(kcal, t);

  return (
    <View style={styles.row} testID="meal-item">
      <PressableScale
        aria-label={`${t('nutrition.dish.change', { name })}, ${estimate}`}
        style={[styles.dish, isLargeText && styles.fullWidthDish]}
        onPress={onPickDish}
      >
        <Text variant="bodyStrong">{name}</Text>
        <View style={styles.estimate}>
          <Text
            variant="caption"
            color="textMuted"
            tone={kcal === null ? 'warning' : undefined}
            style={styles.estimateText}
          >
            {estimate}
          </Text>
          <Icon icon={ChevronRight} size={16} color="textSubtle" />
        </View>
      </PressableScale>
      <View style={styles.controls}>
        {kcal !== null && (
          <View style={styles.stepper}>
            <IconButton
              variant="plain"
              icon={Minus}
              label={t('nutrition.dish.decrease', { name })}
              disabled={smaller === undefined}
              onPress={() => smaller && onChange(scaleItem(item, smaller))}
            />
            <Text aria-live="polite" variant="label" align="center" style={styles.portion}>
              {formatPortion(item, t)}
            </Text>
            <IconButton
              variant="plain"
              icon={Plus}
              label={t('nutrition.dish.increase', { name })}
              disabled={larger === undefined}
              onPress={() => larger && onChange(scaleItem(item, larger))}
            />
          </View>
        )}
        {onRemove && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('nutrition.dish.remove', { name })}
            style={styles.remove}
            onPress={onRemove}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radius, size, spacing }) => ({
  controls: { alignItems: 'center', flexDirection: 'row', marginLeft: 'auto', maxWidth: '100%' },
  dish: { flexBasis: 104, flexGrow: 1, justifyContent: 'center', minHeight: size.touchTarget },
  estimate: { alignItems: 'center', flexDirection: 'row' },
  estimateText: { flexShrink: 1 },
  fullWidthDish: { flexBasis: '100%' },
  portion: { flexShrink: 1, marginHorizontal: -spacing[1], minWidth: 44 },
  remove: { marginRight: -10 },
  row: {
    alignItems: 'center',
    columnGap: spacing[2],
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: 6,
  },
  stepper: {
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radius.full,
    flexDirection: 'row',
    flexShrink: 1,
  },
}));
