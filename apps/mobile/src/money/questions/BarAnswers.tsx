import { Card, ProgressBar, spacing, Text, useIsLargeText, type ToneName } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import type { AttachmentProps } from '../../records';
import { formatPeriodLabel } from './periodLabel';

interface AmountBar {
  label: string;
  amount: number;
  tone: ToneName;
}

/** Horizontal bars leave room for a full label and an exact amount at any text size. */
function AmountBars({ bars }: { bars: AmountBar[] }) {
  const isLargeText = useIsLargeText();
  const maximum = Math.max(...bars.map(bar => bar.amount));
  return (
    <Card testID="money-answer" style={styles.card}>
      {bars.map(({ label, amount, tone }) => (
        <View key={label} accessible style={styles.bar}>
          <View style={!isLargeText && styles.labels}>
            <Text variant="footnote" style={styles.label}>
              {label}
            </Text>
            <Text variant="label">{formatCurrency(amount)}</Text>
          </View>
          <View aria-hidden>
            <ProgressBar value={amount} maximum={maximum} tone={tone} />
          </View>
        </View>
      ))}
    </Card>
  );
}

export function CategoriesAnswer({ attachment }: AttachmentProps<'moneyCategories'>) {
  const { t } = useTranslation();
  const bars = attachment.categoryTotals.map(({ amount, category }) => ({
    label: t(`category.${category}`),
    amount,
    tone: category,
  }));
  return <AmountBars bars={bars} />;
}

export function PeriodsAnswer({ attachment }: AttachmentProps<'moneyPeriods'>) {
  // The labels depend on the locale.
  useTranslation();
  const bars = attachment.periodTotals.map(({ amount, firstDay, lastDay }) => ({
    label: formatPeriodLabel(firstDay, lastDay),
    amount,
    tone: 'money' as const,
  }));
  return <AmountBars bars={bars} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing[3] },
  bar: { gap: spacing[1] },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing[2] },
  label: { flexGrow: 1 },
});
