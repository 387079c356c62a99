import type { BillContext } from '@/domain/bill-context';
import type { Bill, Sale, SaleLine, Ticket } from '@/domain/bills';
import { MILLISECONDS_PER_DAY } from '@/domain/business-date';
import { encodeSale } from '@/services/api/wire-format';
import { buildSale, buildSaleLine, buildScan, buildTicket, buildVoid } from '@test/factories';

import type { ApiUser } from './api-user';
import { createBillContext } from './bills';
import { TIMBER_FIELDS } from './counter';
import type { TestOffice } from './office';

const MILLISECONDS_PER_MINUTE = 60_000;

/** Pushes the records of a counter phone, D09, and of the staff who scan and void its bills. */
export class RecordSource {
  private readonly createdAt: Date;
  private lastSequence = 0;

  constructor(
    private readonly office: TestOffice,
    daysAgo: number,
  ) {
    this.createdAt = new Date(Date.now() - daysAgo * MILLISECONDS_PER_DAY);
  }

  /** Neither bill is on the server until `pushBills`. */
  buildSale(line: Partial<SaleLine>, overrides: Partial<Sale> = {}): Sale {
    const lines = [buildSaleLine(line)];
    return buildSale({ lines, printState: 'printed', ...overrides }, this.createNextContext());
  }

  buildTicket(typeId: string): Ticket {
    return buildTicket({ typeId, printState: 'printed' }, this.createNextContext());
  }

  pushBills(...bills: Bill[]): Promise<void> {
    return this.office.clerk1.pushRecords(
      bills.map((bill) => ({
        type: bill.type,
        data: bill.type === 'sale' ? encodeSale(bill) : bill,
      })),
    );
  }

  pushEntry(guard: ApiUser, bill: Bill, minutesLater: number): Promise<void> {
    const at = this.getInstant(minutesLater);
    const data = buildScan({ guardUid: guard.uid, guardName: guard.name, at }, bill);
    return guard.pushRecords([{ type: 'scan', data }]);
  }

  pushVoid(bill: Bill, minutesLater: number): Promise<void> {
    const { admin } = this.office;
    const createdAt = this.getInstant(minutesLater);
    const data = buildVoid({ adminUid: admin.uid, adminName: admin.name, createdAt }, bill);
    return admin.pushRecords([{ type: 'void', data }]);
  }

  private getInstant(minutesLater: number): string {
    return new Date(+this.createdAt + minutesLater * MILLISECONDS_PER_MINUTE).toISOString();
  }

  private createNextContext(): Partial<BillContext> {
    this.lastSequence += 1;
    return createBillContext(this.office, this.createdAt, this.lastSequence);
  }
}

/** Adds a chhapan of 10 cft, S-101. Returns a sale line that takes 8 cft from it. */
export async function addTimberLine(office: TestOffice): Promise<Partial<SaleLine>> {
  const {
    id: productId,
    kind,
    unit,
    unitPrice,
    nameEn,
    nameNe,
  } = await office.addProduct(TIMBER_FIELDS);
  const { id: chhapanId, markNo, species } = await office.addChhapan();
  const product = { productId, kind, unit, unitPrice, nameEn, nameNe };
  return { ...product, chhapanId, markNo, species, qtyThousandths: 8_000 };
}
