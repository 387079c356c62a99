import { parseBillNumber } from '@/domain/bill-number';

import type { JsonStore } from './json-store';
import { isInteger, matchObject } from './shape-check';

const PARTITION = 'bill-counter';

const isCounter = matchObject({ sequence: isInteger });

/**
 * The last bill sequence used on each business date. Every date keeps its own counter, so a clock
 * that goes back continues that date's numbers.
 */
export class BillCounter {
  private readonly unstoredSequences = new Map<string, number>();

  constructor(
    private readonly store: JsonStore,
    /** Supplies this phone's numbers, from which an unreadable counter is rebuilt. */
    private readonly listOwnNumbers: (businessDate: string) => string[],
  ) {}

  getNextSequence(businessDate: string): number {
    return (this.unstoredSequences.get(businessDate) ?? this.readSequence(businessDate)) + 1;
  }

  /** Counts `billNo` as used, in memory. Its outbox entry restores this at the next launch. */
  markUsed(billNo: string): void {
    const parts = parseBillNumber(billNo);
    if (parts === null || parts.sequence < this.getNextSequence(parts.businessDate)) return;
    this.unstoredSequences.set(parts.businessDate, parts.sequence);
  }

  /** Stores the counters. Must run before a bill leaves the outbox. */
  persist(): void {
    for (const [businessDate, sequence] of this.unstoredSequences) {
      this.store.write(PARTITION, businessDate, { sequence });
      this.unstoredSequences.delete(businessDate);
    }
  }

  private readSequence(businessDate: string): number {
    if (!this.store.has(PARTITION, businessDate)) return 0;
    const counter = this.store.read<{ sequence: number }>(PARTITION, businessDate, isCounter);
    if (counter !== undefined) return counter.sequence;
    const sequence = this.listOwnNumbers(businessDate).reduce(
      (maximum, billNo) => Math.max(maximum, parseBillNumber(billNo)?.sequence ?? 0),
      0,
    );
    this.unstoredSequences.set(businessDate, sequence);
    return sequence;
  }
}
