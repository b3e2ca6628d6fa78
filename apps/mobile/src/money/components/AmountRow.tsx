import { AmountText, ListRow, useIsLargeText } from '@xomnho/design';
import type { ComponentProps } from 'react';

import { formatCurrency } from '../../format';

const MAX_INLINE_AMOUNT = 999_999_999;

interface AmountRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  amount: number;
  amountColor?: ComponentProps<typeof AmountText>['color'];
  formatAmount?: (amount: number) => string;
}

/** Moves the amount below the title when the two would not fit on one line. */
export function AmountRow({
  amount,
  amountColor,
  formatAmount = formatCurrency,
  children,
  ...rowProps
}: AmountRowProps) {
  const isInline = !useIsLargeText() && Math.abs(amount) <= MAX_INLINE_AMOUNT;
  const amountText = (
    <AmountText color={amountColor} maxWidth={isInline ? 110 : 180}>
      {formatAmount(amount)}
    </AmountText>
  );
  return (
    <ListRow {...rowProps} trailing={isInline && amountText}>
      {!isInline && amountText}
      {children}
    </ListRow>
  );
}
