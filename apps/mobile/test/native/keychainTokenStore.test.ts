import { Platform } from 'react-native';

import { createKeychainTokenStore } from '../../src/native/phone/keychainTokenStore';

jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ exists: true })), Paths: {} }));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: () => Promise.reject(new Error('Read failed')),
}));

afterEach(() => jest.restoreAllMocks());

test('an unreadable entry on Android loads as signed out', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect(await createKeychainTokenStore().load()).toBeNull();
});

test('a failed read on iOS throws, so that the launch can be retried', async () => {
  await expect(createKeychainTokenStore().load()).rejects.toThrow('Read failed');
});
