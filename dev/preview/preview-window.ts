import type { StoreApi } from 'zustand';

import type { DeviceSettings } from '@/domain/device-settings';
import type { SessionGrant } from '@/services/api/accounts-api';

import type { PrinterSimulation } from '../printer/printer-simulation';
import type { PreviewState, PreviewSwitches } from './preview.store';

/** What the panel and the end-to-end tests may change around the running app. */
export interface PreviewControls extends PrinterSimulation {
  store: StoreApi<PreviewState>;
}

/** Set by the end-to-end tests before the page loads. */
export interface LaunchOptions {
  apiUrl: string;
  /** The remaining options apply to the first launch only. */
  settings: Partial<DeviceSettings>;
  switches: Partial<PreviewSwitches>;
  isPrinterPaired: boolean;
  /** Starts the app signed in. */
  sessionGrant: SessionGrant | null;
}

export const CONTROLS_READY_EVENT = 'salpat-preview-ready';

declare global {
  interface Window {
    salpatPreview?: PreviewControls;
    salpatLaunchOptions?: LaunchOptions;
  }
}
