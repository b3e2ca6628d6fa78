import { AmountText, Card, Character, createThemedStyles, IconTile, Text } from '@xomnho/design';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCurrency } from '../../format';
import type { Direction } from '../categories';
import type { TransactionSummary } from './queries';

interface DirectionTotalProps {
  direction: Direction;
  amount: number;
}

function DirectionTotal({ direction, amount }: DirectionTotalProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isIncome = direction === 'in';
  return (
    <View accessible style={styles.total} testID={`total-${direction}`}>
      <IconTile
        icon={isIncome ? ArrowDownLeft : ArrowUpRight}
        tone={isIncome ? 'accent' : 'money'}
        size={28}
      />
      <View style={styles.totalText}>
        <Text variant="caption" color="textMuted">
          {t(isIncome ? 'money.income' : 'money.expense')}
        </Text>
        <AmountText color={isIncome ? 'accentText' : 'text'} maxWidth={200}>
          {formatCurrency(amount)}
        </AmountText>
      </View>
    </View>
  );
}

interface SummaryCardProps {
  summary: TransactionSummary;
  isCurrentMonth: boolean;
}

export function SummaryCard({ summary, isCurrentMonth }: SummaryCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Without income, the balance would only be the expenses with a minus sign.
  const hasIncome = summary.income > 0;
  const balanceLabel = t(isCurrentMonth ? 'money.currentBalance' : 'money.monthBalance');
  const expenseLabel = t(isCurrentMonth ? 'money.currentExpense' : 'money.monthExpense');
  return (
    <Card tone="money" style={styles.card}>
      <View accessible style={styles.balance} testID="balance">
        <Text variant="label" tone="money">
          {hasIncome ? balanceLabel : expenseLabel}
        </Text>
        <AmountText variant="amount">
          {formatCurrency(hasIncome ? summary.income - summary.expense : summary.expense)}
        </AmountText>
      </View>
      <View style={styles.totals}>
        <DirectionTotal direction="in" amount={summary.income} />
        <DirectionTotal direction="out" amount={summary.expense} />
      </View>
      <Character assistantKey="money" size={84} style={styles.character} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  card: { padding: 10, gap: spacing[1] },
  balance: { minHeight: 72, paddingTop: 2, paddingLeft: 6, paddingRight: 80 },
  character: { position: 'absolute', top: 6, right: 10 },
  // A long amount moves the second total to its own line.
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[2] },
  total: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing[2],
    paddingVertical: spacing[1],
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  totalText: { flexShrink: 1 },
}));
