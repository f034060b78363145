import { encryptedStorage } from './encryptedStorage';

jest.mock('react-native-encrypted-storage', () => {
  const values = new Map();
  return {
    getItem: async key => values.get(key),
    setItem: async (key, value) => values.set(key, value),
  };
});

it('returns a stored value', async () => {
  await encryptedStorage.setItem('deviceId', 'device-1');

  expect(await encryptedStorage.getItem('deviceId')).toBe('device-1');
});

it('returns null when iOS resolves with undefined for a missing key', async () => {
  expect(await encryptedStorage.getItem('missingKey')).toBeNull();
});
