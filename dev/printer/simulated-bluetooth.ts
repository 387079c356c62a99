import { createStore } from 'zustand/vanilla';

import { waitFor } from '@/printing/printers/timers';
import type {
  BluetoothAdapterState,
  BluetoothDevice,
  BluetoothPermission,
  BluetoothTransport,
} from '@/services/bluetooth-transport';

import type { SimulatedPrinter } from './simulated-printer';

const CONNECT_DURATION_MS = 50;
const DISCOVERY_DURATION_MS = 600;
const PAIRING_DURATION_MS = 300;
const LINK_BYTES_PER_MS = 64;

/** Like many cheap printers, it reports the "uncategorized" device class. */
export const SIMULATED_PRINTER_DEVICE: BluetoothDevice = {
  address: '66:22:0A:1B:2C:3D',
  name: 'MPT-II',
  majorDeviceClass: 0x1f00,
};
const HEADSET = { address: '10:4F:A8:00:11:22', name: 'Earbuds', majorDeviceClass: 0x0400 };
const UNNAMED_DEVICE = { address: '5C:F3:70:8B:12:04', name: null, majorDeviceClass: null };
const ALL_DEVICES = [UNNAMED_DEVICE, HEADSET, SIMULATED_PRINTER_DEVICE];

export interface SimulatedBluetoothState {
  adapterState: BluetoothAdapterState;
  /** `undetermined` becomes `granted` when requested; `denied` and `blocked` stay. */
  permission: BluetoothPermission | 'undetermined';
  isLocationOff: boolean;
  findsNothing: boolean;
  failsPairing: boolean;
  pairedAddresses: string[];
  isConnected: boolean;
}

export class SimulatedBluetooth implements BluetoothTransport {
  /** Read with `getState`, flip switches with `setState`, observe with `subscribe` or `useStore`. */
  readonly store = createStore<SimulatedBluetoothState>(() => ({
    adapterState: 'on',
    permission: 'granted',
    isLocationOff: false,
    findsNothing: false,
    failsPairing: false,
    pairedAddresses: [HEADSET.address],
    isConnected: false,
  }));
  /** The printer lost power while connected; the phone notices only at the next write. */
  private isLinkBroken = false;
  private rejectStalledWrite: ((error: Error) => void) | null = null;

  constructor(private readonly printer: SimulatedPrinter) {
    printer.store.subscribe(({ isPoweredOn }) => {
      if (!isPoweredOn) this.isLinkBroken = true;
    });
  }

  waitFor(durationMs: number): Promise<void> {
    return waitFor(durationMs);
  }

  async getAdapterState(): Promise<BluetoothAdapterState> {
    return this.store.getState().adapterState;
  }

  async hasPermission(): Promise<boolean> {
    return this.store.getState().permission === 'granted';
  }

  async requestPermission(): Promise<BluetoothPermission> {
    const current = this.store.getState().permission;
    const permission = current === 'undetermined' ? 'granted' : current;
    this.store.setState({ permission });
    return permission;
  }

  async needsLocationEnabled(): Promise<boolean> {
    return this.store.getState().isLocationOff;
  }

  async getPairedDevices(): Promise<BluetoothDevice[]> {
    this.assertUsable();
    const { pairedAddresses } = this.store.getState();
    return ALL_DEVICES.filter((device) => pairedAddresses.includes(device.address));
  }

  async discoverDevices(onDeviceFound: (device: BluetoothDevice) => void): Promise<void> {
    this.assertUsable();
    await waitFor(DISCOVERY_DURATION_MS / 2);
    const { findsNothing, isLocationOff } = this.store.getState();
    const { isPoweredOn } = this.printer.store.getState();
    if (!findsNothing && !isLocationOff) {
      onDeviceFound(UNNAMED_DEVICE);
      if (isPoweredOn) onDeviceFound(SIMULATED_PRINTER_DEVICE);
    }
    await waitFor(DISCOVERY_DURATION_MS / 2);
  }

  /** Simulated discovery is short enough to run to its end. */
  async cancelDiscovery(): Promise<void> {}

  async pairDevice(address: string): Promise<boolean> {
    this.assertUsable();
    await waitFor(PAIRING_DURATION_MS);
    const { failsPairing, pairedAddresses } = this.store.getState();
    if (!failsPairing) this.store.setState({ pairedAddresses: [...pairedAddresses, address] });
    return !failsPairing;
  }

  async connect(address: string): Promise<void> {
    this.assertUsable();
    await waitFor(CONNECT_DURATION_MS);
    const { isPoweredOn } = this.printer.store.getState();
    if (address !== SIMULATED_PRINTER_DEVICE.address || !isPoweredOn) {
      throw new Error(`No serial port answered at address=${address}`);
    }
    this.isLinkBroken = false;
    this.store.setState({ isConnected: true });
  }

  async write(address: string, bytes: Uint8Array): Promise<void> {
    if (this.printer.store.getState().isStalled) {
      await new Promise<never>((_resolve, reject) => (this.rejectStalledWrite = reject));
    }
    await waitFor(bytes.length / LINK_BYTES_PER_MS);
    this.assertUsable();
    if (!this.store.getState().isConnected || this.isLinkBroken) {
      throw new Error(`Broken pipe: address=${address}`);
    }
    this.printer.receiveBytes(bytes);
  }

  async read(): Promise<Uint8Array> {
    return this.printer.takeReplies();
  }

  disconnect(address: string): void {
    if (address !== SIMULATED_PRINTER_DEVICE.address) return;
    this.rejectStalledWrite?.(new Error(`Socket closed: address=${address}`));
    this.rejectStalledWrite = null;
    this.printer.discardBuffer();
    this.store.setState({ isConnected: false });
  }

  private assertUsable(): void {
    const { adapterState, permission } = this.store.getState();
    if (adapterState !== 'on' || permission !== 'granted') {
      throw new Error(
        `Bluetooth is unusable: adapterState=${adapterState}, permission=${permission}`,
      );
    }
  }
}
