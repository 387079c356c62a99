export interface PrintJob {
  /** A complete ESC/POS program, from `ESC @` to the final feed. */
  bytes: Uint8Array;
}

export type PrinterFault =
  | 'printer_off'
  | 'out_of_paper'
  | 'cover_open'
  | 'overheated'
  | 'bluetooth_off'
  | 'permission_needed'
  | 'timeout'
  | 'no_printer';

export type PrinterStatus = 'ready' | PrinterFault;

export class PrinterError extends Error {
  constructor(
    readonly fault: PrinterFault,
    /** True when part of the job may be on paper, so the next print must be a copy. */
    readonly hasSentImage: boolean,
  ) {
    super(`Print job failed: fault=${fault}, hasSentImage=${hasSentImage}`);
    this.name = 'PrinterError';
  }
}

export interface Printer {
  /** Rejects with `PrinterError`. */
  printJob(job: PrintJob): Promise<void>;
  getStatus(): Promise<PrinterStatus>;
  printTestPage(): Promise<void>;
}
