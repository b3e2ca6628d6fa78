import { constraints } from '../../api';
import { formatNumber } from '../../format';
import { parseAmount, requireAmount } from '../../forms';
import type { SplitValues } from './queries';

export const splitLimits = constraints.SplitPayloadRequest;
export const memberLimits = constraints.SplitMemberRequest;

/** Amounts are the typed text. */
export interface SplitFormValues extends Pick<SplitValues, 'title' | 'mode' | 'payerIndex'> {
  total: string;
  members: { name: string; share: string; paid: boolean }[];
}

export type InitialSplitValues = Omit<SplitValues, 'total'> & { total?: number };

export function buildFormValues({
  title,
  total,
  mode,
  payerIndex,
  members,
}: InitialSplitValues): SplitFormValues {
  return {
    title,
    total: formatNumber(total ?? ''),
    mode,
    payerIndex,
    members: members.map(({ name, share, paid }, index) => ({
      name,
      share: formatNumber(share),
      // The payer's `paid` is derived from payerIndex, so it must not persist after a change of payer.
      paid: paid && index !== payerIndex,
    })),
  };
}

function parseTotal({ total }: SplitFormValues): number {
  return parseAmount(total, splitLimits.total).amount ?? 0;
}

/** Previews the shares while the user types. The server computes equal shares again on save. */
export function listShares(values: SplitFormValues): number[] {
  const { members, mode } = values;
  if (mode === 'custom') {
    return members.map(({ share }) => parseAmount(share, memberLimits.share).amount ?? 0);
  }
  const total = parseTotal(values);
  const remainder = total % members.length;
  const share = (total - remainder) / members.length;
  return members.map((_, index) => (index === 0 ? share + remainder : share));
}

/** Negative when the shares exceed the total. */
export function getUnassignedAmount(values: SplitFormValues): number {
  return listShares(values).reduce((amount, share) => amount - share, parseTotal(values));
}

export function buildSplitValues(values: SplitFormValues): SplitValues {
  const shares = listShares(values);
  return {
    ...values,
    title: values.title.trim(),
    total: requireAmount(values.total, splitLimits.total),
    members: values.members.map(({ name, paid }, index) => ({
      name: name.trim(),
      share: shares[index] ?? 0,
      paid: paid || index === values.payerIndex,
    })),
  };
}
