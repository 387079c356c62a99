import type { PushReason } from '@/services/api/sync-api';

import type { ChangeFeed, Topic } from './change-feed';
import type { JsonStore } from './json-store';
import { MirroredTable } from './mirrored-table';
import {
  getLookupValues,
  type OutboxEntry,
  type OutboxRecord,
  type RecordsByType,
  type RecordType,
  type SyncState,
} from './outbox-entry';
import { isOutboxEntry } from './row-shapes';

export interface OutboxCounts {
  pendingCount: number;
  conflictCount: number;
}

/** Records that the server has not accepted yet. Each is one stored value, so it is whole or absent. */
export class Outbox {
  private readonly entries = new Map<string, OutboxEntry>();
  private readonly index = new Map<string, Map<string, OutboxEntry>>();
  private readonly counts = { pending: 0, conflict: 0 };
  private readonly saveListeners = new Set<() => void>();
  private readonly table: MirroredTable<OutboxEntry>;
  private lastSequence = 0;

  constructor(
    store: JsonStore,
    private readonly changes: ChangeFeed,
  ) {
    this.table = new MirroredTable(store, 'outbox', isOutboxEntry);
    const entries = this.table.listIds().flatMap((id) => this.table.get(id) ?? []);
    entries.sort((first, second) => first.sequence - second.sequence);
    for (const entry of entries) this.addToMemory(entry);
  }

  get(id: string): OutboxEntry | undefined {
    return this.entries.get(id);
  }

  /** Returns every entry in dependency order. */
  list(): OutboxEntry[] {
    return Array.from(this.entries.values());
  }

  /** Returns the records of `type`; with `lookupValue`, those with that date or referenced id. */
  listRecords<Type extends RecordType>(type: Type, lookupValue?: string): RecordsByType[Type][] {
    const indexKey = lookupValue === undefined ? type : `${type}:${lookupValue}`;
    const entries = this.index.get(indexKey)?.values() ?? [];
    return Array.from(entries, (entry) => entry.data as RecordsByType[Type]);
  }

  /** Print updates are not counted: their bills are on the server. */
  getCounts(): OutboxCounts {
    return { pendingCount: this.counts.pending, conflictCount: this.counts.conflict };
  }

  getUnsentCount(): number {
    return this.counts.pending + this.counts.conflict;
  }

  getSyncState(id: string): SyncState {
    const entry = this.entries.get(id);
    return entry === undefined || entry.isPrintUpdate ? 'synced' : entry.syncState;
  }

  /** Queues `record`, or replaces the data of the entry that has its id. */
  save(record: OutboxRecord, { isPrintUpdate = false } = {}): void {
    const entry = this.entries.get(record.data.id) ?? {
      ...this.createEntry(record),
      isPrintUpdate,
    };
    this.write({ ...entry, ...record });
    this.notifySaveListeners();
  }

  /** Queues a record that the server had accepted, unless it is queued already. */
  saveResend(record: OutboxRecord, snapshotRevision: number | null = null): void {
    const queuedEntry = this.entries.get(record.data.id);
    if (queuedEntry !== undefined && !queuedEntry.isPrintUpdate) return;
    const entry = queuedEntry ?? this.createEntry(record);
    this.write({ ...entry, isPrintUpdate: false, isResend: true, snapshotRevision });
  }

  setSyncState(id: string, syncState: OutboxEntry['syncState'], reason: PushReason | null): void {
    const entry = this.entries.get(id);
    if (entry === undefined || (entry.syncState === syncState && entry.reason === reason)) return;
    this.write({ ...entry, syncState, reason });
  }

  /** Makes the rejected records pending again. */
  retryRejected(): void {
    for (const entry of this.list()) {
      if (entry.syncState === 'conflict') this.setSyncState(entry.id, 'pending', null);
    }
  }

  remove(id: string): void {
    const entry = this.entries.get(id);
    if (entry === undefined) return;
    this.table.remove(id);
    this.entries.delete(id);
    this.adjustCount(entry, -1);
    for (const indexKey of getIndexKeys(entry)) {
      const indexedEntries = this.index.get(indexKey);
      indexedEntries?.delete(id);
      if (indexedEntries?.size === 0) this.index.delete(indexKey);
    }
    this.changes.publish(...getTopics(entry));
  }

  /** Calls `listener` whenever there is something new to push. */
  subscribeToSaves(listener: () => void): () => void {
    this.saveListeners.add(listener);
    return () => this.saveListeners.delete(listener);
  }

  private createEntry(record: OutboxRecord): OutboxEntry {
    return {
      ...record,
      id: record.data.id,
      sequence: this.lastSequence + 1,
      syncState: 'pending',
      reason: null,
      isPrintUpdate: false,
      isResend: false,
      snapshotRevision: null,
    };
  }

  private write(entry: OutboxEntry): void {
    this.table.put(entry);
    this.addToMemory(entry);
    this.changes.publish(...getTopics(entry));
  }

  private addToMemory(entry: OutboxEntry): void {
    const replacedEntry = this.entries.get(entry.id);
    if (replacedEntry !== undefined) this.adjustCount(replacedEntry, -1);
    this.entries.set(entry.id, entry);
    this.adjustCount(entry, 1);
    this.lastSequence = Math.max(this.lastSequence, entry.sequence);
    for (const indexKey of getIndexKeys(entry)) {
      const indexedEntries = this.index.get(indexKey) ?? new Map<string, OutboxEntry>();
      this.index.set(indexKey, indexedEntries.set(entry.id, entry));
    }
  }

  private adjustCount(entry: OutboxEntry, difference: number): void {
    if (!entry.isPrintUpdate) this.counts[entry.syncState] += difference;
  }

  private notifySaveListeners(): void {
    for (const listener of this.saveListeners) listener();
  }
}

function getIndexKeys(entry: OutboxEntry): string[] {
  // A snapshot is not a pending change, so it is never laid over the server's row.
  if (entry.snapshotRevision !== null) return [];
  const lookupValues = getLookupValues(entry).filter((value) => value !== null);
  return [entry.type, ...lookupValues.map((value) => `${entry.type}:${value}`)];
}

function getTopics(entry: OutboxEntry): Topic[] {
  switch (entry.type) {
    case 'bill':
      return ['outbox', 'bills', 'passes', 'chhapan'];
    case 'void':
      return ['outbox', 'voids', 'chhapan'];
    case 'scan':
      return ['outbox', 'scans'];
    case 'closing':
      return ['outbox', 'closings'];
    case 'edit':
      return ['outbox', entry.data.entityType];
  }
}
