import { createHash } from 'node:crypto';

/** A deterministic random source: SHA-256 of the seed and a counter. */
export class Random {
  private counter = 0;

  constructor(private readonly seed: number) {}

  /** `byteCount` is at most 32. */
  readonly getBytes = (byteCount: number): Uint8Array =>
    Uint8Array.from(this.getBlock().subarray(0, byteCount));

  /** Both ends are included. */
  getInteger(minimum: number, maximum: number): number {
    return minimum + (this.getBlock().readUIntBE(0, 6) % (maximum - minimum + 1));
  }

  getBoolean(probability: number): boolean {
    return this.getInteger(0, 999_999) < probability * 1_000_000;
  }

  selectItem<Item>(items: readonly [Item, ...Item[]]): Item;
  selectItem<Item>(items: readonly Item[]): Item | undefined;
  selectItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(0, Math.max(0, items.length - 1))];
  }

  selectWeighted<Item extends { weight: number }>(items: readonly Item[]): Item {
    const totalWeight = items.reduce((sum, { weight }) => sum + weight, 0);
    let remainder = this.getInteger(1, totalWeight);
    const item = items.find(({ weight }) => (remainder -= weight) <= 0);
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  private getBlock(): Buffer {
    this.counter += 1;
    return createHash('sha256').update(`${this.seed}/${this.counter}`).digest();
  }
}
