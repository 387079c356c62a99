import type { PrinterSettings } from '@/domain/device-settings';

import { SIMULATED_PRINTER_DEVICE, SimulatedBluetooth } from './simulated-bluetooth';
import { SimulatedPrinter } from './simulated-printer';
import { SimulatedSunmi } from './simulated-sunmi';

export interface PrinterSimulation {
  printer: SimulatedPrinter;
  bluetooth: SimulatedBluetooth;
  sunmi: SimulatedSunmi;
}

/** The settings that select the simulated printer over Bluetooth. */
export const SIMULATED_PRINTER_SETTINGS: PrinterSettings = {
  printerType: 'bluetooth',
  printerAddress: SIMULATED_PRINTER_DEVICE.address,
  printerName: SIMULATED_PRINTER_DEVICE.name,
  paperMm: 58,
  imageMode: 'raster',
  cutsPaper: false,
};

/** `bluetooth` and `sunmi` are the `Services` fields of the same names. Both lead to `printer`. */
export function createPrinterSimulation(): PrinterSimulation {
  const printer = new SimulatedPrinter();
  return {
    printer,
    bluetooth: new SimulatedBluetooth(printer),
    sunmi: new SimulatedSunmi(printer),
  };
}
