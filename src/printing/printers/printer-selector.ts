import type { PrinterSettings } from '@/domain/device-settings';
import { screenPrinter } from '@/printing/screen-printer';
import type { BluetoothTransport } from '@/services/bluetooth-transport';
import type { Printer, PrintJob } from '@/services/printer';
import type { SunmiTransport } from '@/services/sunmi-transport';

import { BluetoothPrinter } from './bluetooth-printer';
import { SunmiPrinter } from './sunmi-printer';

export interface PrinterSelectorOptions {
  bluetooth: BluetoothTransport;
  sunmi: SunmiTransport;
  getSettings: () => PrinterSettings;
  createTestJob: () => Promise<PrintJob>;
}

export interface PrinterSelector {
  /** Returns the printer for the current settings, and releases the one that it replaces. */
  getPrinter: () => Printer;
}

export function createPrinterSelector(options: PrinterSelectorOptions): PrinterSelector {
  const { bluetooth, sunmi, getSettings, createTestJob } = options;
  const sunmiPrinter = new SunmiPrinter({ transport: sunmi, createTestJob });
  // One instance per address, so that a delayed close never hits another instance's connection.
  const bluetoothPrinters = new Map<string, BluetoothPrinter>();
  let currentPrinter = screenPrinter;

  function getBluetoothPrinter(address: string): BluetoothPrinter {
    const printer =
      bluetoothPrinters.get(address) ??
      new BluetoothPrinter({
        transport: bluetooth,
        address,
        getImageMode: () => getSettings().imageMode,
        createTestJob,
      });
    bluetoothPrinters.set(address, printer);
    return printer;
  }

  function resolvePrinter({ printerType, printerAddress }: PrinterSettings): Printer {
    if (printerType === 'sunmi') return sunmiPrinter;
    if (printerType === 'bluetooth' && printerAddress) return getBluetoothPrinter(printerAddress);
    return screenPrinter;
  }

  return {
    getPrinter() {
      const printer = resolvePrinter(getSettings());
      if (printer !== currentPrinter && currentPrinter instanceof BluetoothPrinter) {
        currentPrinter.release();
      }
      currentPrinter = printer;
      return printer;
    },
  };
}
