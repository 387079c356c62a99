import { StorageWriteError } from '@/local-db/json-store';
import { ApiError } from '@/services/api/api-client';
import type { Network } from '@/services/services';

import { getBackoffDelayMs } from './backoff';
import { LiveUpdates } from './live-updates';
import type { SyncContext } from './sync-context';
import { SyncRunner } from './sync-runner';

/** Covers a WebSocket that is blocked, or that died without closing. */
const POLL_INTERVAL_MS = 60_000;

export type SyncFailure = 'unreachable' | 'server_error' | 'storage_full';

export interface SyncStatus {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last cycle failed; null after a success. */
  failure: SyncFailure | null;
  /** The phone's clock minus the server's; null when it has not been measured since resume. */
  clockOffsetMs: number | null;
  /**
   * A cycle has succeeded since the last launch, resume, network change or failure. A request that
   * needs a role, and that no tap starts, waits for this: its 403 would sign a demoted user out.
   */
  isRoleCurrent: boolean;
}

export interface SyncEngineOptions extends SyncContext {
  apiUrl: string;
  network: Pick<Network, 'subscribe' | 'openSocket'>;
  getToken(): string;
}

/** Syncs after each save, on reconnection, on a live update, on resume, and with backoff. */
export class SyncEngine {
  private readonly runner: SyncRunner;
  private readonly liveUpdates: LiveUpdates;
  private readonly listeners = new Set<() => void>();
  private status: SyncStatus = {
    isOnline: true,
    isSyncing: false,
    failure: null,
    clockOffsetMs: null,
    isRoleCurrent: false,
  };
  private subscriptions: (() => void)[] = [];
  private isStarted = false;
  private isForeground = true;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastCycle: Promise<unknown> = Promise.resolve();
  private queuedCycle: Promise<boolean> | null = null;

  constructor(private readonly options: SyncEngineOptions) {
    this.runner = new SyncRunner(options);
    this.liveUpdates = new LiveUpdates({ ...options, onChange: () => this.requestSync() });
  }

  start(): void {
    this.isStarted = true;
    this.subscriptions = [
      this.options.database.outbox.subscribeToSaves(() => this.requestSync()),
      this.options.network.subscribe((isOnline) => {
        this.updateStatus({ isOnline, isRoleCurrent: false });
        this.restartSchedule();
      }),
    ];
  }

  stop(): void {
    this.isStarted = false;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.restartSchedule();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.updateStatus({ isRoleCurrent: false });
    // The user may have corrected the clock while away.
    if (isForeground) this.updateStatus({ clockOffsetMs: null });
    this.restartSchedule();
  }

  /** Runs a cycle that begins after this call. Resolves with whether it succeeded. */
  syncNow(): Promise<boolean> {
    this.queuedCycle ??= this.lastCycle.then(() => {
      this.queuedCycle = null;
      return this.runCycle();
    });
    this.lastCycle = this.queuedCycle;
    return this.queuedCycle;
  }

  readonly getStatus = (): SyncStatus => this.status;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** A save runs this synchronously, so the work starts in a later task. */
  private requestSync(): void {
    this.scheduleCycle(0);
  }

  private restartSchedule(): void {
    this.failureCount = 0;
    if (this.isStarted && this.isForeground && this.status.isOnline) this.liveUpdates.start();
    else this.liveUpdates.stop();
    this.requestSync();
  }

  private scheduleCycle(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    if (!this.isStarted || !this.status.isOnline) return;
    this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }

  private async runCycle(): Promise<boolean> {
    if (!this.isStarted) return false;
    clearTimeout(this.timer);
    this.timer = undefined;
    this.updateStatus({ isSyncing: true });
    try {
      const { clockOffsetMs } = await this.runner.runCycle();
      this.failureCount = 0;
      const isRoleCurrent = this.isForeground && this.status.isOnline;
      this.updateStatus({ isSyncing: false, failure: null, clockOffsetMs, isRoleCurrent });
    } catch (error) {
      this.failureCount += 1;
      this.updateStatus({
        isSyncing: false,
        failure: classifyFailure(error),
        isRoleCurrent: false,
      });
    }
    this.scheduleNextCycle();
    return this.failureCount === 0;
  }

  private scheduleNextCycle(): void {
    const isCycleRequested = this.timer !== undefined;
    if (isCycleRequested) return;
    if (this.failureCount > 0) this.scheduleCycle(getBackoffDelayMs(this.failureCount));
    else if (this.isForeground) this.scheduleCycle(POLL_INTERVAL_MS);
  }

  private updateStatus(update: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...update };
    for (const listener of this.listeners) listener();
  }
}

function classifyFailure(error: unknown): SyncFailure {
  if (error instanceof StorageWriteError) return 'storage_full';
  return error instanceof ApiError && error.status === null ? 'unreachable' : 'server_error';
}
