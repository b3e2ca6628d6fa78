import type { Billing } from '../../src/native';

export function createDevBilling(): Billing {
  return {} as Billing;
}
