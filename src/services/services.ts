import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { Language } from '@/domain/device-settings';

import type { BluetoothTransport } from './bluetooth-transport';
import type { RasterizerResources } from './rasterizer-resources';
import type { SunmiTransport } from './sunmi-transport';

export interface AppConfig {
  apiUrl: string;
  googleClientId: string;
  appVersion: string;
}

export interface Clock {
  getNow(): Date;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  /** Throws when the value cannot be stored, as on a full disk. */
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  /** Asks the system to make earlier writes survive a power loss. Rejects only on a full disk. */
  flush(): Promise<void>;
}

export interface SecretStore {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}

export interface AuthBrowser {
  /** Resolves with the URL that the browser returned to, or null when it was dismissed. */
  openAuthSession(url: string, returnUrl: string): Promise<string | null>;
}

/** `blocked` means denied for good: only the system settings can grant it. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface ScannerViewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code. */
  onCodeRead(text: string): void;
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. The camera runs only while the view is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
}

/** Dates are `yyyy-MM-dd`. */
export interface DatePickerOptions {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
}

export interface DatePicker {
  pickDate(options: DatePickerOptions): Promise<string | null>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  appendTo(formData: FormData, fieldName: string): void;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Files {
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
}

export type SettingsPage = 'app' | 'date' | 'bluetooth' | 'location';

export interface System {
  getLanguage(): Language;
  openSettings(page: SettingsPage): Promise<void>;
  /** Overrides the scheme of native views; null follows the system. */
  setColorScheme(scheme: 'light' | 'dark' | null): void;
}

/** Everything that the app takes from the device. The entry point passes it to `AppRoot`. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  getRandomBytes: (byteCount: number) => Uint8Array;
  openStore(storeId: string): KeyValueStore;
  secrets: SecretStore;
  network: Network;
  authBrowser: AuthBrowser;
  camera: Camera;
  datePicker: DatePicker;
  files: Files;
  system: System;
  bluetooth: BluetoothTransport;
  sunmi: SunmiTransport;
  loadRasterizerResources(): Promise<RasterizerResources>;
}
