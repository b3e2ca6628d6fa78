import type { TFunction } from 'i18next';

import { formatFullDate, toLocalDate } from '../../format';
import type { BillingPlatform } from '../../native';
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

interface PaymentProblem {
  kind: 'gracePeriod' | 'paused' | 'secondPlan' | 'suspended';
  /** The store in which the user resolves it. */
  platform: BillingPlatform;
}

export function findPaymentProblem(subscription: Subscription): PaymentProblem | null {
  const { hasPaymentProblem, platform, status, suspendedPlatforms } = subscription;
  if (!platform) return null;
  if (status === 'paused') return { kind: 'paused', platform };
  if (status === 'billing_retry') return { kind: 'suspended', platform };
  if (hasPaymentProblem) return { kind: 'gracePeriod', platform };
  const secondPlatform = suspendedPlatforms.find(candidate => candidate !== platform);
  return secondPlatform ? { kind: 'secondPlan', platform: secondPlatform } : null;
}
