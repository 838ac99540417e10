import EncryptedStorage from 'react-native-encrypted-storage';

import type { Secrets } from './types';

export const secrets: Secrets = {
  get: async (key) => (await EncryptedStorage.getItem(key)) ?? null,
  set: (key, value) => EncryptedStorage.setItem(key, value),
  async remove(key) {
    // iOS rejects the removal of a missing key.
    if ((await secrets.get(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
