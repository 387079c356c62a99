import { PAPER_WIDTH_DOTS } from '@/printing/bitmap';
import { BAND_ROW_COUNT } from '@/printing/escpos';
import type { BluetoothTransport } from '@/services/bluetooth-transport';
import type { PrinterStatus } from '@/services/printer';

import { getStatusByte, STATUS_QUERIES, type StatusQuery } from './status-queries';
import { withTimeout } from './timers';

const CONNECT_TIMEOUT_MS = 8000;
const IO_TIMEOUT_MS = 5000;
const REPLY_POLL_INTERVAL_MS = 10;
const CHUNK_INTERVAL_MS = 32;
/** One band at the widest paper. Outside an image, zero bytes are ignored. */
const RECOVERY_BYTES = new Uint8Array((PAPER_WIDTH_DOTS[80] * BAND_ROW_COUNT) / 8);

/** One ESC/POS connection. A method that rejects leaves it unusable: close it and open another. */
export class BluetoothConnection {
  /** Starts true: an earlier connection, even of an earlier app run, may have ended mid-image. */
  private needsRecovery = true;
  /** The queries that the printer answered the last time they were sent. */
  private answeredQueries: readonly StatusQuery[] = [];

  constructor(
    private readonly transport: BluetoothTransport,
    private readonly address: string,
  ) {}

  open(): Promise<void> {
    return withTimeout(this.transport.connect(this.address), CONNECT_TIMEOUT_MS);
  }

  close(): void {
    this.transport.disconnect(this.address);
  }

  async writePaced(bytes: Uint8Array, bytesPerMs: number): Promise<void> {
    const chunkSize = bytesPerMs * CHUNK_INTERVAL_MS;
    for (let offset = 0; offset < bytes.length; offset += chunkSize) {
      const chunk = bytes.slice(offset, offset + chunkSize);
      await Promise.all([this.write(chunk), this.transport.waitFor(chunk.length / bytesPerMs)]);
    }
  }

  /**
   * Completes a half-received band, which would otherwise consume the next commands as image data.
   * The `ESC @` that starts every job then resets the printer.
   */
  async recoverIfNeeded(bytesPerMs: number): Promise<void> {
    if (this.needsRecovery) await this.writePaced(RECOVERY_BYTES, bytesPerMs);
    this.needsRecovery = false;
  }

  /** Rejects when the link is dead. A printer that has never answered counts as ready. */
  async probeStatus(replyTimeoutMs: number): Promise<PrinterStatus> {
    const wasAnswering = this.answeredQueries.length > 0;
    const queries = wasAnswering ? this.answeredQueries : STATUS_QUERIES;
    const status = await this.queryStatus(queries, replyTimeoutMs);
    // After a power cycle Android accepts writes until the link's supervision timeout expires.
    if (wasAnswering && this.answeredQueries.length === 0) {
      throw new Error(`Printer stopped answering within replyTimeoutMs=${replyTimeoutMs}`);
    }
    return status;
  }

  /** Repeats only the queries that the printer answers, so a silent printer costs no time. */
  async confirmStatus(replyTimeoutMs: number): Promise<PrinterStatus> {
    const status = await this.queryStatus(this.answeredQueries, replyTimeoutMs);
    this.needsRecovery = status !== 'ready';
    return status;
  }

  private async queryStatus(
    queries: readonly StatusQuery[],
    replyTimeoutMs: number,
  ): Promise<PrinterStatus> {
    const answeredQueries: StatusQuery[] = [];
    let status: PrinterStatus = 'ready';
    for (const query of queries) {
      const reply = await this.sendQuery(query, replyTimeoutMs);
      if (reply === null) continue;
      answeredQueries.push(query);
      if (status === 'ready') status = query.parseReply(reply);
    }
    this.answeredQueries = answeredQueries;
    return status;
  }

  private async sendQuery(query: StatusQuery, replyTimeoutMs: number): Promise<number | null> {
    await this.read(); // Discards a late reply to an earlier query.
    await this.write(query.command);
    for (let elapsedMs = 0; elapsedMs < replyTimeoutMs; elapsedMs += REPLY_POLL_INTERVAL_MS) {
      await this.transport.waitFor(REPLY_POLL_INTERVAL_MS);
      const bytes = await this.read();
      if (bytes.length > 0) return getStatusByte(bytes);
    }
    return null;
  }

  private write(bytes: Uint8Array): Promise<void> {
    return withTimeout(this.transport.write(this.address, bytes), IO_TIMEOUT_MS);
  }

  private read(): Promise<Uint8Array> {
    return withTimeout(this.transport.read(this.address), IO_TIMEOUT_MS);
  }
}
