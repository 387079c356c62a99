import type { EntityType } from '@/domain/catalog';

export type Topic =
  | EntityType
  | 'staff'
  | 'bills'
  | 'voids'
  | 'passes'
  | 'scans'
  | 'closings'
  | 'outbox'
  | 'metadata';

/** Tells screens which parts of the database changed. */
export class ChangeFeed {
  private readonly versions = new Map<Topic, number>();
  private readonly listeners = new Set<() => void>();
  private batchDepth = 0;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns a number that grows whenever one of `topics` changes. */
  getVersion(topics: readonly Topic[]): number {
    return topics.reduce((sum, topic) => sum + (this.versions.get(topic) ?? 0), 0);
  }

  publish(...topics: Topic[]): void {
    for (const topic of topics) this.versions.set(topic, (this.versions.get(topic) ?? 0) + 1);
    this.notifyListeners();
  }

  /** Runs `write` and notifies the listeners once, afterwards. */
  runBatch(write: () => void): void {
    this.batchDepth += 1;
    try {
      write();
    } finally {
      this.batchDepth -= 1;
      this.notifyListeners();
    }
  }

  private notifyListeners(): void {
    if (this.batchDepth > 0) return;
    for (const listener of this.listeners) listener();
  }
}
