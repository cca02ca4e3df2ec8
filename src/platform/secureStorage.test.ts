import {getGenericPassword, resetGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createSecureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
}));

const reportError = jest.fn();
const secureStorage = createSecureStorage({reportError});

test.each([
  [{password: 'token'}, 'token'],
  [false, null],
])('reads the keychain result %j as %j', async (credentials, expectedValue) => {
  jest.mocked(getGenericPassword).mockResolvedValue(credentials);

  expect(await secureStorage.getItem('session')).toBe(expectedValue);
});

test('reports an undecryptable value and treats it as missing', async () => {
  const error = new Error('Decryption failed');
  jest.mocked(getGenericPassword).mockRejectedValue(error);

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(reportError).toHaveBeenCalledWith(error);
});

test('stores a value on this device only, without a biometric prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({service: 'session'});

  await secureStorage.setItem('session', 'token');

  expect(setGenericPassword).toHaveBeenLastCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(secureStorage.setItem('session', 'token')).rejects.toThrow('key "session"');
});

test('removes the value of one key', async () => {
  await secureStorage.removeItem('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({service: 'session'});
});
