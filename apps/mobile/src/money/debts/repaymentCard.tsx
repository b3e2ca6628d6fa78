import { InitialAvatar } from '@xomnho/design';
import Calendar from 'lucide-react-native/icons/calendar';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import { formatDayWithName } from '../../format';
import { createAmountCard } from '../chat/createAmountCard';
import { DEBTS_QUERY_KEY } from './queries';
import { RepaymentFormSheet } from './RepaymentFormSheet';

export const repaymentCard = createAmountCard<'debt_repayment'>({
  icon: HandCoins,
  segment: 'debts',
  queryKey: DEBTS_QUERY_KEY,
  Form: RepaymentFormSheet,
  describePayload: ({ amount, counterparty, direction, paidOn }, t) => ({
    heading: t(`debts.repaymentTitles.${direction}`, { name: counterparty }),
    amount,
    fields: [{ icon: Calendar, label: t('debts.paidOn'), value: formatDayWithName(paidOn) }],
    savedRow: {
      leading: <InitialAvatar name={counterparty} />,
      title: counterparty,
      subtitle: t(`debts.repaid.${direction}`),
    },
  }),
});
