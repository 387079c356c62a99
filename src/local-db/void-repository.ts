import type { BillVoid } from '@/domain/bills';
import type { Accepted } from '@/services/api/wire-format';

import { RecordTable } from './record-table';
import { overlayRows, type RepositoryContext } from './repository-context';
import { isVoid } from './row-shapes';

export class VoidRepository {
  private readonly table: RecordTable<Accepted<BillVoid>>;
  /** Accepted voids by bill id and by code id, built on first use. */
  private index: Map<string, Accepted<BillVoid>> | null = null;
  private voidedBills: { version: number; ids: Set<string> } | null = null;

  constructor(private readonly context: RepositoryContext) {
    this.table = new RecordTable(context.store, 'void', isVoid);
  }

  save(billVoid: BillVoid): void {
    this.context.outbox.save({ type: 'void', data: billVoid });
  }

  /** Returns the void of a bill, given the bill's id or the id in its QR code. */
  find(billOrCodeId: string): BillVoid | undefined {
    return (
      this.findAccepted(billOrCodeId) ?? this.context.outbox.listRecords('void', billOrCodeId)[0]
    );
  }

  /** Returns the void of the bill that the server accepted first. */
  findAccepted(billOrCodeId: string): Accepted<BillVoid> | undefined {
    if (this.index === null) {
      this.index = new Map();
      for (const billVoid of this.table.list()) this.addToIndex(billVoid);
    }
    return this.index.get(billOrCodeId);
  }

  list(): BillVoid[] {
    return overlayRows<BillVoid>(this.table.list(), this.context.outbox.listRecords('void'));
  }

  /** Cached, because today's takings read it after every sale. */
  getVoidedBillIds(): ReadonlySet<string> {
    const version = this.context.changes.getVersion(['voids']);
    if (this.voidedBills?.version !== version) {
      this.voidedBills = { version, ids: new Set(this.list().map(({ billId }) => billId)) };
    }
    return this.voidedBills.ids;
  }

  storeAccepted(billVoid: Accepted<BillVoid>): void {
    this.table.put(billVoid);
    this.addToIndex(billVoid);
    this.context.changes.publish('voids', 'chhapan');
  }

  removeAccepted(id: string): void {
    this.table.remove(id);
    this.index = null;
  }

  private addToIndex(billVoid: Accepted<BillVoid>): void {
    const indexedVoid = this.index?.get(billVoid.billId);
    if (indexedVoid && indexedVoid.acceptedRevision < billVoid.acceptedRevision) return;
    this.index?.set(billVoid.billId, billVoid);
    if (billVoid.codeId !== null) this.index?.set(billVoid.codeId, billVoid);
  }
}
