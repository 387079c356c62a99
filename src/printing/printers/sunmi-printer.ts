import { type Printer, PrinterError, type PrinterStatus, type PrintJob } from '@/services/printer';
import type { SunmiTransport } from '@/services/sunmi-transport';

import { TimeoutError, waitFor, withTimeout } from './timers';

const SERVICE_TIMEOUT_MS = 5000;
/** The service accepts a job at once and broadcasts a fault only when the print head meets it. */
const BROADCAST_DELAY_MS = 500;

export interface SunmiPrinterOptions {
  transport: SunmiTransport;
  createTestJob: () => Promise<PrintJob>;
}

export class SunmiPrinter implements Printer {
  constructor(private readonly options: SunmiPrinterOptions) {}

  async printJob(job: PrintJob): Promise<void> {
    const initialStatus = await this.getStatus();
    if (initialStatus !== 'ready') throw new PrinterError(initialStatus, false);

    try {
      // The service buffers the whole job, so it needs no pacing.
      await withTimeout(this.options.transport.write(job.bytes), SERVICE_TIMEOUT_MS);
    } catch (error) {
      throw new PrinterError(error instanceof TimeoutError ? 'timeout' : 'printer_off', true);
    }

    await waitFor(BROADCAST_DELAY_MS);
    const finalStatus = await this.getStatus();
    if (finalStatus !== 'ready') throw new PrinterError(finalStatus, true);
  }

  async getStatus(): Promise<PrinterStatus> {
    const { transport } = this.options;
    if (!(await transport.isAvailable())) return 'no_printer';
    try {
      await withTimeout(transport.connect(), SERVICE_TIMEOUT_MS);
      return await transport.getStatus();
    } catch {
      return 'printer_off';
    }
  }

  async printTestPage(): Promise<void> {
    await this.printJob(await this.options.createTestJob());
  }
}
