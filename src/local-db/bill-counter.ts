import { parseBillNumber } from '@/domain/bill-number';

import type { JsonStore } from './json-store';

const PARTITION = 'bill-counter';

/**
 * The last bill sequence used on each business date. Every date keeps its own counter, so a clock
 * that goes back continues that date's numbers.
 */
export class BillCounter {
  private readonly usedSequences = new Map<string, number>();

  constructor(private readonly store: JsonStore) {}

  getNextSequence(businessDate: string): number {
    return Math.max(this.usedSequences.get(businessDate) ?? 0, this.readSequence(businessDate)) + 1;
  }

  /** Counts `billNo` as used, in memory. Its outbox entry restores this at the next launch. */
  markUsed(billNo: string): void {
    const parts = parseBillNumber(billNo);
    if (parts === null || parts.sequence < this.getNextSequence(parts.businessDate)) return;
    this.usedSequences.set(parts.businessDate, parts.sequence);
  }

  /** Stores the counters. Must run before a bill leaves the outbox. */
  persist(): void {
    for (const [businessDate, sequence] of this.usedSequences) {
      this.store.write(PARTITION, businessDate, { sequence });
      this.usedSequences.delete(businessDate);
    }
  }

  private readSequence(businessDate: string): number {
    return this.store.read<{ sequence: number }>(PARTITION, businessDate)?.sequence ?? 0;
  }
}
