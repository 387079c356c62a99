import { createStore } from 'zustand/vanilla';

import type { PrinterSettings } from '@/domain/device-settings';

import { type Command, EscPosInterpreter } from './escpos-interpreter';

const BUFFER_SIZE_BYTES = 4096;
const TICK_INTERVAL_MS = 25;
const BYTES_PER_TICK = 600;
const IDLE_TICKS_BEFORE_JOB_END = 4;

export interface PrinterSwitches {
  isPoweredOn: boolean;
  hasPaper: boolean;
  isCoverOpen: boolean;
  /** Only the Sunmi transport reports this. */
  isOverheated: boolean;
  /** Writes never complete. */
  isStalled: boolean;
  /** `offline` and `malformed` come from a printer that works. */
  statusReplies: 'normal' | 'silent' | 'offline' | 'malformed';
  unsupportedImageMode: PrinterSettings['imageMode'] | null;
}

export interface PrintedJob {
  /** The complete commands that reached the paper, from the job's `ESC @`. */
  bytes: Uint8Array;
  /** Part of the job was lost: a full buffer, a closed connection, no paper or no power. */
  isTruncated: boolean;
  /** Image data came out as symbols. */
  isGarbled: boolean;
}

export interface SimulatedPrinterState extends PrinterSwitches {
  jobs: PrintedJob[];
}

interface OpenJob extends Omit<PrintedJob, 'bytes'> {
  index: number;
  bytes: number[];
  hasUnpublishedOutput: boolean;
}

const INITIAL_STATE: SimulatedPrinterState = {
  isPoweredOn: true,
  hasPaper: true,
  isCoverOpen: false,
  isOverheated: false,
  isStalled: false,
  statusReplies: 'normal',
  unsupportedImageMode: null,
  jobs: [],
};

/** A cheap thermal printer: a small buffer that overflows silently, and switches for its faults. */
export class SimulatedPrinter {
  /** Read with `getState`, flip switches with `setState`, observe with `subscribe` or `useStore`. */
  readonly store = createStore<SimulatedPrinterState>(() => INITIAL_STATE);
  private readonly interpreter = new EscPosInterpreter();
  private buffer: number[] = [];
  private replies: number[] = [];
  private job: OpenJob | null = null;
  private scheduledFault: { byteCount: number; switches: Partial<PrinterSwitches> } | null = null;
  private tickTimer: ReturnType<typeof setTimeout> | null = null;
  private idleTickCount = 0;

  constructor() {
    this.store.subscribe((state, previousState) => {
      if (state.isPoweredOn || !previousState.isPoweredOn) return;
      this.discardBuffer();
      this.interpreter.reset();
    });
  }

  /** Applies `switches` once a job has put `byteCount` bytes on paper. */
  scheduleFault(byteCount: number, switches: Partial<PrinterSwitches>): void {
    this.scheduledFault = { byteCount, switches };
  }

  receiveBytes(bytes: Uint8Array): void {
    const freeByteCount = BUFFER_SIZE_BYTES - this.buffer.length;
    this.buffer.push(...bytes.subarray(0, freeByteCount));
    if (bytes.length > freeByteCount) this.markTruncated();
    this.idleTickCount = 0;
    this.tickTimer ??= setTimeout(() => this.runTick(), 0);
  }

  /** Bypasses the buffer, as a built-in printer's service does. */
  printImmediately(bytes: Uint8Array): void {
    bytes.forEach((byte) => this.processByte(byte));
    this.publishJob();
  }

  takeReplies(): Uint8Array {
    return Uint8Array.from(this.replies.splice(0));
  }

  /** A closed connection loses buffered bytes, but a half-received image keeps waiting for data. */
  discardBuffer(): void {
    if (this.buffer.length > 0 || this.interpreter.isInsideCommand) this.markTruncated();
    this.buffer = [];
    this.replies = [];
    this.publishJob();
  }

  private runTick(): void {
    for (const byte of this.buffer.splice(0, BYTES_PER_TICK)) this.processByte(byte);
    this.idleTickCount = this.buffer.length > 0 ? 0 : this.idleTickCount + 1;
    const isIdle = this.idleTickCount > IDLE_TICKS_BEFORE_JOB_END;
    this.tickTimer = isIdle ? null : setTimeout(() => this.runTick(), TICK_INTERVAL_MS);
    if (isIdle) this.publishJob();
  }

  private processByte(byte: number): void {
    if (!this.store.getState().isPoweredOn) return;
    const command = this.interpreter.pushByte(byte);
    if (!command || command.kind === 'padding') return;
    if (command.kind === 'status_query') {
      this.publishJob();
      this.answerQuery(command.queryNumber);
      return;
    }
    if (command.kind === 'initialize') {
      this.publishJob();
      this.job = null;
    }
    this.printCommand(command);
  }

  private printCommand(command: Command): void {
    const { hasPaper, isCoverOpen, unsupportedImageMode, jobs } = this.store.getState();
    if (!hasPaper || isCoverOpen) return this.markTruncated();

    const job = (this.job ??= {
      index: jobs.length,
      bytes: [],
      isTruncated: false,
      isGarbled: false,
      hasUnpublishedOutput: false,
    });
    job.bytes.push(...command.bytes);
    job.hasUnpublishedOutput ||= command.kind !== 'initialize';
    job.isGarbled ||=
      command.kind === 'text' ||
      (command.kind === 'image' && command.imageMode === unsupportedImageMode);

    if (this.scheduledFault && job.bytes.length >= this.scheduledFault.byteCount) {
      const { switches } = this.scheduledFault;
      this.scheduledFault = null;
      if (switches.isPoweredOn === false) this.markTruncated();
      this.store.setState(switches);
    }
  }

  private answerQuery(queryNumber: number): void {
    const { statusReplies, hasPaper, isCoverOpen } = this.store.getState();
    if (statusReplies === 'silent') return;
    const replyByQueryNumber: Record<number, number> = {
      2: 0x12 | (isCoverOpen ? 0x04 : 0) | (hasPaper ? 0 : 0x20),
      4: 0x12 | (hasPaper ? 0 : 0x6c),
    };
    const replyByMode = {
      normal: replyByQueryNumber[queryNumber] ?? 0x12,
      offline: 0x1a,
      malformed: 0xff,
    };
    this.replies.push(replyByMode[statusReplies]);
  }

  private markTruncated(): void {
    if (!this.job || this.job.isTruncated) return;
    this.job.isTruncated = true;
    this.job.hasUnpublishedOutput = true;
  }

  private publishJob(): void {
    if (!this.job?.hasUnpublishedOutput) return;
    const { index, bytes, isTruncated, isGarbled } = this.job;
    this.job.hasUnpublishedOutput = false;
    const printedJob = { bytes: Uint8Array.from(bytes), isTruncated, isGarbled };
    this.store.setState(({ jobs }) => ({ jobs: [...jobs.slice(0, index), printedJob] }));
  }
}
