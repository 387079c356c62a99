import { type NativeModule, requireOptionalNativeModule } from 'expo';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type {
  BluetoothAdapterState,
  BluetoothDevice,
  BluetoothPermission,
  BluetoothPurpose,
  BluetoothTransport,
} from '@/services/bluetooth-transport';

type BluetoothPrinterEvents = { onDeviceFound(device: BluetoothDevice): void };

/** Implemented in `modules/bluetooth-printer`. */
declare class BluetoothPrinterModule extends NativeModule<BluetoothPrinterEvents> {
  getAdapterState(): Promise<BluetoothAdapterState>;
  isLocationEnabled(): Promise<boolean>;
  getPairedDevices(): Promise<BluetoothDevice[]>;
  discoverDevices(): Promise<void>;
  cancelDiscovery(): Promise<void>;
  pairDevice(address: string): Promise<boolean>;
  connect(address: string): Promise<void>;
  write(address: string, bytes: Uint8Array): Promise<void>;
  read(address: string): Promise<Uint8Array>;
  waitFor(durationMs: number): Promise<void>;
  disconnect(address: string): void;
}

const ANDROID_12_API_LEVEL = 31;

function hasNearbyDevicePermissions(): boolean {
  return Number(Platform.Version) >= ANDROID_12_API_LEVEL;
}

function getRuntimePermissions(purpose: BluetoothPurpose): Permission[] {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  // One dialog grants both, and pairing has to cancel discovery, which needs BLUETOOTH_SCAN.
  if (hasNearbyDevicePermissions()) return [BLUETOOTH_CONNECT, BLUETOOTH_SCAN];
  return purpose === 'scan' ? [ACCESS_FINE_LOCATION] : [];
}

async function hasPermission(purpose: BluetoothPurpose): Promise<boolean> {
  const grants = await Promise.all(
    getRuntimePermissions(purpose).map((permission) => PermissionsAndroid.check(permission)),
  );
  return grants.every(Boolean);
}

async function requestPermission(purpose: BluetoothPurpose): Promise<BluetoothPermission> {
  if (await hasPermission(purpose)) return 'granted';
  const results = Object.values(
    await PermissionsAndroid.requestMultiple(getRuntimePermissions(purpose)),
  );
  if (results.includes('never_ask_again')) return 'blocked';
  return results.includes('denied') ? 'denied' : 'granted';
}

/** Without the native module, as on iOS, the adapter state is `unsupported`. */
export function createBluetoothTransport(): BluetoothTransport {
  const nativeModule = requireOptionalNativeModule<BluetoothPrinterModule>('BluetoothPrinter');

  function getModule(): BluetoothPrinterModule {
    if (!nativeModule) throw new Error('Native module BluetoothPrinter is not in this build');
    return nativeModule;
  }

  return {
    getAdapterState: async () => nativeModule?.getAdapterState() ?? 'unsupported',
    hasPermission,
    requestPermission,
    needsLocationEnabled: async () =>
      !hasNearbyDevicePermissions() && !(await getModule().isLocationEnabled()),
    getPairedDevices: async () => getModule().getPairedDevices(),
    async discoverDevices(onDeviceFound) {
      const subscription = getModule().addListener('onDeviceFound', onDeviceFound);
      try {
        await getModule().discoverDevices();
      } finally {
        subscription.remove();
      }
    },
    cancelDiscovery: async () => nativeModule?.cancelDiscovery(),
    pairDevice: async (address) => getModule().pairDevice(address),
    connect: async (address) => getModule().connect(address),
    write: async (address, bytes) => getModule().write(address, bytes),
    read: async (address) => getModule().read(address),
    waitFor: async (durationMs) => getModule().waitFor(durationMs),
    disconnect: (address) => nativeModule?.disconnect(address),
  };
}
