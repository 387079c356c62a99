import { mergePrintProgress, type Bill, type PrintProgress } from '@/domain/bills';
import type { DeviceSettings } from '@/domain/device-settings';
import { PrinterError, type Printer, type PrintJob } from '@/services/printer';
import type { RasterizerResources } from '@/services/rasterizer-resources';

import { createBillDocument, type BillPaperContext } from './documents/bill-document';
import { createTestPageDocument } from './documents/test-page-document';
import { encodeBitmap } from './escpos';
import type { PaperDocument } from './paper-document';
import type { PrintJobStatus, PrintOutcome } from './print-outcome';
import { TimeoutError, waitFor, withTimeout } from './printers/timers';
import { Rasterizer } from './rasterizer/rasterizer';
import { screenPrinter } from './screen-printer';

export interface PrintQueueOptions {
  getPrinter(): Printer;
  getSettings(): DeviceSettings;
  getBill(billId: string): Bill | null | undefined;
  getBillContext(bill: Bill): BillPaperContext;
  savePrintProgress(billId: string, progress: PrintProgress): void;
  flushStorage(): Promise<void>;
  loadRasterizerResources(): Promise<RasterizerResources>;
}

const ORIGINAL_COPY_NUMBER = 0;
/** Rendering blocks the JS thread, so it waits one frame for the screen transition to start. */
const RENDER_DELAY_MS = 16;
const PREPARATION_TIMEOUT_MS = 10_000;
/** Longer than a printer's own timeouts, which name the fault more precisely. */
const PRINT_TIMEOUT_MS = 45_000;
const SLOWEST_BYTES_PER_MS = 2;

