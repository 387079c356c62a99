import { MemoryStore } from '../memory-store';

/** A store that fails after `remainingWriteCount` writes, and can lose its unflushed ones. */
export class FaultyStore extends MemoryStore {
  hasFailed = false;
  /** The previous value of each write since the last flush, oldest first. */
  private readonly undoLog: [key: string, previousValue: string | undefined][] = [];

  get unflushedWriteCount(): number {
    return this.undoLog.length;
  }

  override set(key: string, value: string): void {
    this.logWrite(key, () => super.set(key, value));
  }

  override remove(key: string): void {
    this.logWrite(key, () => super.remove(key));
  }

  /** Takes effect asynchronously, so a failure can fall between a write and its flush. */
  override async flush(): Promise<void> {
    await Promise.resolve();
    if (this.hasFailed) throw new Error('FaultyStore cannot flush after a failed write');
    this.undoLog.length = 0;
  }

  /** MMKV appends, so a power loss drops the latest writes. */
  dropWrites(writeCount: number): void {
    for (const [key, value] of this.undoLog.splice(this.undoLog.length - writeCount).reverse()) {
      if (value === undefined) this.values.delete(key);
      else this.values.set(key, value);
    }
  }

  clearFault(): void {
    this.hasFailed = false;
    this.remainingWriteCount = Infinity;
  }

  private logWrite(key: string, write: () => void): void {
    const previousValue = this.values.get(key);
    this.hasFailed ||= this.remainingWriteCount <= 0;
    write();
    this.undoLog.push([key, previousValue]);
  }
}
