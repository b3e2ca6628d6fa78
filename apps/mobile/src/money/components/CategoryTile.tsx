import { IconTile } from '@xomnho/design';

import { categoryIcons, type Category } from '../categories';

interface CategoryTileProps {
  category: Category;
  size?: number;
  selected?: boolean;
}

export function CategoryTile({ category, ...tileProps }: CategoryTileProps) {
  return <IconTile icon={categoryIcons[category]} tone={category} {...tileProps} />;
}
