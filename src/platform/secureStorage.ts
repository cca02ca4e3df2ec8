import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {CrashReporter, SecureStorage} from './platformServices';

export function createSecureStorage(crashReporter: CrashReporter): SecureStorage {
  return {
    async getItem(key) {
      try {
        const credentials = await getGenericPassword({service: key});
        return credentials ? credentials.password : null;
      } catch (error) {
        // Android cannot decrypt a value whose Keystore key is lost. The user signs in again.
        crashReporter.reportError(error);
        return null;
      }
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`setGenericPassword returned false for key "${key}"`);
      }
    },

    async removeItem(key) {
      await resetGenericPassword({service: key});
    },
  };
}
