// Small values in MMKV, and the tokens in the keychain.

import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import * as SecureStore from 'react-native-keychain';
import { createMMKV } from 'react-native-mmkv';
import type { Keychain, Storage } from '../storage';
import { isAndroid } from './platform';

export const mmkv = createMMKV();

const LARGEST_PAGE_BYTES = 16_384;

export function createStorage(): Storage {
  // Zones show where a rider lives, so MMKV's folder stays out of iCloud.
  if (!isAndroid())
    void mkdir(`${DocumentDirectoryPath}/mmkv`, {
      NSURLIsExcludedFromBackupKey: true,
    });

  return {
    getItem: async key => mmkv.getString(key) ?? null,
    setItem: async (key, value) => mmkv.set(key, value),
    async removeItem(key) {
      mmkv.remove(key);
    },
    async eraseAll() {
      // Clearing cuts the file down to one page, and leaves that page's bytes.
      mmkv.clearAll();
      mmkv.set('blank', ' '.repeat(LARGEST_PAGE_BYTES));
      mmkv.clearAll();
    },
  };
}

const service = 'app.softpedal.tokens';
// The iOS keychain outlives an uninstall. This flag does not.
const HAS_TOKENS = 'hasTokens';

export const keychain: Keychain = {
  async read() {
    if (!mmkv.getBoolean(HAS_TOKENS)) {
      await keychain.clear();
      return null;
    }
    const stored = await SecureStore.getGenericPassword({ service });
    return stored ? JSON.parse(stored.password) : null;
  },
  async write(tokens) {
    // Readable while the phone is locked in a pocket, and never in a backup.
    await SecureStore.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: SecureStore.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: SecureStore.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    mmkv.set(HAS_TOKENS, true);
  },
  async clear() {
    mmkv.remove(HAS_TOKENS);
    await SecureStore.resetGenericPassword({ service });
  },
};
