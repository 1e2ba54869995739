import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStorage } from '../services';

const INSTALLATION_MARKER_KEY = 'hasWrittenKeychainEntry';

/**
 * Stores each key as its own keychain service, because a service holds one entry.
 * iOS keeps entries after an uninstall; an entry without its marker in `appStorage` is deleted.
 */
export function createKeychainStorage(appStorage: KeyValueStorage): KeyValueStorage {
  const getMarkerKey = (key: string) => `${INSTALLATION_MARKER_KEY}:${key}`;

  async function removeItem(key: string): Promise<void> {
    await resetGenericPassword({ service: key });
  }

  return {
    removeItem,

    async getItem(key) {
      if ((await appStorage.getItem(getMarkerKey(key))) === null) {
        await removeItem(key);
        return null;
      }
      // A rejection, as after an Android Keystore reset, would stop Firebase Auth from starting.
      const entry = await getGenericPassword({ service: key }).catch(() => null);
      return entry ? entry.password : null;
    },

    async setItem(key, value) {
      await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await appStorage.setItem(getMarkerKey(key), 'true');
    },
  };
}
