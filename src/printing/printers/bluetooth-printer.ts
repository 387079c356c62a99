import type { PrinterSettings } from '@/domain/device-settings';
import type { BluetoothTransport } from '@/services/bluetooth-transport';
import {
  type Printer,
  PrinterError,
  type PrinterFault,
  type PrinterStatus,
  type PrintJob,
} from '@/services/printer';

import { BluetoothConnection } from './bluetooth-connection';
import { TimeoutError } from './timers';

const MAX_CONNECT_ATTEMPTS = 2;
const PROBE_TIMEOUT_MS = 250;
/** Some printers answer only after they have printed what is in their buffer. */
const CONFIRMATION_TIMEOUT_MS = 2000;
/** A printer accepts one connection at a time, so holding it longer locks out other phones. */
const IDLE_CLOSE_DELAY_MS = 20_000;
/** Closing discards undelivered bytes, so even a deselected printer gets this long. */
const RELEASE_CLOSE_DELAY_MS = 3000;
const BYTES_PER_MS: Record<PrinterSettings['imageMode'], number> = { raster: 16, column: 8 };

export interface BluetoothPrinterOptions {
  transport: BluetoothTransport;
  address: string;
  getImageMode: () => PrinterSettings['imageMode'];
  createTestJob: () => Promise<PrintJob>;
}

export class BluetoothPrinter implements Printer {
  private connection: BluetoothConnection | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private operationCount = 0;

  constructor(private readonly options: BluetoothPrinterOptions) {}

  printJob(job: PrintJob): Promise<void> {
    return this.runExclusively(async () => {
      const connection = await this.getReadyConnection();
      let status: PrinterStatus;
      try {
        await connection.writePaced(job.bytes, this.getBytesPerMs());
        status = await connection.confirmStatus(CONFIRMATION_TIMEOUT_MS);
      } catch (error) {
        this.closeConnection();
        const linkFault = error instanceof TimeoutError ? 'timeout' : 'printer_off';
        throw new PrinterError((await this.getAdapterFault()) ?? linkFault, true);
      }
      if (status !== 'ready') throw new PrinterError(status, true);
    });
  }

  getStatus(): Promise<PrinterStatus> {
    return this.runExclusively(async () => {
      try {
        await this.getReadyConnection();
        return 'ready';
      } catch (error) {
        if (error instanceof PrinterError) return error.fault;
        throw error;
      }
    });
  }

  async printTestPage(): Promise<void> {
    await this.printJob(await this.options.createTestJob());
  }

  /** Closes the connection soon after any running job. A later call opens a new one. */
  release(): void {
    void this.runExclusively(() => Promise.resolve(), RELEASE_CLOSE_DELAY_MS);
  }

  /** A status query between the chunks of a job would be printed as image data. */
  private runExclusively<Result>(
    operation: () => Promise<Result>,
    closeDelayMs = IDLE_CLOSE_DELAY_MS,
  ): Promise<Result> {
    const result = this.lastOperation.then(async () => {
      this.operationCount += 1;
      try {
        return await operation();
      } finally {
        if (this.connection) void this.closeIfIdle(closeDelayMs);
      }
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async closeIfIdle(delayMs: number): Promise<void> {
    const { operationCount } = this;
    await this.options.transport.waitFor(delayMs);
    if (this.operationCount === operationCount) this.closeConnection();
  }

  /** Rejects with a `PrinterError` whose `hasSentImage` is false. */
  private async getReadyConnection(): Promise<BluetoothConnection> {
    const attemptCount = MAX_CONNECT_ATTEMPTS + (this.connection ? 1 : 0);
    for (let attempt = 0; attempt < attemptCount; attempt += 1) {
      const adapterFault = await this.getAdapterFault();
      if (adapterFault) throw new PrinterError(adapterFault, false);

      const probe = await this.probeConnection();
      if (!probe) continue;
      if (probe.status !== 'ready') throw new PrinterError(probe.status, false);
      return probe.connection;
    }
    throw new PrinterError('printer_off', false);
  }

  /** Resolves with null when the connection cannot be opened or turns out to be dead. */
  private async probeConnection(): Promise<{
    connection: BluetoothConnection;
    status: PrinterStatus;
  } | null> {
    try {
      if (!this.connection) {
        this.connection = new BluetoothConnection(this.options.transport, this.options.address);
        await this.connection.open();
      }
      await this.connection.recoverIfNeeded(this.getBytesPerMs());
      const status = await this.connection.probeStatus(PROBE_TIMEOUT_MS);
      return { connection: this.connection, status };
    } catch {
      this.closeConnection();
      return null;
    }
  }

  private async getAdapterFault(): Promise<PrinterFault | null> {
    const { transport } = this.options;
    const adapterState = await transport.getAdapterState();
    if (adapterState === 'unsupported') return 'no_printer';
    if (!(await transport.hasPermission('connect'))) return 'permission_needed';
    return adapterState === 'off' ? 'bluetooth_off' : null;
  }

  private getBytesPerMs(): number {
    return BYTES_PER_MS[this.options.getImageMode()];
  }

  private closeConnection(): void {
    this.connection?.close();
    this.connection = null;
  }
}
