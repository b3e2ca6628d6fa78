import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { IconButton, Screen, ScreenHeader } from '@xomnho/design';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalMonth, useToday, type LocalMonth } from '../format';
import { MonthSwitcher, TransactionEditor, TransactionsView, type Transaction } from '../money';

type MoneyScreenProps = BottomTabScreenProps<
  { money: { month?: LocalMonth } | undefined },
  'money'
>;

export function MoneyScreen({ navigation, route }: MoneyScreenProps) {
  const { t } = useTranslation();
  const currentMonth = getLocalMonth(useToday());
  const month = route.params?.month ?? currentMonth;
  const [editorTarget, setEditorTarget] = useState<Transaction | 'new' | null>(null);
  // The current month is stored as undefined, so that the screen follows a change of month.
  const selectMonth = (value: LocalMonth) =>
    navigation.setParams({ month: value === currentMonth ? undefined : value });
  const addTransaction = () => setEditorTarget('new');

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.tab.money')}
          actions={
            <>
              <MonthSwitcher month={month} onChange={selectMonth} />
              <IconButton
                icon={Plus}
                variant="primary"
                label={t('money.addTransaction')}
                onPress={addTransaction}
              />
            </>
          }
        />
      }
    >
      <TransactionsView key={month} month={month} onAdd={addTransaction} onEdit={setEditorTarget} />
      {editorTarget && (
        <TransactionEditor
          transaction={editorTarget === 'new' ? undefined : editorTarget}
          month={month}
          onSaved={selectMonth}
          onClose={() => setEditorTarget(null)}
        />
      )}
    </Screen>
  );
}
