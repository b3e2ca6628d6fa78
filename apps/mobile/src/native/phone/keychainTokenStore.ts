import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import * as Keychain from 'react-native-keychain';

import type { StoredTokens, TokenStore } from '../tokenStore';

const SERVICE_NAME = 'app.xomnho.tokens';

/**
 * Android's Keystore can lose its key, after which every read fails until the next sign-in writes
 * new tokens. On iOS a read fails only temporarily, such as before the first unlock.
 */
function handleReadError(error: unknown): false {
  if (Platform.OS === 'android') return false;
  throw error;
}

export function createKeychainTokenStore(): TokenStore {
  // iOS keeps Keychain items after an uninstall and deletes files, so tokens without this file
  // belong to an earlier installation.
  const installationMarker = new File(Paths.document, 'installation-marker');

  return {
    async load() {
      if (!installationMarker.exists) {
        await Keychain.resetGenericPassword({ service: SERVICE_NAME });
        installationMarker.create();
      }
      const item = await Keychain.getGenericPassword({ service: SERVICE_NAME }).catch(
        handleReadError
      );
      return item ? (JSON.parse(item.password) as StoredTokens) : null;
    },
    async save(tokens) {
      await Keychain.setGenericPassword(tokens.userId, JSON.stringify(tokens), {
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        service: SERVICE_NAME,
      });
    },
    async clear() {
      await Keychain.resetGenericPassword({ service: SERVICE_NAME });
    },
  };
}
