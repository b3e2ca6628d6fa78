import type { TFunction } from 'i18next';
import { Platform, type TextInputProps } from 'react-native';

import { formatCurrency, formatNumber } from '../format';
import { parseAmount, type AmountLimits } from './parseAmount';

/** A number pad lacks the letters of "95k" and "1,25tr". These keyboards show digits first. */
export const amountKeyboardProps = {
  keyboardType: Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  returnKeyType: 'done',
} satisfies TextInputProps;

export function buildAmountValidator(
  limits: AmountLimits,
  t: TFunction
): (input: string) => string | true {
  return input => {
    const { error } = parseAmount(input, limits);
    if (!error) return true;
    return t(`common.amountErrors.${error}`, {
      minimum: formatCurrency(limits.minimum),
      maximum: formatCurrency(limits.maximum),
    });
  };
}

/** Formats a valid amount with separators, and returns any other input unchanged. */
export function formatAmountInput(input: string, limits: AmountLimits): string {
  const { amount } = parseAmount(input, limits);
  return amount === undefined ? input : formatNumber(amount);
}
