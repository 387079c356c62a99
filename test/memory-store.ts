import type { KeyValueStore } from '@/services/services';

/** An in-memory `KeyValueStore` that can fail its writes, as after a kill or on a full disk. */
export class MemoryStore implements KeyValueStore {
  /** Writes that still succeed; every later one throws. */
  remainingWriteCount = Infinity;

  constructor(readonly values = new Map<string, string>()) {}

  getString(key: string): string | undefined {
    return this.values.get(key);
  }

  set(key: string, value: string): void {
    this.consumeWrite();
    this.values.set(key, value);
  }

  remove(key: string): void {
    this.consumeWrite();
    this.values.delete(key);
  }

  getAllKeys(): string[] {
    return [...this.values.keys()];
  }

  flush(): Promise<void> {
    return Promise.resolve();
  }

  /** Returns the store as a restarted app would find it. */
  reopen(): MemoryStore {
    return new MemoryStore(new Map(this.values));
  }

  private consumeWrite(): void {
    if (this.remainingWriteCount <= 0) throw new Error('MemoryStore has no remainingWriteCount');
    this.remainingWriteCount -= 1;
  }
}
