import { useEffect } from 'react';

import type {
  CameraPermission,
  PickedFile,
  ScannerViewProps,
  Services,
  SettingsPage,
  SharedFile,
} from '@/services/services';
import { createPrinterSimulation } from '@dev/printer/printer-simulation';

import { getRandomBytes } from './factories';
import type { FakeApi } from './fake-api';
import { MemoryStore } from './memory-store';

export type TestDevice = ReturnType<typeof createTestDevice>;

/** A phone's hardware and storage, which outlive an app restart. Tests set `state` directly. */
export function createTestDevice(api: FakeApi) {
  const stores = new Map<string, MemoryStore>();
  const secrets = new Map<string, string>();
  const network = api.createNetwork();
  const { printer, bluetooth, sunmi } = createPrinterSimulation();
  const state = {
    clockOffsetMs: 0,
    cameraPermission: 'granted' as CameraPermission,
    cameraPermissionAnswer: 'granted' as CameraPermission,
    /** The props of the mounted camera view; null while the camera is off. */
    scanner: null as ScannerViewProps | null,
    pickedDate: null as string | null,
    pickedFile: null as PickedFile | null,
    sharedFiles: [] as SharedFile[],
    sharedPdfs: [] as { name: string; html: string }[],
    openedSettingsPages: [] as SettingsPage[],
  };

  function ScannerView(props: ScannerViewProps) {
    useEffect(() => {
      state.scanner = props;
      return () => void (state.scanner = null);
    }, [props]);
    return null;
  }

  function openStore(storeId: string): MemoryStore {
    const store = stores.get(storeId) ?? new MemoryStore();
    stores.set(storeId, store);
    return store;
  }

  const services: Services = {
    config: { apiUrl: 'https://api.test', googleClientId: 'test-client', appVersion: '1.0.0' },
    clock: { getNow: () => new Date(Date.now() + state.clockOffsetMs) },
    getRandomBytes,
    openStore,
    secrets: {
      getSecret: async (key) => secrets.get(key) ?? null,
      setSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    network,
    authBrowser: { openAuthSession: async () => null },
    camera: {
      getPermission: async () => state.cameraPermission,
      requestPermission: async () => (state.cameraPermission = state.cameraPermissionAnswer),
      ScannerView,
    },
    datePicker: { pickDate: async () => state.pickedDate },
    files: {
      pickFile: async () => state.pickedFile,
      shareFile: async (file) => void state.sharedFiles.push(file),
      sharePdf: async (name, html) => void state.sharedPdfs.push({ name, html }),
    },
    system: {
      getLanguage: () => 'en',
      openSettings: async (page) => void state.openedSettingsPages.push(page),
      setColorScheme: () => undefined,
    },
    bluetooth,
    sunmi,
    // Required on use: loading CanvasKit takes about a second.
    loadRasterizerResources: () =>
      jest.requireActual('./rasterizer-resources').loadRasterizerResources(),
  };

  return { services, state, stores, secrets, openStore, network, printer, bluetooth, sunmi };
}
