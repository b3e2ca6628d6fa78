import { IconTile } from '@xomnho/design';
import type { TFunction } from 'i18next';
import Scale from 'lucide-react-native/icons/scale';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wallet from 'lucide-react-native/icons/wallet';

import { formatCurrency } from '../../format';
import { createAmountCard } from '../chat/createAmountCard';
import { describeGroup } from './describeSplit';
import { SPLITS_QUERY_KEY, type SplitValues } from './queries';
import { SplitFormSheet } from './SplitFormSheet';

function describeShares({ members, mode }: SplitValues, t: TFunction): string {
  const shares = members.map(member => member.share);
  const minimum = formatCurrency(Math.min(...shares));
  const maximum = formatCurrency(Math.max(...shares));
  if (minimum === maximum) return minimum;
  // Equal shares differ only by the remainder.
  return mode === 'equal' ? `≈\u00a0${minimum}` : t('splits.shareRange', { minimum, maximum });
}

export const splitCard = createAmountCard<'split'>({
  icon: UsersRound,
  segment: 'splits',
  queryKey: SPLITS_QUERY_KEY,
  Form: SplitFormSheet,
  describePayload: (split, t) => ({
    heading: describeGroup(split, t),
    amount: split.total,
    fields: [
      { icon: TextAlignStart, label: t('splits.name'), value: split.title },
      {
        icon: UsersRound,
        label: t('splits.members'),
        value: split.members.map(member => member.name).join(', '),
      },
      { icon: Scale, label: t('splits.eachShare'), value: describeShares(split, t) },
      { icon: Wallet, label: t('splits.payer'), value: split.members[split.payerIndex]?.name },
    ],
    savedRow: {
      leading: <IconTile icon={UsersRound} tone="money" />,
      title: split.title,
      subtitle: describeGroup(split, t),
    },
  }),
});
