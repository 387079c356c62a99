import { formatBillNumber, parseBillNumber } from '@/domain/bill-number';
import { type Bill, mergePrintProgress, type PrintProgress } from '@/domain/bills';
import { getBusinessDate } from '@/domain/business-date';
import type { Accepted } from '@/services/api/wire-format';

import { BillCounter } from './bill-counter';
import { DailyTakings } from './daily-takings';
import { DatedTable } from './dated-table';
import { attemptWrite } from './json-store';
import type { Metadata } from './metadata';
import { overlayRows, type RepositoryContext } from './repository-context';
import { isBill } from './row-shapes';

export interface BillNumberContext {
  officeCode: string;
  deviceShort: string;
  now: Date;
}

/** Sales and tickets, partitioned by business date. Lists are unordered and include voided bills. */
export class BillRepository {
  readonly table: DatedTable<Accepted<Bill>>;
  private readonly counter: BillCounter;
  private dailyTakings: DailyTakings | null = null;

  constructor(
    private readonly context: RepositoryContext,
    private readonly metadata: Metadata,
  ) {
    this.table = new DatedTable(context.store, 'bill', isBill);
    this.counter = new BillCounter(context.store, (businessDate) =>
      this.table
        .listByDate(businessDate)
        .filter((bill) => this.isFromThisPhone(bill))
        .map((bill) => bill.billNo),
    );
    for (const entry of context.outbox.list()) {
      if (entry.type !== 'bill' || entry.isPrintUpdate || entry.isResend) continue;
      this.counter.markUsed(entry.data.billNo);
    }
  }

  /**
   * Numbers and queues a new bill. The outbox write is the commit point: a kill or a
   * `StorageWriteError` before it leaves no bill and uses no number.
   */
  saveNew<NewBill extends Bill>(
    { officeCode, deviceShort, now }: BillNumberContext,
    createBill: (billNo: string) => NewBill,
  ): NewBill {
    const businessDate = getBusinessDate(now);
    const sequence = this.counter.getNextSequence(businessDate);
    const bill = createBill(formatBillNumber({ officeCode, deviceShort, businessDate, sequence }));
    this.context.changes.runBatch(() => {
      this.metadata.set('deviceShort', deviceShort);
      this.metadata.set('lastBill', { id: bill.id, isShown: false });
      this.context.outbox.save({ type: 'bill', data: bill });
      this.addToTakings(bill, businessDate);
      this.counter.markUsed(bill.billNo);
      attemptWrite(() => this.counter.persist());
    });
    return bill;
  }

  get(id: string): Bill | undefined {
    const entry = this.context.outbox.get(id);
    return entry?.type === 'bill' ? entry.data : this.table.find(id);
  }

  /** Returns the bill most recently saved on this phone. */
  getLast(): Bill | undefined {
    const lastBill = this.metadata.get('lastBill');
    return lastBill && this.get(lastBill.id);
  }

  /** Returns the bill that was saved but whose receipt never appeared. */
  getUnshown(): Bill | undefined {
    return this.metadata.get('lastBill')?.isShown === false ? this.getLast() : undefined;
  }

  markShown(id: string): void {
    const lastBill = this.metadata.get('lastBill');
    if (lastBill?.id === id && !lastBill.isShown) {
      this.metadata.set('lastBill', { id, isShown: true });
    }
  }

  /** Returns the highest sequence that this phone has used on `businessDate`, or 0. */
  getLastSequence(businessDate: string): number {
    return this.counter.getNextSequence(businessDate) - 1;
  }

  isFromThisPhone({ billNo }: Bill): boolean {
    return parseBillNumber(billNo)?.deviceShort === this.metadata.get('deviceShort');
  }

  /** Returns the business dates that have bills. */
  listDates(): string[] {
    const pendingDates = this.context.outbox
      .listRecords('bill')
      .map((bill) => getBusinessDate(new Date(bill.createdAt)));
    return [...new Set([...this.table.listDates(), ...pendingDates])];
  }

  listByDate(businessDate: string): Bill[] {
    return overlayRows<Bill>(
      this.table.listByDate(businessDate),
      this.context.outbox.listRecords('bill', businessDate),
    );
  }

  /** Reads the day's bills on the first call for `businessDate`; later bills are added as stored. */
  getDailyTakings(businessDate: string): DailyTakings {
    if (this.dailyTakings?.businessDate !== businessDate) {
      this.dailyTakings = new DailyTakings(businessDate);
      for (const bill of this.listByDate(businessDate)) this.dailyTakings.addBill(bill);
    }
    return this.dailyTakings;
  }

  savePrintProgress(id: string, progress: PrintProgress): void {
    const bill = this.get(id);
    if (bill === undefined) return;
    const merged = mergePrintProgress(bill, progress);
    if (merged.printState === bill.printState && merged.copyCount === bill.copyCount) return;
    this.context.outbox.save(
      { type: 'bill', data: { ...bill, ...merged } },
      { isPrintUpdate: true },
    );
  }

  getAccepted(bill: Bill): Accepted<Bill> | undefined {
    return this.table.getPartition(getBusinessDate(new Date(bill.createdAt))).get(bill.id);
  }

  storeAccepted(bill: Accepted<Bill>): void {
    this.counter.persist();
    const storedBill = this.getAccepted(bill) ?? bill;
    const businessDate = getBusinessDate(new Date(bill.createdAt));
    this.table.getPartition(businessDate).put({ ...bill, ...mergePrintProgress(storedBill, bill) });
    this.addToTakings(bill, businessDate);
    this.context.changes.publish('bills');
  }

  private addToTakings(bill: Bill, businessDate: string): void {
    if (this.dailyTakings?.businessDate === businessDate) this.dailyTakings.addBill(bill);
  }
}
