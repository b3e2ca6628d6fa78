import { Platform } from 'react-native';

import { type Billing, BillingError } from '../billing';

const rejectCall = () =>
  Promise.reject(new BillingError('store_unreachable', 'The billing module is not registered.'));

export function createPhoneBilling(): Billing {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getOffers: rejectCall,
    purchase: rejectCall,
    restore: rejectCall,
    currentEntitlement: rejectCall,
    getUnfinishedPurchases: rejectCall,
    subscribeToPurchases: () => () => undefined,
    finishTransaction: rejectCall,
    openManagementPage: rejectCall,
  };
}
