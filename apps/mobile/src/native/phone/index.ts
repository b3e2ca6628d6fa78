import { randomUUID } from 'expo-crypto';

import type { Billing } from '../billing';
import type { Services } from '../services';
import { createPhoneFileSharer } from './fileSharer';
import { createKeychainTokenStore } from './keychainTokenStore';
import { createNetInfoMonitor } from './netInfoMonitor';
import { createPhoneNotifier } from './notifier';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { PhoneGradient } from './PhoneGradient';
import { createPhonePhotoDevice } from './photoDevice';
import { createPhoneSpeechRecognizer } from './speechRecognizer';
import { createSqliteDatabase } from './sqliteDatabase';

export function createPhoneServices(apiUrl: string, billing: Billing): Services {
  return {
    apiUrl,
    billing,
    database: createSqliteDatabase(),
    fetch: (request, options) => fetch(request, options),
    fileSharer: createPhoneFileSharer(),
    generateId: randomUUID,
    networkMonitor: createNetInfoMonitor(apiUrl),
    notifier: createPhoneNotifier(),
    openSocket: url => new WebSocket(url),
    photoDevice: createPhonePhotoDevice(),
    speechRecognizer: createPhoneSpeechRecognizer(),
    tokenStore: createKeychainTokenStore(),
    DateTimePicker: PhoneDateTimePicker,
    Gradient: PhoneGradient,
  };
}
