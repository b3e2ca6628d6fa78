import Calendar from 'lucide-react-native/icons/calendar';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Tag from 'lucide-react-native/icons/tag';

import { formatMonth } from '../../format';
import { createAmountCard } from '../chat/createAmountCard';
import { CategoryBadge } from '../components/CategoryBadge';
import { CategoryTile } from '../components/CategoryTile';
import { BudgetFormSheet } from './BudgetFormSheet';
import { BUDGETS_QUERY_KEY } from './queries';

export const budgetCard = createAmountCard<'budget'>({
  icon: PiggyBank,
  segment: 'budgets',
  queryKey: BUDGETS_QUERY_KEY,
  Form: BudgetFormSheet,
  describePayload: ({ category, month, monthlyLimit }, t) => ({
    heading: t('budgets.cardTitle'),
    amount: monthlyLimit,
    fields: [
      { icon: Tag, label: t('money.category'), value: <CategoryBadge category={category} /> },
      { icon: Calendar, label: t('budgets.startMonth'), value: formatMonth(month) },
    ],
    savedRow: {
      leading: <CategoryTile category={category} />,
      title: t(`category.${category}`),
      subtitle: t('budgets.monthlyLimit'),
    },
  }),
});
