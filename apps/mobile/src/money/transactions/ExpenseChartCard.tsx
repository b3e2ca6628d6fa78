import { AmountText, Card, DonutChart, spacing, Text, useTheme } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import { buildExpenseSegments, formatShortAmount } from './expenseChart';
import type { TransactionSummary } from './queries';

interface ExpenseChartCardProps {
  summary: TransactionSummary;
}

export function ExpenseChartCard({ summary }: ExpenseChartCardProps) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const segments = buildExpenseSegments(summary.categoryTotals).map(({ category, amount }) => ({
    label: t(category ? `category.${category}` : 'money.remainingCategories'),
    tone: category ?? 'other',
    value: amount,
  }));

  return (
    <Card style={styles.card} testID="expense-chart">
      <DonutChart
        segments={segments}
        label={`${t('money.spent')} ${formatCurrency(summary.expense)}`}
      >
        <Text variant="caption" color="textSubtle" maxFontSizeMultiplier={1.2}>
          {t('money.spent')}
        </Text>
        <AmountText maxWidth={80} maxFontSizeMultiplier={1}>
          {formatShortAmount(summary.expense)}
        </AmountText>
      </DonutChart>
      <View style={styles.legend}>
        {segments.map(({ label, tone, value }) => (
          <View key={tone} accessible style={styles.legendRow}>
            <View style={[styles.marker, { backgroundColor: tones[tone].fill }]} />
            <Text variant="footnote" style={styles.label}>
              {label}
            </Text>
            <Text variant="label">{formatCurrency(value)}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Large text or a long amount moves the legend below the chart.
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing[4],
  },
  legend: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  legendRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing[2],
  },
  marker: { width: 8, height: 8, borderRadius: 4 },
  label: { flexGrow: 1 },
});
