import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { IconButton, Screen, ScreenHeader, SegmentedControl, size, spacing } from '@xomnho/design';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocalMonth, useToday, type LocalMonth } from '../format';
import {
  BudgetsView,
  DebtsView,
  MonthSwitcher,
  SplitsView,
  TransactionEditor,
  TransactionsView,
  type MoneySegment,
  type Transaction,
  type UnsentTransaction,
} from '../money';

const SEGMENTS = [
  {
    value: 'transactions',
    labelKey: 'money.transactionsSegment',
    addKey: 'money.addTransaction',
  },
  { value: 'budgets', labelKey: 'budgets.title', addKey: 'budgets.add' },
  { value: 'debts', labelKey: 'debts.title', addKey: 'debts.add' },
  { value: 'splits', labelKey: 'splits.title', addKey: 'splits.add' },
] as const;

type MoneyScreenProps = BottomTabScreenProps<
  { money: { month?: LocalMonth; segment?: MoneySegment } | undefined },
  'money'
>;

export function MoneyScreen({ navigation, route }: MoneyScreenProps) {
  const { t } = useTranslation();
  const currentMonth = getLocalMonth(useToday());
  const month = route.params?.month ?? currentMonth;
  const { value: segment, addKey } =
    SEGMENTS.find(({ value }) => value === route.params?.segment) ?? SEGMENTS[0];
  const [isAdding, setIsAdding] = useState(false);
  const [editedTransaction, setEditedTransaction] = useState<Transaction>();
  const [failedItem, setFailedItem] = useState<UnsentTransaction>();
  // The current month is stored as undefined, so that the screen follows a change of month.
  const selectMonth = (value: LocalMonth) =>
    navigation.setParams({ month: value === currentMonth ? undefined : value });
  const startAdding = () => setIsAdding(true);
  const addProps = { isAdding, onAddingChange: setIsAdding };

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.tab.money')}
          actions={
            <>
              {(segment === 'transactions' || segment === 'budgets') && (
                <MonthSwitcher month={month} onChange={selectMonth} />
              )}
              <IconButton icon={Plus} variant="primary" label={t(addKey)} onPress={startAdding} />
            </>
          }
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('common.tab.money')}
          options={SEGMENTS.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
          value={segment}
          onChange={value => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'transactions' && (
        <TransactionsView
          key={month}
          month={month}
          onAdd={startAdding}
          onEdit={setEditedTransaction}
          onEditFailed={setFailedItem}
        />
      )}
      {segment === 'budgets' && (
        <BudgetsView key={month} month={month} onSaved={selectMonth} {...addProps} />
      )}
      {segment === 'debts' && <DebtsView {...addProps} />}
      {segment === 'splits' && <SplitsView {...addProps} />}
      {segment === 'transactions' && (isAdding || editedTransaction || failedItem) && (
        <TransactionEditor
          transaction={editedTransaction}
          failedItem={failedItem}
          month={month}
          onSaved={selectMonth}
          onClose={() => {
            setIsAdding(false);
            setEditedTransaction(undefined);
            setFailedItem(undefined);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: size.screenPadding, paddingBottom: spacing[2] },
});
