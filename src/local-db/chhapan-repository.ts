import type { Sale } from '@/domain/bills';
import type { Chhapan } from '@/domain/catalog';

import type { BillRepository } from './bill-repository';
import { EntityRepository } from './entity-repository';
import type { RepositoryContext } from './repository-context';
import type { VoidRepository } from './void-repository';

/** Chhapans whose remaining volume includes this phone's pending edits, sales and voids. */
export class ChhapanRepository extends EntityRepository<'chhapan'> {
  constructor(
    context: RepositoryContext,
    private readonly bills: BillRepository,
    private readonly voids: VoidRepository,
  ) {
    super(context, 'chhapan');
  }

  override get(id: string): Chhapan | undefined {
    const chhapan = super.get(id);
    if (chhapan === undefined) return undefined;
    const serverRow = this.table.get(id);
    let soldThousandths = serverRow
      ? serverRow.volumeCftThousandths - serverRow.remainingCftThousandths
      : 0;
    for (const sale of this.listPendingSales(id)) {
      const volumeThousandths = getDrawnVolume(sale, id);
      if (this.isCountedByServer(sale, chhapan.revision)) soldThousandths -= volumeThousandths;
      if (this.voids.find(sale.id) === undefined) soldThousandths += volumeThousandths;
    }
    return { ...chhapan, remainingCftThousandths: chhapan.volumeCftThousandths - soldThousandths };
  }

  override list(): Chhapan[] {
    return super.list().flatMap(({ id }) => this.get(id) ?? []);
  }

  /** Returns the sales that are in the outbox, or whose void is. */
  private listPendingSales(chhapanId: string): Sale[] {
    const { outbox } = this.context;
    const billIds = new Set([
      ...outbox.listRecords('bill', chhapanId).map((bill) => bill.id),
      ...outbox.listRecords('void').map((billVoid) => billVoid.billId),
    ]);
    return [...billIds].map((id) => this.bills.get(id)).filter((bill) => bill?.type === 'sale');
  }

  private isCountedByServer(sale: Sale, chhapanRevision: number): boolean {
    const saleRevision = this.bills.getAccepted(sale)?.acceptedRevision ?? Infinity;
    const voidRevision = this.voids.findAccepted(sale.id)?.acceptedRevision ?? Infinity;
    return saleRevision <= chhapanRevision && voidRevision > chhapanRevision;
  }
}

function getDrawnVolume(sale: Sale, chhapanId: string): number {
  return sale.lines
    .filter((line) => line.chhapanId === chhapanId)
    .reduce((sum, line) => sum + line.qtyThousandths, 0);
}
