import { useNavigation } from '@react-navigation/native';

import type { LocalMonth } from '../format';

export type MoneySegment = 'transactions' | 'budgets' | 'debts' | 'splits';

/** Returns the function that opens a segment of the Money tab, by default at the current month. */
export function useOpenMoneyTab(): (segment: MoneySegment, month?: LocalMonth) => void {
  const navigation = useNavigation();
  return (segment, month) =>
    navigation.navigate('tabs', { screen: 'money', params: { segment, month } });
}
