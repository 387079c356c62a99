import type { KeyValueStore } from '@/services/services';

export class StorageWriteError extends Error {
  constructor(key: string, cause: unknown) {
    super(`Could not write key "${key}" to the local store`, { cause });
    this.name = 'StorageWriteError';
  }
}

/**
 * JSON objects under keys of the form `<partition>/<id>`. Opening the store reads the keys only,
 * so launch time does not depend on the size of the values.
 */
export class JsonStore {
  private readonly keysByPartition = new Map<string, Set<string>>();

  constructor(private readonly storage: KeyValueStore) {
    for (const key of storage.getAllKeys()) {
      this.getKeys(key.slice(0, key.lastIndexOf('/'))).add(key);
    }
  }

  read<Value>(partition: string, id: string): Value | undefined {
    return parseObject<Value>(this.storage.getString(`${partition}/${id}`));
  }

  /** With `substring`, parses only the values whose JSON text contains it. */
  readAll<Value>(partition: string, substring = ''): Value[] {
    const values: Value[] = [];
    for (const key of this.keysByPartition.get(partition) ?? []) {
      const text = this.storage.getString(key);
      const value = text?.includes(substring) ? parseObject<Value>(text) : undefined;
      if (value !== undefined) values.push(value);
    }
    return values;
  }

  write(partition: string, id: string, value: object): void {
    const key = `${partition}/${id}`;
    writeObject(this.storage, key, value);
    this.getKeys(partition).add(key);
  }

  remove(partition: string, id: string): void {
    const key = `${partition}/${id}`;
    this.storage.remove(key);
    const keys = this.getKeys(partition);
    keys.delete(key);
    if (keys.size === 0) this.keysByPartition.delete(partition);
  }

  listIds(partition: string): string[] {
    const keys = this.keysByPartition.get(partition) ?? [];
    return Array.from(keys, (key) => key.slice(partition.length + 1));
  }

  listPartitions(): string[] {
    return [...this.keysByPartition.keys()];
  }

  flush(): Promise<void> {
    return this.storage.flush();
  }

  private getKeys(partition: string): Set<string> {
    let keys = this.keysByPartition.get(partition);
    if (keys === undefined) {
      keys = new Set();
      this.keysByPartition.set(partition, keys);
    }
    return keys;
  }
}

/** An unreadable value reads as absent and stays in storage. */
export function parseObject<Value>(text: string | undefined): Value | undefined {
  if (text === undefined) return undefined;
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && value !== null ? (value as Value) : undefined;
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
