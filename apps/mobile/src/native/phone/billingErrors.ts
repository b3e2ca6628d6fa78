import { BillingError, type BillingErrorCode } from '../billing';

const ERROR_CODES_BY_NATIVE_CODE: Partial<Record<string, BillingErrorCode>> = {
  // `getErrorCode` in StoreKitBilling.swift
  networkError: 'store_unreachable',
  productUnavailable: 'offer_unavailable',
  purchaseNotAllowed: 'not_allowed',
  userCancelled: 'cancelled',
  // Play's `BillingResponseCode`
  '-2': 'not_allowed', // FEATURE_NOT_SUPPORTED
  '-1': 'store_unreachable', // SERVICE_DISCONNECTED
  '1': 'cancelled', // USER_CANCELED
  '2': 'store_unreachable', // SERVICE_UNAVAILABLE
  '3': 'not_allowed', // BILLING_UNAVAILABLE
  '4': 'offer_unavailable', // ITEM_UNAVAILABLE
  '7': 'already_owned', // ITEM_ALREADY_OWNED
  '12': 'store_unreachable', // NETWORK_ERROR
};

export function convertToBillingError(error: unknown): BillingError {
  if (error instanceof BillingError) {
    return error;
  }
  const nativeCode = error instanceof Error && 'code' in error ? String(error.code) : 'none';
  return new BillingError(
    ERROR_CODES_BY_NATIVE_CODE[nativeCode] ?? 'unknown',
    `Store call failed with code ${nativeCode}: ${String(error)}`
  );
}
