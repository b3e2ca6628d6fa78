import type { TFunction } from 'i18next';

import { formatCurrency } from '../../format';
import type { SplitValues } from './queries';

export function countPaidMembers({ members }: SplitValues): number {
  return members.filter(member => member.paid).length;
}

export function describeGroup({ members, mode }: SplitValues, t: TFunction): string {
  return `${t('splits.memberCount', { count: members.length })} · ${t(`splits.modes.${mode}`)}`;
}

export function describeProgress(split: SplitValues, t: TFunction): string {
  const paidCount = countPaidMembers(split);
  const memberCount = split.members.length;
  return paidCount === memberCount
    ? t('splits.finished')
    : t('splits.progress', { paidCount, memberCount });
}

export function describeMember(split: SplitValues, index: number, t: TFunction): string {
  if (index === split.payerIndex) return t('splits.paidBill');
  return t(split.members[index]?.paid ? 'splits.paid' : 'splits.unpaid');
}

export function describeUnassignedAmount(amount: number, t: TFunction): string {
  if (amount === 0) return t('splits.sharesMatchTotal');
  const key = amount > 0 ? 'splits.sharesBelowTotal' : 'splits.sharesAboveTotal';
  return t(key, { amount: formatCurrency(Math.abs(amount)) });
}

/** The text for the share sheet. */
export function buildSplitSummary(split: SplitValues, t: TFunction): string {
  const memberLines = split.members.map(
    ({ name, share }, index) =>
      `• ${name}: ${formatCurrency(share)} (${describeMember(split, index, t)})`
  );
  return [
    `${split.title}: ${formatCurrency(split.total)}`,
    describeGroup(split, t),
    ...memberLines,
  ].join('\n');
}
