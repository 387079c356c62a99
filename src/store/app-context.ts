import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { OfficeDatabases } from '@/local-db/office-databases';
import type { KeyValueStore, Services } from '@/services/services';

import type { SessionState, SessionStore } from './session.store';
import type { SettingsState, SettingsStore } from './settings.store';

/** What lives as long as the app's process. */
export interface AppContainer {
  services: Services;
  deviceStore: KeyValueStore;
  databases: OfficeDatabases;
  settingsStore: SettingsStore;
  sessionStore: SessionStore;
}

export const AppContext = createContext<AppContainer | null>(null);

export function useApp(): AppContainer {
  const app = useContext(AppContext);
  if (app === null) throw new Error('useApp requires an AppContext provider');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useSettings<Value>(select: (settings: SettingsState) => Value): Value {
  return useStore(useApp().settingsStore, select);
}

export function useHasPrinter(): boolean {
  return useSettings(({ printerType }) => printerType !== 'none');
}

export function useSessionState<Value>(select: (state: SessionState) => Value): Value {
  return useStore(useApp().sessionStore, select);
}
