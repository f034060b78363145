import EncryptedStorage from 'react-native-encrypted-storage';
import type { KeyValueStorage } from '../types/platform';

export const encryptedStorage: KeyValueStorage = {
  // For a missing key iOS resolves with nil, which JavaScript receives as undefined.
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,
  setItem: (key, value) => EncryptedStorage.setItem(key, value),
};
