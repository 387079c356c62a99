import { createAppContainer } from '@/providers/create-app-container';
import type { Services } from '@/services/services';
import { DEVICE_STORE_ID, SETTINGS_KEY } from '@/store/settings.store';
import { startSession } from '@/store/start-session';

import { DEV_CONFIG } from '../dev-config';
import { SIMULATED_PRINTER_SETTINGS } from '../printer/printer-simulation';
import { testAuthBrowser } from '../sign-in/test-auth-browser';
import { usePreviewStore } from './preview.store';
import { CONTROLS_READY_EVENT, type LaunchOptions } from './preview-window';
import { previewCamera } from './stand-ins/camera';
import { previewDatePicker } from './stand-ins/date-picker';
import { previewFiles } from './stand-ins/files';
import { previewNetwork } from './stand-ins/network';
import { createPreviewPrinter } from './stand-ins/printer';
import { loadRasterizerResources } from './stand-ins/rasterizer-resources';
import { openPreviewStore, previewSecrets } from './stand-ins/storage';
import { previewClock, previewSystem } from './stand-ins/system';

const DEFAULT_LAUNCH_OPTIONS: LaunchOptions = {
  apiUrl: DEV_CONFIG.apiUrl,
  settings: {},
  switches: {},
  isPrinterPaired: true,
  sessionGrant: null,
};

async function prepareFirstLaunch(services: Services, options: LaunchOptions): Promise<void> {
  const deviceStore = services.openStore(DEVICE_STORE_ID);
  if (deviceStore.getString(SETTINGS_KEY) !== undefined) return;
  const printerSettings = options.isPrinterPaired ? SIMULATED_PRINTER_SETTINGS : {};
  deviceStore.set(SETTINGS_KEY, JSON.stringify({ ...printerSettings, ...options.settings }));
  if (options.sessionGrant) await startSession(createAppContainer(services), options.sessionGrant);
}

/** Builds the browser's stand-ins and publishes their controls as `window.salpatPreview`. */
export async function createPreviewServices(): Promise<Services> {
  const launchOptions = window.salpatLaunchOptions ?? DEFAULT_LAUNCH_OPTIONS;
  const simulation = createPreviewPrinter(launchOptions.isPrinterPaired);
  const services: Services = {
    config: { ...DEV_CONFIG, apiUrl: launchOptions.apiUrl },
    clock: previewClock,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    openStore: openPreviewStore,
    secrets: previewSecrets,
    network: previewNetwork,
    authBrowser: testAuthBrowser,
    camera: previewCamera,
    datePicker: previewDatePicker,
    files: previewFiles,
    system: previewSystem,
    bluetooth: simulation.bluetooth,
    sunmi: simulation.sunmi,
    loadRasterizerResources,
  };
  await prepareFirstLaunch(services, launchOptions);

  window.salpatPreview = { ...simulation, store: usePreviewStore };
  window.parent.dispatchEvent(new Event(CONTROLS_READY_EVENT));
  return services;
}
