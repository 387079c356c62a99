import { requireOptionalNativeModule } from 'expo';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../services';

/** Implemented in `modules/storage-flush`, for Android only. */
interface StorageFlushModule {
  flushStore(fileName: string): Promise<void>;
}

const storageFlush = requireOptionalNativeModule<StorageFlushModule>('StorageFlush');

const DISK_FULL_CODE = 'ERR_DISK_FULL';

/**
 * Rejects only on a full disk, which the user can fix. Any other failure might recur on every call
 * and block printing and sync, although the kernel still writes the pages within about 30 s.
 */
async function flushStore(fileName: string): Promise<void> {
  try {
    await storageFlush?.flushStore(fileName);
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === DISK_FULL_CODE) throw error;
    console.warn(`Could not flush the store: fileName=${fileName}`, error);
  }
}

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
    flush: () => flushStore(fileName),
  };
}