/** Runs one print job at a time. The methods that return a `PrintOutcome` never reject. */
export class PrintQueue {
  private lastJob: Promise<unknown> = Promise.resolve();
  private rasterizer: Promise<Rasterizer> | null = null;
  private readonly activeJobs = new Map<string, Promise<PrintOutcome>>();
  private readonly billStatuses = new Map<string, PrintJobStatus>();
  /** By bill id, the copy number of a failed job that is known to have sent no image byte. */
  private readonly unsentCopyNumbers = new Map<string, number>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly options: PrintQueueOptions) {}

  /** Loads the fonts and fills the glyph caches. After a failure, the next job loads them again. */
  async preload(): Promise<void> {
    await this.createTestJob().catch(() => undefined);
  }

  /** The first print and Retry. Prints the original only if none of it can be on paper. */
  printBill(billId: string): Promise<PrintOutcome> {
    return this.enqueueBill(billId, false);
  }

  reprintBill(billId: string): Promise<PrintOutcome> {
    return this.enqueueBill(billId, true);
  }

  printDocument(document: PaperDocument): Promise<PrintOutcome> {
    const jobKey = JSON.stringify(document.blocks.filter((block) => block.type !== 'logo'));
    return this.enqueueJob(jobKey, async () => this.sendJob(await this.createJob(document)));
  }

  printTestPage(): Promise<PrintOutcome> {
    return this.enqueueJob('test-page', () =>
      withPrintTimeout(this.options.getPrinter().printTestPage(), PRINT_TIMEOUT_MS),
    );
  }

  /** Supplies the bytes for `Printer.printTestPage`. Rejects when the fonts cannot be loaded. */
  createTestJob(): Promise<PrintJob> {
    return this.createJob(createTestPageDocument(this.options.getSettings()));
  }

  /** Returns null when the bill has had no job since launch; its `printState` then applies. */
  getJobStatus(billId: string): PrintJobStatus | null {
    return this.billStatuses.get(billId) ?? null;
  }

  /** Calls `listener` when a bill's job status changes. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** A request with the key of an unfinished job joins that job. */
  private enqueueJob(jobKey: string, print: () => Promise<void>): Promise<PrintOutcome> {
    const activeJob = this.activeJobs.get(jobKey);
    if (activeJob) return activeJob;
    const job = this.lastJob
      .then(() => this.runJob(print))
      .finally(() => this.activeJobs.delete(jobKey));
    this.lastJob = job;
    this.activeJobs.set(jobKey, job);
    return job;
  }

  private async runJob(print: () => Promise<void>): Promise<PrintOutcome> {
    try {
      const isScreenFallback =
        this.options.getPrinter() === screenPrinter ||
        this.options.getSettings().printerType === 'none';
      if (isScreenFallback) return { state: 'shown' };
      await print();
      return { state: 'printed' };
    } catch (error) {
      return { state: 'failed', fault: error instanceof PrinterError ? error.fault : 'app_error' };
    }
  }

  private async enqueueBill(billId: string, isReprint: boolean): Promise<PrintOutcome> {
    const isRetry = this.getJobStatus(billId)?.state === 'failed';
    const job = this.enqueueJob(billId, async () => {
      const bill = this.options.getBill(billId);
      if (!bill) throw new Error(`No bill has billId=${billId}`);
      const isLateDoubleTap = bill.printState === 'printed' && !isReprint && !isRetry;
      if (!isLateDoubleTap) await this.printBillCopy(bill, this.selectCopyNumber(bill, isReprint));
    });
    this.setBillStatus(billId, { state: 'printing' });
    const outcome = await job;
    this.setBillStatus(billId, outcome);
    return outcome;
  }

  private selectCopyNumber(bill: Bill, isReprint: boolean): number {
    const isUnsent =
      bill.printState === 'unprinted' || this.unsentCopyNumbers.get(bill.id) === bill.copyCount;
    const isCopyRequired = isReprint || bill.printState === 'printed';
    if (isUnsent && (bill.copyCount > ORIGINAL_COPY_NUMBER || !isCopyRequired)) {
      return bill.copyCount;
    }
    return bill.copyCount + 1;
  }

  private async printBillCopy(bill: Bill, copyNumber: number): Promise<void> {
    const { options } = this;
    // Stored before the first byte is sent: after a kill mid-print, the next print is a new copy.
    const attempt = mergePrintProgress(bill, { printState: 'failed', copyCount: copyNumber });
    this.unsentCopyNumbers.set(bill.id, copyNumber);
    options.savePrintProgress(bill.id, attempt);

    const context = { ...options.getBillContext(bill), settings: options.getSettings() };
    const [job] = await Promise.all([
      this.createJob(createBillDocument(bill, { ...context, copyNumber })),
      withTimeout(options.flushStorage(), PREPARATION_TIMEOUT_MS),
    ]);

    this.unsentCopyNumbers.delete(bill.id);
    try {
      await this.sendJob(job);
    } catch (error) {
      if (error instanceof PrinterError && !error.hasSentImage) {
        this.unsentCopyNumbers.set(bill.id, copyNumber);
      }
      throw error;
    }
    options.savePrintProgress(bill.id, { ...attempt, printState: 'printed' });
  }

  private async createJob(document: PaperDocument): Promise<PrintJob> {
    const [rasterizer] = await Promise.all([this.getRasterizer(), waitFor(RENDER_DELAY_MS)]);
    const settings = this.options.getSettings();
    const bitmap = rasterizer.rasterizeDocument(document, settings.paperMm);
    return { bytes: encodeBitmap(bitmap, settings) };
  }

  private sendJob(job: PrintJob): Promise<void> {
    const timeoutMs = PRINT_TIMEOUT_MS + job.bytes.length / SLOWEST_BYTES_PER_MS;
    return withPrintTimeout(this.options.getPrinter().printJob(job), timeoutMs);
  }

  private async getRasterizer(): Promise<Rasterizer> {
    this.rasterizer ??= withTimeout(
      this.options.loadRasterizerResources(),
      PREPARATION_TIMEOUT_MS,
    ).then((resources) => new Rasterizer(resources));
    try {
      return await this.rasterizer;
    } catch (error) {
      this.rasterizer = null;
      throw error;
    }
  }

  private setBillStatus(billId: string, status: PrintJobStatus): void {
    this.billStatuses.set(billId, status);
    this.listeners.forEach((listener) => listener());
  }
}

async function withPrintTimeout(printing: Promise<void>, timeoutMs: number): Promise<void> {
  try {
    await withTimeout(printing, timeoutMs);
  } catch (error) {
    throw error instanceof TimeoutError ? new PrinterError('timeout', true) : error;
  }
}
