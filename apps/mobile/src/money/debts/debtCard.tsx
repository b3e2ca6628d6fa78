import { InitialAvatar } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import UserRound from 'lucide-react-native/icons/user-round';

import { formatDayWithName } from '../../format';
import { createAmountCard } from '../chat/createAmountCard';
import { DebtFormSheet } from './DebtFormSheet';
import { DEBTS_QUERY_KEY } from './queries';

export const debtCard = createAmountCard<'debt'>({
  icon: HandCoins,
  segment: 'debts',
  queryKey: DEBTS_QUERY_KEY,
  Form: DebtFormSheet,
  describePayload: ({ amount, counterparty, direction, dueOn }, t) => ({
    heading: t(`debts.sections.${direction}`),
    amount,
    fields: [
      { icon: UserRound, label: t('debts.counterparty'), value: counterparty },
      {
        icon: Calendar,
        label: t('debts.dueOn'),
        value: dueOn ? formatDayWithName(dueOn) : t('debts.noDueDate'),
      },
    ],
    savedRow: {
      leading: <InitialAvatar name={counterparty} />,
      title: counterparty,
      subtitle: t(`debts.sections.${direction}`),
    },
  }),
});
