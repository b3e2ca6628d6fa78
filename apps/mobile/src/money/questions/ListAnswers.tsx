import { Card, InitialAvatar, spacing, Text } from '@xomnho/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber, getLocalMonth } from '../../format';
import type { AttachmentProps } from '../../records';
import { BudgetRow } from '../budgets/BudgetRow';
import { AmountRow } from '../components/AmountRow';
import { TransactionRow } from '../transactions/TransactionRow';
import { useOpenMoneyTab } from '../useOpenMoneyTab';

function AnswerList({ omittedCount, children }: { omittedCount: number; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card variant="list" testID="money-answer">
      {children}
      {omittedCount > 0 && (
        <Text variant="footnote" color="textMuted" align="center" style={styles.omitted}>
          {t('money.answers.omitted', { formattedCount: formatNumber(omittedCount) })}
        </Text>
      )}
    </Card>
  );
}

export function TransactionsAnswer({ attachment }: AttachmentProps<'moneyTransactions'>) {
  const openMoneyTab = useOpenMoneyTab();
  return (
    <AnswerList omittedCount={attachment.omittedCount}>
      {attachment.transactions.map(transaction => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          onPress={() => openMoneyTab('transactions', getLocalMonth(transaction.occurredOn))}
        />
      ))}
    </AnswerList>
  );
}

export function DebtsAnswer({ attachment }: AttachmentProps<'moneyDebts'>) {
  const { t } = useTranslation();
  const openMoneyTab = useOpenMoneyTab();
  return (
    <AnswerList omittedCount={attachment.omittedCount}>
      {attachment.counterpartyTotals.map(({ counterparty, direction, remainingAmount }) => (
        <AmountRow
          key={`${direction}:${counterparty}`}
          leading={<InitialAvatar name={counterparty} />}
          title={counterparty}
          subtitle={t(`debts.totals.${direction}`)}
          amount={remainingAmount}
          amountColor={direction === 'owed' ? 'accentText' : 'text'}
          onPress={() => openMoneyTab('debts')}
        />
      ))}
    </AnswerList>
  );
}

export function SharesAnswer({ attachment }: AttachmentProps<'moneyShares'>) {
  const openMoneyTab = useOpenMoneyTab();
  return (
    <AnswerList omittedCount={attachment.omittedCount}>
      {attachment.shares.map(({ name, share, title }, index) => (
        <AmountRow
          key={index}
          leading={<InitialAvatar name={name} />}
          title={name}
          subtitle={title}
          amount={share}
          onPress={() => openMoneyTab('splits')}
        />
      ))}
    </AnswerList>
  );
}

export function BudgetsAnswer({ attachment }: AttachmentProps<'moneyBudgets'>) {
  const openMoneyTab = useOpenMoneyTab();
  return (
    <View testID="money-answer" style={styles.budgets}>
      {attachment.budgets.map(budget => (
        <BudgetRow
          key={budget.id}
          budget={budget}
          pace={null}
          onPress={() => openMoneyTab('budgets', budget.month)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  omitted: { paddingVertical: spacing[3] },
  // Cancels the top margin of the first BudgetRow.
  budgets: { marginTop: -spacing[3] },
});
