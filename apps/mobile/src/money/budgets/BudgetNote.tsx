import { createThemedStyles, ProgressBar, Text } from '@xomnho/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatMonth } from '../../format';
import type { AttachmentProps } from '../../records';
import { formatSpentAmount, formatSpentPercent, getBudgetTone } from './describeBudget';

export function BudgetNote({ attachment: { budget } }: AttachmentProps<'budgetNote'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = `${t(`category.${budget.category}`)} · ${formatMonth(budget.month, 'short')}`;
  return (
    <View testID="budget-note" style={styles.panel}>
      <View style={styles.titleRow}>
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Text variant="label" tone="warning">
          {formatSpentPercent(budget)}
        </Text>
      </View>
      <ProgressBar
        label={title}
        value={budget.spentAmount}
        maximum={budget.monthlyLimit}
        tone={getBudgetTone(budget)}
        trackColor="surface"
      />
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.6}>
        {formatSpentAmount(budget)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ radius, spacing, tones }) => ({
  panel: {
    marginVertical: 6,
    gap: spacing[1],
    padding: spacing[3],
    borderRadius: radius.md,
    backgroundColor: tones.warning.surface,
  },
  titleRow: { flexDirection: 'row', gap: spacing[2] },
  title: { flex: 1 },
}));
