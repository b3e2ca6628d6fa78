import { AmountText, IconTile, ListRow, type IconComponent, type ToneName } from '@xomnho/design';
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
  onPress?: () => void;
}

export function MealRow({ meal: { eatenAt, items }, onPress }: MealRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile {...getTileAppearance(new Date(eatenAt).getHours())} />}
      title={getMealName(items)}
      subtitle={[formatTime(eatenAt), formatProtein(items, t)].filter(Boolean).join(' · ')}
      trailing={
        <AmountText variant="button" maxWidth={110}>
          {formatKcal(sumKcal(items), t)}
        </AmountText>
      }
      testID="meal-row"
      onPress={onPress}
    />
  );
}
