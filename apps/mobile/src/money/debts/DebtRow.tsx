import { Checkbox, InitialAvatar } from '@xomnho/design';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../format';
import { useSession } from '../../session';
import { AmountRow } from '../components/AmountRow';
import { useRowMutation } from '../useRowMutation';
import {
  describeDebtStatus,
  describeRepaidAmount,
  getDebtSection,
  isDueSoon,
} from './describeDebt';
import { updateDebt, type Debt } from './queries';

const AMOUNT_COLORS = { owed: 'accentText', owe: 'text', settled: 'textSubtle' } as const;

interface DebtRowProps {
  debt: Debt;
  onPress: (debtId: string) => void;
}

export function DebtRow({ debt, onPress }: DebtRowProps) {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const settlement = useRowMutation((settled: boolean) =>
    updateDebt(session, debt.id, { settled })
  );
  return (
    <AmountRow
      testID="debt-row"
      leading={<InitialAvatar name={debt.counterparty} />}
      title={debt.counterparty}
      subtitle={describeDebtStatus(debt, today, t)}
      subtitleTone={isDueSoon(debt, today) ? 'warning' : undefined}
      isSettled={debt.settled}
      caption={describeRepaidAmount(debt, t)}
      amount={debt.settled ? debt.amount : debt.remainingAmount}
      amountColor={AMOUNT_COLORS[getDebtSection(debt)]}
      trailingControl={
        <Checkbox
          label={t('debts.settledWith', { name: debt.counterparty })}
          checked={settlement.isPending ? settlement.variables : debt.settled}
          disabled={settlement.isPending}
          onChange={settlement.mutate}
        />
      }
      onPress={() => onPress(debt.id)}
    />
  );
}
