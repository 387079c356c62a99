import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceSettings, Language } from '@/domain/device-settings';
import { parseObject, writeObject } from '@/local-db/json-store';
import {
  allowNull,
  isBoolean,
  isString,
  matchOneOf,
  type ShapeCheck,
} from '@/local-db/shape-check';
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

const SETTING_SHAPES: Record<keyof DeviceSettings, ShapeCheck> = {
  language: matchOneOf('ne', 'en'),
  nepaliNumberingSystem: matchOneOf('latin', 'devanagari'),
  calendar: matchOneOf('bikram_sambat', 'gregorian'),
  theme: matchOneOf('light', 'dark', 'system'),
  printerType: matchOneOf('bluetooth', 'sunmi', 'none'),
  printerAddress: allowNull(isString),
  printerName: allowNull(isString),
  paperMm: matchOneOf(58, 80),
  imageMode: matchOneOf('raster', 'column'),
  cutsPaper: isBoolean,
};

/** Omits each unreadable setting, so that it takes its default. */
function readSettings(storage: KeyValueStore): Partial<DeviceSettings> {
  const values = parseObject<Record<string, unknown>>(storage.getString(SETTINGS_KEY)) ?? {};
  return Object.fromEntries(
    Object.entries(SETTING_SHAPES)
      .filter(([name, hasShape]) => hasShape(values[name]))
      .map(([name]) => [name, values[name]]),
  );
}

export function createSettingsStore(
  storage: KeyValueStore,
  systemLanguage: Language,
): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,
    language: systemLanguage,
    ...readSettings(storage),
    updateSettings(changes) {
      set(changes);
      writeObject(storage, SETTINGS_KEY, get());
    },
  }));
}
