import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceSettings, Language } from '@/domain/device-settings';
import { parseObject, writeObject } from '@/local-db/json-store';
import type { KeyValueStore } from '@/services/services';

export const DEVICE_STORE_ID = 'device';
export const SETTINGS_KEY = 'settings';

export interface SettingsState extends DeviceSettings {
  updateSettings: (changes: Partial<DeviceSettings>) => void;
}

export type SettingsStore = StoreApi<SettingsState>;

const DEFAULT_SETTINGS: Omit<DeviceSettings, 'language'> = {
  nepaliNumberingSystem: 'devanagari',
  calendar: 'bikram_sambat',
  theme: 'system',
  printerType: 'none',
  printerAddress: null,
  printerName: null,
  paperMm: 58,
  imageMode: 'raster',
  cutsPaper: false,
};

export function createSettingsStore(
  storage: KeyValueStore,
  systemLanguage: Language,
): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,
    language: systemLanguage,
    ...parseObject<DeviceSettings>(storage.getString(SETTINGS_KEY)),
    updateSettings(changes) {
      set(changes);
      writeObject(storage, SETTINGS_KEY, get());
    },
  }));
}
