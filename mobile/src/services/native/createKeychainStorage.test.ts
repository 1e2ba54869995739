import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { createMemoryStorage } from '../../testing/createMemoryStorage';
import { createKeychainStorage } from './createKeychainStorage';

const mockEntriesByService = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(async ({ service }) => mockEntriesByService.get(service) ?? false),
  setGenericPassword: jest.fn(async (username, password, { service }) =>
    mockEntriesByService.set(service, { username, password }),
  ),
  resetGenericPassword: async ({ service }) => mockEntriesByService.delete(service),
}));

let storage;

beforeEach(async () => {
  mockEntriesByService.clear();
  storage = createKeychainStorage(createMemoryStorage());
  await storage.setItem('authUser', 'token');
});

test('writes an entry that stays on this device and needs no biometric prompt', () => {
  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('writing and removing one key does not change another', async () => {
  await storage.setItem('availabilityProbe', '1');
  await storage.removeItem('availabilityProbe');

  expect(await storage.getItem('availabilityProbe')).toBeNull();
  expect(await storage.getItem('authUser')).toBe('token');
});

test('deletes an entry of an earlier installation', async () => {
  const reinstalledStorage = createKeychainStorage(createMemoryStorage());

  expect(await reinstalledStorage.getItem('authUser')).toBeNull();
  expect(mockEntriesByService.size).toBe(0);
});

test('returns null for an entry that cannot be decrypted', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Decryption failed.'));

  expect(await storage.getItem('authUser')).toBeNull();
});
