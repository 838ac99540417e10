import EncryptedStorage from 'react-native-encrypted-storage';

import type { Secrets } from './types';

export const secrets: Secrets = {
  get: async (key) => (await EncryptedStorage.getItem(key)) ?? null,
  set: (key, value) => EncryptedStorage.setItem(key, value),
  remove: (key) => EncryptedStorage.removeItem(key),
};
