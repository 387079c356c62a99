import type { Bill } from '@/domain/bills';

export interface Takings {
  totalPaisa: number;
  billCount: number;
}

/** Running sums of one business date's bills, so that a new bill costs no pass over the day. */
export class DailyTakings {
  private readonly billsById = new Map<string, Pick<Bill, 'clerkUid' | 'total'>>();
  /** The null key holds the whole office. */
  private readonly sumsByClerk = new Map<string | null, Takings>();

  constructor(readonly businessDate: string) {}

  /** Ignores a bill that was added before. */
  addBill({ id, clerkUid, total }: Bill): void {
    if (this.billsById.has(id)) return;
    this.billsById.set(id, { clerkUid, total });
    for (const key of [clerkUid, null]) {
      const { totalPaisa, billCount } = this.getSum(key);
      this.sumsByClerk.set(key, { totalPaisa: totalPaisa + total, billCount: billCount + 1 });
    }
  }

  /** A null `clerkUid` selects every clerk. */
  calculateTakings(clerkUid: string | null, voidedBillIds: ReadonlySet<string>): Takings {
    let { totalPaisa, billCount } = this.getSum(clerkUid);
    for (const billId of voidedBillIds) {
      const bill = this.billsById.get(billId);
      if (bill === undefined || (clerkUid !== null && bill.clerkUid !== clerkUid)) continue;
      totalPaisa -= bill.total;
      billCount -= 1;
    }
    return { totalPaisa, billCount };
  }

  private getSum(clerkUid: string | null): Takings {
    return this.sumsByClerk.get(clerkUid) ?? { totalPaisa: 0, billCount: 0 };
  }
}
