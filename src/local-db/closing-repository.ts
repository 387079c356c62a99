import type { Bill } from '@/domain/bills';
import { getBusinessDate } from '@/domain/business-date';
import {
  closeLedger,
  type ClosingLedger,
  countBills,
  EMPTY_LEDGER,
  isBillClosed,
} from '@/domain/closing-ledger';
import type { Closing, ClosingSummary } from '@/domain/closings';

import type { BillRepository } from './bill-repository';
import { MirroredTable } from './mirrored-table';
import { RecordTable } from './record-table';
import { overlayRows, type RepositoryContext } from './repository-context';
import { isClosing, isLedgerRow } from './row-shapes';
import type { VoidRepository } from './void-repository';

interface LedgerRow {
  /** The clerk's uid. */
  id: string;
  ledger: ClosingLedger;
  /** Once a closing with this id exists, it has closed `ledger`. */
  closingId: string | null;
}

/** Closings, and each clerk's ledger of the bills that they made on this phone. */
export class ClosingRepository {
  readonly table: RecordTable<Closing>;
  private readonly ledgers: MirroredTable<LedgerRow>;

  constructor(
    private readonly context: RepositoryContext,
    private readonly bills: BillRepository,
    private readonly voids: VoidRepository,
  ) {
    this.table = new RecordTable(context.store, 'closing', isClosing);
    this.ledgers = new MirroredTable(context.store, 'closing-ledger', isLedgerRow);
  }

  get(id: string): Closing | undefined {
    const entry = this.context.outbox.get(id);
    return entry?.type === 'closing' ? entry.data : this.table.get(id);
  }

  list(): Closing[] {
    return overlayRows(this.table.list(), this.context.outbox.listRecords('closing'));
  }

  /** Returns what the clerk's next closing would report now. */
  getOpenSummary(clerkUid: string): ClosingSummary {
    return this.summarizeLedger(clerkUid, this.countAllBills(clerkUid));
  }

  /**
   * Closes the clerk's open bills. The outbox write is the commit point: after a kill or a
   * `StorageWriteError` before it, they are still open.
   */
  saveNew(fields: Omit<Closing, keyof ClosingSummary>): Closing {
    const ledger = this.countAllBills(fields.clerkUid);
    const closing = { ...fields, ...this.summarizeLedger(fields.clerkUid, ledger) };
    this.ledgers.put({ id: closing.clerkUid, ledger, closingId: closing.id });
    this.save(closing);
    return closing;
  }

  save(closing: Closing): void {
    this.context.outbox.save({ type: 'closing', data: closing });
  }

  storeAccepted(closing: Closing): void {
    this.table.put(closing);
    this.context.changes.publish('closings');
  }

  /**
   * Counts the bills before `cutoffDate` into their ledgers, then removes the closings before it.
   * Must run before those bills are pruned.
   */
  prune(cutoffDate: string): void {
    const oldBills = this.bills.table
      .listDates()
      .filter((date) => date < cutoffDate)
      .flatMap((date) => this.bills.listByDate(date))
      .filter((bill) => this.bills.isFromThisPhone(bill));
    const clerkUids = new Set([
      ...this.ledgers.listIds(),
      ...oldBills.map((bill) => bill.clerkUid),
    ]);
    for (const id of clerkUids) {
      const ledger = this.countOwnBills(id, this.readLedger(id), oldBills);
      this.ledgers.put({ id, ledger, closingId: null });
    }
    for (const { id, createdAt } of this.table.list()) {
      if (getBusinessDate(new Date(createdAt)) < cutoffDate) this.table.remove(id);
    }
  }

  private readLedger(clerkUid: string): ClosingLedger {
    const { ledger = EMPTY_LEDGER, closingId = null } = this.ledgers.get(clerkUid) ?? {};
    return closingId !== null && this.get(closingId) ? closeLedger(ledger) : ledger;
  }

  /** Reads only the dates with uncounted numbers, and the voided bills. */
  private countAllBills(clerkUid: string): ClosingLedger {
    const ledger = this.readLedger(clerkUid);
    const recentBills = this.bills
      .listDates()
      .filter((date) => this.bills.getLastSequence(date) > (ledger.countedSequences[date] ?? 0))
      .flatMap((date) => this.bills.listByDate(date));
    const voidedBills = this.voids.list().flatMap(({ billId }) => this.bills.get(billId) ?? []);
    const billsById = new Map([...recentBills, ...voidedBills].map((bill) => [bill.id, bill]));
    return this.countOwnBills(clerkUid, ledger, [...billsById.values()]);
  }

  private countOwnBills(clerkUid: string, ledger: ClosingLedger, bills: Bill[]): ClosingLedger {
    const ledgerBills = this.selectOwnBills(clerkUid, bills).map((bill) => ({
      bill,
      isVoided: this.voids.find(bill.id) !== undefined,
    }));
    return countBills(ledger, ledgerBills);
  }

  private summarizeLedger(clerkUid: string, ledger: ClosingLedger): ClosingSummary {
    const { outbox } = this.context;
    const unsentBills = this.selectOwnBills(clerkUid, outbox.listRecords('bill')).filter(
      ({ id, billNo }) => outbox.getSyncState(id) !== 'synced' && !isBillClosed(ledger, billNo),
    );
    return { ...ledger.openTotals, unsentCount: unsentBills.length };
  }

  private selectOwnBills(clerkUid: string, bills: Bill[]): Bill[] {
    return bills.filter((bill) => bill.clerkUid === clerkUid && this.bills.isFromThisPhone(bill));
  }
}
