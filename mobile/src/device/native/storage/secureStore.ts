import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { KeyValueStore, SecureStore } from '../../storage';

const SERVICE = 'app.sameroll.session';
const USERNAME = 'session';
const MARKER_KEY = 'hasWrittenSecret';

/**
 * The iOS keychain survives an uninstall and markerStore does not, so a secret
 * without a marker belongs to an earlier installation.
 */
export function createSecureStore(markerStore: KeyValueStore): SecureStore {
  async function deleteSecret() {
    await resetGenericPassword({ service: SERVICE });
  }

  return {
    deleteSecret,

    async readSecret() {
      if ((await markerStore.getItem(MARKER_KEY)) === null) {
        await deleteSecret();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },

    async writeSecret(secret) {
      await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      await markerStore.setItem(MARKER_KEY, 'true');
    },
  };
}
