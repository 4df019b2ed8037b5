import { NativeModules } from 'react-native';

const nativeKeychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
  resetGenericPasswordForOptions: jest.fn(),
};
NativeModules.RNKeychainManager = nativeKeychain;
// The library reads its native module on import.
const { keychain } = require('./keychain');

test('stores a secret for this device only, without a biometric prompt', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue({ service: 'token' });
  await keychain.setSecret('token', 'abc');
  expect(nativeKeychain.setGenericPasswordForOptions).toHaveBeenCalledWith(
    expect.objectContaining({
      service: 'token',
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
    'token',
    'abc'
  );
});

test('rejects when the keychain does not store the secret', async () => {
  nativeKeychain.setGenericPasswordForOptions.mockResolvedValue(false);
  await expect(keychain.setSecret('token', 'abc')).rejects.toThrow('"token"');
});

test('reads a stored secret', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue({ password: 'abc' });
  await expect(keychain.getSecret('token')).resolves.toBe('abc');
});

test('reads a missing secret as null', async () => {
  nativeKeychain.getGenericPasswordForOptions.mockResolvedValue(false);
  await expect(keychain.getSecret('token')).resolves.toBeNull();
});

test('removes only the named secret', async () => {
  await keychain.removeSecret('token');
  expect(nativeKeychain.resetGenericPasswordForOptions).toHaveBeenCalledWith({ service: 'token' });
});
