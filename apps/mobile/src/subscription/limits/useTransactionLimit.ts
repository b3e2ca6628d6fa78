import { useUsage } from '../queries';

export const TRANSACTION_LIMIT_CODE = 'transaction_limit_reached';

/** For the refusal of `addedCount` transactions: whether the limit caused it, and still applies. */
export function useTransactionLimit(
  error: { code: string } | null,
  addedCount = 1
): { isBlocked: boolean; wasRefused: boolean } {
  const { data: usage } = useUsage();
  const wasRefused = error?.code === TRANSACTION_LIMIT_CODE;
  const hasCapacity =
    usage !== undefined &&
    usage.transactionCount + addedCount <= (usage.transactionLimit ?? Infinity);
  return { isBlocked: wasRefused && !hasCapacity, wasRefused };
}
