import { getBusinessDate } from '@/domain/business-date';
import { pruneDatabase } from '@/local-db/prune';
import type { PullResponse } from '@/services/api/sync-api';

import { AdaptiveBatchSize } from './adaptive-batch-size';
import { pullAllPages } from './pull';
import { pushOutbox } from './push';
import { EpochChangedError, recoverFromRestore } from './recovery';
import { refreshCalendarTable, refreshLogo } from './resources';
import type { SyncContext } from './sync-context';

/** Small enough that storing one reply does not hold the JS thread for long. */
const MAXIMUM_BATCH_SIZE = 250;

export interface SyncResult {
  /** The phone's clock minus the server's. */
  clockOffsetMs: number;
}

/** Runs complete sync cycles, one at a time. `SyncEngine` decides when. */
export class SyncRunner {
  private readonly pushBatchSize: AdaptiveBatchSize;
  private readonly pullPageSize: AdaptiveBatchSize;
  private lastPruneDate: string | null = null;

  constructor(private readonly context: SyncContext) {
    this.pushBatchSize = new AdaptiveBatchSize(MAXIMUM_BATCH_SIZE, context.clock);
    this.pullPageSize = new AdaptiveBatchSize(MAXIMUM_BATCH_SIZE, context.clock);
  }

  /** Rejects with `ApiError` or `StorageWriteError`; whatever was not confirmed stays pending. */
  async runCycle(): Promise<SyncResult> {
    const { context } = this;
    const { database, clock } = context;
    const initialRole = context.getRole();
    const lastPage = await this.pushAndPull().catch(async (error: unknown) => {
      if (!(error instanceof EpochChangedError)) throw error;
      await recoverFromRestore(context);
      return this.pushAndPull();
    });
    const serverTime = new Date(lastPage.serverTime);
    const now = clock.getNow();
    database.metadata.set('serverTime', lastPage.serverTime);
    database.metadata.set('lastSyncAt', now.toISOString());

    if (context.getRole() !== initialRole) await pushOutbox(context, this.pushBatchSize);
    await this.pruneOncePerDay(serverTime);
    await refreshCalendarTable(context, lastPage.calendarVersion);
    await refreshLogo(context);
    return { clockOffsetMs: now.getTime() - serverTime.getTime() };
  }

  private async pushAndPull(): Promise<PullResponse> {
    await pushOutbox(this.context, this.pushBatchSize);
    return pullAllPages(this.context, this.pullPageSize);
  }

  private async pruneOncePerDay(serverTime: Date): Promise<void> {
    const serverDate = getBusinessDate(serverTime);
    if (serverDate === this.lastPruneDate) return;
    await pruneDatabase(this.context.database, serverTime);
    this.lastPruneDate = serverDate;
  }
}
