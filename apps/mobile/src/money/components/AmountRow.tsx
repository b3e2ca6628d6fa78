import { AmountText, ListRow, Text, useIsLargeText, type ToneName } from '@xomnho/design';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';

const MAX_INLINE_AMOUNT = 999_999_999;

interface AmountRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  amount: number;
  amountColor?: ComponentProps<typeof AmountText>['color'];
  /** Strikes the amount through. */
  isSettled?: boolean;
  /** Shown below the amount. */
  caption?: string;
  captionTone?: ToneName;
  formatAmount?: (amount: number) => string;
}

/** Moves the amount below the title when the two would not fit on one line. */
export function AmountRow({
  amount,
  amountColor,
  isSettled,
  caption,
  captionTone,
  formatAmount = formatCurrency,
  children,
  ...rowProps
}: AmountRowProps) {
  const isInline = !useIsLargeText() && Math.abs(amount) <= MAX_INLINE_AMOUNT;
  const amountView = (
    <View style={isInline && styles.inline}>
      <AmountText
        color={amountColor}
        maxWidth={isInline ? 110 : 180}
        style={isSettled && styles.settled}
      >
        {formatAmount(amount)}
      </AmountText>
      {caption ? (
        <Text variant="caption" color="textSubtle" tone={captionTone} style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
  return (
    <ListRow {...rowProps} trailing={isInline && amountView}>
      {!isInline && amountView}
      {children}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  inline: { alignItems: 'flex-end' },
  settled: { textDecorationLine: 'line-through' },
  caption: { marginTop: -2 },
});
