export interface BluetoothDevice {
  address: string;
  name: string | null;
  /** Android's `BluetoothClass.Device.Major` value. Many printers report a wrong one. */
  majorDeviceClass: number | null;
}

export type BluetoothAdapterState = 'on' | 'off' | 'unsupported';

/** `connect` covers the paired list, pairing and printing; `scan` adds discovery. */
export type BluetoothPurpose = 'connect' | 'scan';

/** `blocked` means denied for good: only the system settings can grant it. */
export type BluetoothPermission = 'granted' | 'denied' | 'blocked';

/** Bluetooth Classic serial connections (SPP), at most one per address. */
export interface BluetoothTransport {
  getAdapterState(): Promise<BluetoothAdapterState>;
  hasPermission(purpose: BluetoothPurpose): Promise<boolean>;
  requestPermission(purpose: BluetoothPurpose): Promise<BluetoothPermission>;
  /** True on Android 11 and older while location is off, when discovery would find nothing. */
  needsLocationEnabled(): Promise<boolean>;
  getPairedDevices(): Promise<BluetoothDevice[]>;
  /** Resolves when discovery ends or is cancelled. A device may be reported more than once. */
  discoverDevices(onDeviceFound: (device: BluetoothDevice) => void): Promise<void>;
  cancelDiscovery(): Promise<void>;
  /** Shows the system's PIN dialog. Resolves with whether the device is paired afterwards. */
  pairDevice(address: string): Promise<boolean>;
  connect(address: string): Promise<void>;
  /** Resolves when the system has accepted the bytes, which may precede their delivery. */
  write(address: string, bytes: Uint8Array): Promise<void>;
  /** Resolves with the bytes received since the last call, without waiting for more. */
  read(address: string): Promise<Uint8Array>;
  /** A delay that keeps running in the background and under the lock screen, unlike `setTimeout`. */
  waitFor(durationMs: number): Promise<void>;
  /** Rejects a pending `connect` or `write` and discards undelivered bytes. Never throws. */
  disconnect(address: string): void;
}
