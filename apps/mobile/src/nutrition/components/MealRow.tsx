import {
  AmountText,
  IconTile,
  ListRow,
  useIsLargeText,
  type IconComponent,
  type ToneName,
} from '@xomnho/design';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';

import { formatTime } from '../../format';
import { formatKcal, formatProtein, getMealName, sumKcal, type MealValues } from '../meals';

function getTileAppearance(hour: number): { icon: IconComponent; tone: ToneName } {
  if (hour < 4 || hour >= 17) return { icon: Moon, tone: 'cards' };
  if (hour < 11) return { icon: Sunrise, tone: 'food' };
  return hour < 14 ? { icon: Sun, tone: 'premium' } : { icon: CupSoda, tone: 'money' };
}

interface MealRowProps {
  meal: MealValues;
  /** Puts the kcal below the name, as large text sizes also do. */
  isNarrow?: boolean;
  onPress?: () => void;
}

export function MealRow({ meal: { eatenAt, items }, isNarrow, onPress }: MealRowProps) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText() || isNarrow;
  const kcal = (
    <AmountText maxWidth={isStacked ? 200 : 110}>{formatKcal(sumKcal(items), t)}</AmountText>
  );
  return (
    <ListRow
      leading={<IconTile {...getTileAppearance(new Date(eatenAt).getHours())} />}
      title={getMealName(items)}
      subtitle={[formatTime(eatenAt), formatProtein(items, t)].filter(Boolean).join(' · ')}
      trailing={!isStacked && kcal}
      testID="meal-row"
      onPress={onPress}
    >
      {isStacked && kcal}
    </ListRow>
  );
}
