import { AmountText, ListRow } from '@xomnho/design';
import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatCurrency } from '../../format';

const MAX_INLINE_FONT_SCALE = 1.3;
const MAX_INLINE_AMOUNT = 999_999_999;

interface AmountRowProps extends Omit<ComponentProps<typeof ListRow>, 'children' | 'trailing'> {
  amount: number;
  amountColor?: ComponentProps<typeof AmountText>['color'];
}

/** Moves the amount below the title when the two would not fit on one line. */
export function AmountRow({ amount, amountColor, ...rowProps }: AmountRowProps) {
  const { fontScale } = useWindowDimensions();
  const isInline = fontScale <= MAX_INLINE_FONT_SCALE && amount <= MAX_INLINE_AMOUNT;
  const amountText = (
    <AmountText color={amountColor} maxWidth={isInline ? 110 : 180}>
      {formatCurrency(amount)}
    </AmountText>
  );
  return (
    <ListRow {...rowProps} trailing={isInline && amountText}>
      {!isInline && amountText}
    </ListRow>
  );
}
