import type { Bill } from '@/domain/bills';

export interface Takings {
  totalPaisa: number;
  billCount: number;
}

export interface TakingsFilter {
  /** Null selects every clerk. */
  clerkUid: string | null;
  isTicketsOnly: boolean;
}

type BillGroup = Pick<Bill, 'clerkUid' | 'type'>;

function matchesFilter({ clerkUid, type }: BillGroup, filter: TakingsFilter): boolean {
  return (filter.clerkUid ?? clerkUid) === clerkUid && (!filter.isTicketsOnly || type === 'ticket');
}

/** Running sums of one business date's bills, so that a new bill costs no pass over the day. */
export class DailyTakings {
  private readonly billsById = new Map<string, BillGroup & Pick<Bill, 'total'>>();
  /** One sum for each clerk and bill type, without the bills in `voidedBillIds`. */
  private readonly sumsByGroup = new Map<string, BillGroup & Takings>();
  private voidedBillIds: ReadonlySet<string> = new Set();

  constructor(readonly businessDate: string) {}

  /** Ignores a bill that was added before. */
  addBill({ id, clerkUid, type, total }: Bill): void {
    if (this.billsById.has(id)) return;
    this.billsById.set(id, { clerkUid, type, total });
    if (!this.voidedBillIds.has(id)) this.adjustSum(id, 1);
  }

  /** `voidedBillIds` is read only when it is another object than at the last call. */
  calculateTakings(filter: TakingsFilter, voidedBillIds: ReadonlySet<string>): Takings {
    if (voidedBillIds !== this.voidedBillIds) {
      for (const billId of this.voidedBillIds) this.adjustSum(billId, 1);
      for (const billId of voidedBillIds) this.adjustSum(billId, -1);
      this.voidedBillIds = voidedBillIds;
    }
    const takings = { totalPaisa: 0, billCount: 0 };
    for (const sum of this.sumsByGroup.values()) {
      if (!matchesFilter(sum, filter)) continue;
      takings.totalPaisa += sum.totalPaisa;
      takings.billCount += sum.billCount;
    }
    return takings;
  }

  private adjustSum(billId: string, sign: 1 | -1): void {
    const bill = this.billsById.get(billId);
    if (bill === undefined) return;
    const { clerkUid, type, total } = bill;
    const key = `${clerkUid}/${type}`;
    const sum = this.sumsByGroup.get(key) ?? { clerkUid, type, totalPaisa: 0, billCount: 0 };
    sum.totalPaisa += sign * total;
    sum.billCount += sign;
    this.sumsByGroup.set(key, sum);
  }
}
