import type { KeyValueStore } from '@/services/services';

import { KeyIndex } from './key-index';
import { matchObject, type ShapeCheck } from './shape-check';

const DAMAGE_PARTITION = 'damage';
const DAMAGE_MARKER_ID = 'discarded-row';

export class StorageWriteError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Could not write key "${key}" to the local store`, { cause });
    this.name = 'StorageWriteError';
  }
}

/** Runs a write that the caller can do without, such as a second copy on a full disk. */
export function attemptWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    if (!(error instanceof StorageWriteError)) throw error;
  }
}

/**
 * JSON objects under keys of the form `<partition>/<id>`. Opening the store reads the keys only,
 * so launch time does not depend on the size of the values.
 */
export class JsonStore {
  private readonly keys: KeyIndex;

  constructor(private readonly storage: KeyValueStore) {
    this.keys = new KeyIndex(storage.getAllKeys());
  }

  has(partition: string, id: string): boolean {
    return this.keys.getKeys(partition).has(`${partition}/${id}`);
  }

  containsText(partition: string, id: string, substring: string): boolean {
    return this.storage.getString(`${partition}/${id}`)?.includes(substring) ?? false;
  }

  /** An unreadable value reads as absent and stays in storage. */
  read<Value>(partition: string, id: string, hasShape: ShapeCheck): Value | undefined {
    return parseObject<Value>(this.storage.getString(`${partition}/${id}`), hasShape);
  }

  /** Reads a copy of a server row. An unreadable one is discarded, and the damage recorded. */
  readRow<Value>(partition: string, id: string, hasShape: ShapeCheck): Value | undefined {
    const value = this.read<Value>(partition, id, hasShape);
    if (value === undefined && this.has(partition, id)) this.discardRow(partition, id);
    return value;
  }

  /** As `readRow`, for every value of `partition`. */
  readRows<Value>(partition: string, hasShape: ShapeCheck): Value[] {
    const values: Value[] = [];
    for (const key of this.keys.getKeys(partition)) {
      const text = this.storage.getString(key);
      if (text === undefined) continue;
      const value = parseObject<Value>(text, hasShape);
      if (value === undefined) this.discardRow(partition, key.slice(partition.length + 1));
      else values.push(value);
    }
    return values;
  }

  /** Calls `startRepair` if a row was discarded since the last call. */
  handleDamage(startRepair: () => void): void {
    if (!this.has(DAMAGE_PARTITION, DAMAGE_MARKER_ID)) return;
    startRepair();
    this.remove(DAMAGE_PARTITION, DAMAGE_MARKER_ID);
  }

  write(partition: string, id: string, value: object): void {
    const key = `${partition}/${id}`;
    writeObject(this.storage, key, value);
    this.keys.add(partition, key);
  }

  remove(partition: string, id: string): void {
    const key = `${partition}/${id}`;
    try {
      this.storage.remove(key);
    } catch (error) {
      throw new StorageWriteError(key, error);
    }
    this.keys.remove(partition, key);
  }

  listIds(partition: string): string[] {
    const keys = this.keys.getKeys(partition);
    return Array.from(keys, (key) => key.slice(partition.length + 1));
  }

  listPartitions(): string[] {
    return this.keys.listPartitions();
  }

  flush(): Promise<void> {
    return this.storage.flush().catch((error: unknown) => {
      throw new StorageWriteError('*', error);
    });
  }

  private discardRow(partition: string, id: string): void {
    attemptWrite(() => {
      this.write(DAMAGE_PARTITION, DAMAGE_MARKER_ID, {});
      this.remove(partition, id);
    });
  }
}

/** Returns undefined unless `text` is JSON that passes `hasShape`. */
export function parseObject<Value>(
  text: string | undefined,
  hasShape: ShapeCheck = matchObject({}),
): Value | undefined {
  if (text === undefined) return undefined;
  try {
    const value: unknown = JSON.parse(text);
    return hasShape(value) ? (value as Value) : undefined;
  } catch {
    return undefined;
  }
}

export function writeObject(storage: KeyValueStore, key: string, value: object): void {
  try {
    storage.set(key, JSON.stringify(value));
  } catch (error) {
    throw new StorageWriteError(key, error);
  }
}
