import { createStore } from 'zustand/vanilla';

import type { SunmiStatus, SunmiTransport } from '@/services/sunmi-transport';

import type { SimulatedPrinter } from './simulated-printer';

export interface SimulatedSunmiState {
  isPresent: boolean;
}

export class SimulatedSunmi implements SunmiTransport {
  readonly store = createStore<SimulatedSunmiState>(() => ({ isPresent: false }));

  constructor(private readonly printer: SimulatedPrinter) {}

  async isAvailable(): Promise<boolean> {
    return this.store.getState().isPresent;
  }

  async connect(): Promise<void> {
    const { isPresent } = this.store.getState();
    const { isPoweredOn } = this.printer.store.getState();
    if (!isPresent || !isPoweredOn) {
      throw new Error(
        `Cannot bind the service: isPresent=${isPresent}, isPoweredOn=${isPoweredOn}`,
      );
    }
  }

  async getStatus(): Promise<SunmiStatus> {
    const { isCoverOpen, hasPaper, isOverheated } = this.printer.store.getState();
    if (isCoverOpen) return 'cover_open';
    if (!hasPaper) return 'out_of_paper';
    return isOverheated ? 'overheated' : 'ready';
  }

  async write(bytes: Uint8Array): Promise<void> {
    if (this.printer.store.getState().isStalled) await new Promise<never>(() => undefined);
    this.printer.printImmediately(bytes);
  }
}
