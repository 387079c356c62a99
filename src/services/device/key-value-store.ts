import { requireOptionalNativeModule } from 'expo';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services';

/** Implemented in `modules/storage-flush`, for Android only. */
interface StorageFlushModule {
  flushStore(fileName: string): Promise<void>;
}

const storageFlush = requireOptionalNativeModule<StorageFlushModule>('StorageFlush');

export function openStore(storeId: string): KeyValueStore {
  // MMKV hashes an id that has one of these characters, and `flush` would not find its file.
  const fileName = storeId.replace(/[\\/:*?"<>|]/g, '_');
  // The default strategy discards a whole file that fails its checksum, unsent sales included.
  const storage = createMMKV({ id: fileName, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => storage.getString(key),
    set: (key, value) => storage.set(key, value),
    remove: (key) => void storage.remove(key),
    getAllKeys: () => storage.getAllKeys(),
    flush: async () => storageFlush?.flushStore(fileName),
  };
}
