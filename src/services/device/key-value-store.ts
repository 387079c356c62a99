import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services';

export function openStore(storeId: string): KeyValueStore {
  // The default strategy discards a whole file that fails its checksum, unsent sales included.
  const storage = createMMKV({ id: storeId, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    remove: (key) => void storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
    flush: () => Promise.resolve(),
  };
}
