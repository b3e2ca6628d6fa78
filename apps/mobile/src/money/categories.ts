import type { IconComponent } from '@xomnho/design';
import Award from 'lucide-react-native/icons/award';
import Banknote from 'lucide-react-native/icons/banknote';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Motorbike from 'lucide-react-native/icons/motorbike';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Soup from 'lucide-react-native/icons/soup';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { Schemas } from '../api';

export type Category = Schemas['Category'];
export type Direction = Schemas['TransactionDirection'];

export const categoryIcons: Record<Category, IconComponent> = {
  food: Soup,
  transport: Motorbike,
  shopping: ShoppingBag,
  bills: ReceiptText,
  housing: House,
  health: HeartPulse,
  education: GraduationCap,
  entertainment: Clapperboard,
  family: UsersRound,
  gifts: Gift,
  salary: Banknote,
  bonus: Award,
  investment: TrendingUp,
  other: Shapes,
};

/** The categories that a picker offers. The server accepts any category in either direction. */
export const categoriesByDirection: Record<Direction, readonly Category[]> = {
  out: [
    'food',
    'transport',
    'shopping',
    'bills',
    'housing',
    'health',
    'education',
    'entertainment',
    'family',
    'gifts',
    'investment',
    'other',
  ],
  in: ['salary', 'bonus', 'investment', 'gifts', 'family', 'other'],
};

/** The category that a transaction has after its direction changes to `direction`. */
export function adaptCategory(category: Category, direction: Direction): Category {
  return categoriesByDirection[direction].includes(category) ? category : 'other';
}
