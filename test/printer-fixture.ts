import type { PrinterSettings } from '@/domain/device-settings';
import { createBitmap, PAPER_WIDTH_DOTS } from '@/printing/bitmap';
import { encodeBitmap } from '@/printing/escpos';
import { createPrinterSelector } from '@/printing/printers/printer-selector';
import type { PrintJob } from '@/services/printer';
import {
  createPrinterSimulation,
  SIMULATED_PRINTER_SETTINGS,
} from '@dev/printer/printer-simulation';

const JOB_ROW_COUNT = 600;

/** A printer selector wired to the simulated printer. `settings` may be changed at any time. */
export function createPrinterFixture(overrides: Partial<PrinterSettings> = {}) {
  const simulation = createPrinterSimulation();
  const settings = { ...SIMULATED_PRINTER_SETTINGS, ...overrides };

  /** About 29 KB at 58 mm, like a bill. Its dots read as letters when taken for commands. */
  function createJob(): PrintJob {
    const bitmap = createBitmap(PAPER_WIDTH_DOTS[settings.paperMm], JOB_ROW_COUNT);
    bitmap.data.fill(0x55);
    return { bytes: encodeBitmap(bitmap, settings) };
  }

  const { getPrinter } = createPrinterSelector({
    bluetooth: simulation.bluetooth,
    sunmi: simulation.sunmi,
    getSettings: () => settings,
    createTestJob: () => Promise.resolve(createJob()),
  });

  return {
    ...simulation,
    settings,
    getPrinter,
    createJob,
    printJob: () => runUntilSettled(getPrinter().printJob(createJob())),
    getJobs: () => simulation.printer.store.getState().jobs,
    getIntactJob: () => ({ ...createJob(), isTruncated: false, isGarbled: false }),
  };
}

/** Advances fake timers only until `operation` settles, so later timers stay pending. */
export async function runUntilSettled<Result>(operation: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  operation.then(markSettled, markSettled);
  while (!isSettled) await jest.advanceTimersByTimeAsync(20);
  return operation;
}
