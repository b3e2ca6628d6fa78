import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createKeychainTokenStore } from './keychainTokenStore';
import { createNetInfoMonitor } from './netInfoMonitor';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneGradient } from './PhoneGradient';
import { createSqliteDatabase } from './sqliteDatabase';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    database: createSqliteDatabase(),
    fetch: (request, options) => fetch(request, options),
    generateId: randomUUID,
    networkMonitor: createNetInfoMonitor(apiUrl),
    tokenStore: createKeychainTokenStore(),
    DateTimePicker: PhoneDateTimePicker,
    Gradient: PhoneGradient,
  };
}
