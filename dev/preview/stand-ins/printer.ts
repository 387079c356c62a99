import type { StoreApi } from 'zustand';

import { createPrinterSimulation, type PrinterSimulation } from '../../printer/printer-simulation';
import { SIMULATED_PRINTER_DEVICE } from '../../printer/simulated-bluetooth';

function persistStore<State>(
  name: string,
  store: StoreApi<State>,
  transientKeys: (keyof State)[],
): void {
  const storageKey = `preview.${name}`;
  store.setState(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>);
  store.subscribe((state) => {
    const switches: Partial<State> = { ...state };
    transientKeys.forEach((key) => delete switches[key]);
    localStorage.setItem(storageKey, JSON.stringify(switches));
  });
}

/** A printer that is off stays off when the app restarts, so the switches survive a reload. */
export function createPreviewPrinter(isPaired: boolean): PrinterSimulation {
  const simulation = createPrinterSimulation();
  if (isPaired) {
    simulation.bluetooth.store.setState(({ pairedAddresses }) => ({
      pairedAddresses: [...pairedAddresses, SIMULATED_PRINTER_DEVICE.address],
    }));
  }
  persistStore('printer', simulation.printer.store, ['jobs']);
  persistStore('bluetooth', simulation.bluetooth.store, ['isConnected']);
  persistStore('sunmi', simulation.sunmi.store, []);
  return simulation;
}
