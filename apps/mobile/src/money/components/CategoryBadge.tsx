import { Badge } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { categoryIcons, type Category } from '../categories';

interface CategoryBadgeProps {
  category: Category;
}

export function CategoryBadge({ category }: CategoryBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge large icon={categoryIcons[category]} tone={category} label={t(`category.${category}`)} />
  );
}
