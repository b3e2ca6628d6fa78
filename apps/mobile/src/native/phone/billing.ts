import type { Billing } from '../billing';

export function createPhoneBilling(): Billing {
  return {};
}
