import {
  AmountText,
  Card,
  Icon,
  InitialAvatar,
  SectionHeader,
  spacing,
  Text,
} from '@xomnho/design';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatCurrency } from '../../format';
import { AmountRow } from '../components/AmountRow';
import type { DebtDirection, DebtSummary } from './queries';

const DIRECTION_APPEARANCES = {
  owed: { icon: ArrowDownLeft, tone: 'accent' },
  owe: { icon: ArrowUpRight, tone: 'food' },
} as const;

interface DirectionTotalProps {
  direction: DebtDirection;
  amount: number;
}

function DirectionTotal({ direction, amount }: DirectionTotalProps) {
  const { t } = useTranslation();
  const { icon, tone } = DIRECTION_APPEARANCES[direction];
  return (
    <Card accessible tone={tone} testID={`debt-total-${direction}`} style={styles.total}>
      <View style={styles.label}>
        <Icon icon={icon} size={16} tone={tone} />
        <Text variant="label" tone={tone}>
          {t(`debts.totals.${direction}`)}
        </Text>
      </View>
      <AmountText variant="title" maxWidth={280}>
        {formatCurrency(amount)}
      </AmountText>
    </Card>
  );
}

interface DebtTotalsProps {
  summary: DebtSummary;
}

export function DebtTotals({ summary }: DebtTotalsProps) {
  const { t } = useTranslation();
  // The row of a person's only debt already shows that person's total.
  const combinedTotals = summary.counterpartyTotals.filter(total => total.debtCount > 1);
  return (
    <>
      <View style={styles.totals}>
        <DirectionTotal direction="owed" amount={summary.owedAmount} />
        <DirectionTotal direction="owe" amount={summary.oweAmount} />
      </View>
      {combinedTotals.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('debts.totalsByPerson')} />
          <Card variant="list">
            {combinedTotals.map(({ counterparty, debtCount, direction, remainingAmount }) => (
              <AmountRow
                key={`${direction}:${counterparty}`}
                testID="counterparty-total"
                leading={<InitialAvatar name={counterparty} />}
                title={counterparty}
                subtitle={`${t(`debts.totals.${direction}`)} · ${t('debts.count', { count: debtCount })}`}
                amount={remainingAmount}
              />
            ))}
          </Card>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long amount moves the second total to its own line.
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[3] },
  total: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  section: { gap: spacing[2] },
});
