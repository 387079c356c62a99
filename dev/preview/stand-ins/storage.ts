import { openStore } from '@/services/device/key-value-store';
import type { KeyValueStore, SecretStore } from '@/services/services';

import { usePreviewStore } from '../preview.store';

/** In a browser, MMKV keeps its values in localStorage. */
export function openPreviewStore(storeId: string): KeyValueStore {
  const store = openStore(storeId);
  return {
    ...store,
    set(key, value) {
      if (usePreviewStore.getState().isStorageFull) {
        throw new Error(`Storage is full: storeId=${storeId}, key=${key}`);
      }
      store.set(key, value);
    },
    flush: () => Promise.resolve(),
  };
}

const secrets = openStore('secrets');

export const previewSecrets: SecretStore = {
  getSecret: (key) => Promise.resolve(secrets.getString(key) ?? null),
  setSecret: (key, value) => Promise.resolve(secrets.set(key, value)),
  deleteSecret: (key) => Promise.resolve(secrets.remove(key)),
};
