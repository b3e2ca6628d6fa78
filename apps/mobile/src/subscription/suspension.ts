import { useServices, type BillingPlatform } from '../native';
import { useSubscription, type Subscription } from './queries';

/** The store whose suspended purchase could be charged in addition to a new one on this device. */
export function findSuspendedPlatform(
  { status, suspendedPlatforms }: Subscription,
  devicePlatform: BillingPlatform
): BillingPlatform | undefined {
  // The device's store resolves its own pending purchase or late renewal in the payment sheet.
  const needsUserAction = status === 'paused' || status === 'billing_retry';
  return suspendedPlatforms.find(platform => needsUserAction || platform !== devicePlatform);
}

export function useSuspendedPlatform(): BillingPlatform | undefined {
  const { billing } = useServices();
  const { data: subscription } = useSubscription();
  return subscription && findSuspendedPlatform(subscription, billing.platform);
}
