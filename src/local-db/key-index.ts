const NO_KEYS: ReadonlySet<string> = new Set();

/**
 * A store's keys by partition. A partition's keys stay in an array until it is first used: hashing
 * a week's keys into sets would double the launch time.
 */
export class KeyIndex {
  private readonly keysByPartition = new Map<string, string[] | Set<string>>();

  constructor(keys: readonly string[]) {
    const listsByPartition = new Map<string, string[]>();
    keys.forEach((key) => {
      const partition = key.slice(0, key.lastIndexOf('/'));
      const list = listsByPartition.get(partition);
      if (list === undefined) listsByPartition.set(partition, [key]);
      else list.push(key);
    });
    for (const [partition, list] of listsByPartition) this.keysByPartition.set(partition, list);
  }

  listPartitions(): string[] {
    return [...this.keysByPartition.keys()];
  }

  getKeys(partition: string): ReadonlySet<string> {
    return this.keysByPartition.has(partition) ? this.getKeySet(partition) : NO_KEYS;
  }

  add(partition: string, key: string): void {
    this.getKeySet(partition).add(key);
  }

  remove(partition: string, key: string): void {
    const keys = this.getKeySet(partition);
    keys.delete(key);
    if (keys.size === 0) this.keysByPartition.delete(partition);
  }

  private getKeySet(partition: string): Set<string> {
    const keys = this.keysByPartition.get(partition);
    if (keys instanceof Set) return keys;
    const keySet = new Set(keys);
    this.keysByPartition.set(partition, keySet);
    return keySet;
  }
}
