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
  /** One sum for each clerk and bill type. */
  private readonly sumsByGroup = new Map<string, BillGroup & Takings>();

  constructor(readonly businessDate: string) {}

  /** Ignores a bill that was added before. */
  addBill({ id, clerkUid, type, total }: Bill): void {
    if (this.billsById.has(id)) return;
    this.billsById.set(id, { clerkUid, type, total });
    const key = `${clerkUid}/${type}`;
    const sum = this.sumsByGroup.get(key) ?? { clerkUid, type, totalPaisa: 0, billCount: 0 };
    sum.totalPaisa += total;
    sum.billCount += 1;
    this.sumsByGroup.set(key, sum);
  }

  calculateTakings(filter: TakingsFilter, voidedBillIds: ReadonlySet<string>): Takings {
    const takings = { totalPaisa: 0, billCount: 0 };
    for (const sum of this.sumsByGroup.values()) {
      if (!matchesFilter(sum, filter)) continue;
      takings.totalPaisa += sum.totalPaisa;
      takings.billCount += sum.billCount;
    }
    for (const billId of voidedBillIds) {
      const bill = this.billsById.get(billId);
      if (bill === undefined || !matchesFilter(bill, filter)) continue;
      takings.totalPaisa -= bill.total;
      takings.billCount -= 1;
    }
    return takings;
  }
}
