import type { BillingPlatform } from '../native';
import type { Subscription } from './queries';

/** The store whose suspended purchase could be charged in addition to a new one on this device. */
export function findSuspendedPlatform(
  { status, suspendedPlatforms }: Subscription,
  devicePlatform: BillingPlatform
): BillingPlatform | undefined {
  // The device's store resolves its own pending purchase or late renewal in the payment sheet.
  const needsUserAction = status === 'paused' || status === 'billing_retry';
  return suspendedPlatforms.find(platform => needsUserAction || platform !== devicePlatform);
}
