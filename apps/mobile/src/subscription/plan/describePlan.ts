import type { TFunction } from 'i18next';

import { formatFullDate, toLocalDate } from '../../format';
import type { Subscription } from '../queries';

export function formatInstantDate(instant: string): string {
  return formatFullDate(toLocalDate(new Date(instant)));
}

/** `premiumUntil` is the fallback while the subscription has not loaded. */
export function describeRenewal(
  subscription: Subscription | undefined,
  premiumUntil: string | null,
  t: TFunction
): string {
  if (subscription?.status !== 'active' || !subscription.expiresAt) {
    return premiumUntil
      ? t('subscription.manage.activeUntil', { date: formatInstantDate(premiumUntil) })
      : '';
  }
  const date = formatInstantDate(subscription.expiresAt);
  if (!subscription.willRenew) return t('subscription.manage.ends', { date });
  return subscription.nextPlan
    ? t(`subscription.manage.changesTo.${subscription.nextPlan}`, { date })
    : t('subscription.manage.renews', { date });
}

export function findPaymentProblem({ hasPaymentProblem, status }: Subscription) {
  if (status === 'paused') return 'paused';
  if (!hasPaymentProblem) return null;
  return status === 'billing_retry' ? 'suspended' : 'gracePeriod';
}
