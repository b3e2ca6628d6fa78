import {
  AmountText,
  Card,
  Character,
  ProgressRing,
  spacing,
  Text,
  useIsLargeText,
} from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import type { MonthPace } from './pace';
import type { BudgetStatus } from './queries';

interface BudgetSummaryCardProps {
  budgets: BudgetStatus[];
  pace: MonthPace | null;
}

export function BudgetSummaryCard({ budgets, pace }: BudgetSummaryCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const totalLimit = budgets.reduce((sum, budget) => sum + budget.monthlyLimit, 0);
  const totalSpent = budgets.reduce((sum, budget) => sum + budget.spentAmount, 0);
  const isNearLimit = budgets.some(budget => budget.level !== 'within');
  const details = [t('budgets.ofTotal', { amount: formatCurrency(totalLimit) })];
  if (pace) {
    const count = pace.remainingDayCount;
    details.push(count === 0 ? t('budgets.lastDay') : t('budgets.remainingDays', { count }));
  }
  return (
    <Card tone="money" style={styles.card}>
      <View accessible testID="budget-summary" style={styles.text}>
        <Text variant="label" tone="money">
          {t(totalSpent > totalLimit ? 'budgets.exceededTotal' : 'budgets.remainingTotal')}
        </Text>
        <AmountText variant="amount" maxWidth={isLargeText ? 290 : 190}>
          {formatCurrency(Math.abs(totalLimit - totalSpent))}
        </AmountText>
        <Text variant="caption" color="textMuted">
          {details.join(isLargeText ? '\n' : ' · ')}
        </Text>
      </View>
      {!isLargeText && (
        <ProgressRing
          label={`${t('money.spent')} ${formatCurrency(totalSpent)}`}
          value={totalSpent}
          maximum={totalLimit}
          tone="money"
          trackColor="surface"
        >
          <Character
            assistantKey="money"
            expression={isNearLimit ? 'thinking' : 'happy'}
            size={64}
          />
        </ProgressRing>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[2],
    paddingVertical: spacing[3],
  },
  text: { flex: 1 },
});
