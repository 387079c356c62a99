import type { BillContext } from '@/domain/bill-context';
import { formatBillNumber } from '@/domain/bill-number';
import type { Sale } from '@/domain/bills';
import { getBusinessDate, MILLISECONDS_PER_DAY } from '@/domain/business-date';
import { encodeSale } from '@/services/api/wire-format';
import { buildSale, buildSaleLine } from '@test/factories';

import type { TestOffice } from './office';

let lastSequence = 0;

/** Makes the record builders issue a bill as `clerk1` on another phone, D09. */
export function createBillContext(
  { id, code, clerk1 }: TestOffice,
  now: Date,
  sequence = ++lastSequence,
): Partial<BillContext> {
  const businessDate = getBusinessDate(now);
  return {
    officeId: id,
    officeCode: code,
    officeSecret: clerk1.session.officeSecret,
    billNo: formatBillNumber({ officeCode: code, deviceShort: 'D09', businessDate, sequence }),
    now,
    clerkUid: clerk1.uid,
    clerkName: clerk1.name,
  };
}

/** Pushes a printed sale of 3 bhari of grass, as `clerk1` made it on another phone. */
export async function pushGrassSale(
  office: TestOffice,
  { productId, daysAgo = 0, ...fields }: Partial<Sale> & { productId: string; daysAgo?: number },
): Promise<Sale> {
  const sale = buildSale(
    { lines: [buildSaleLine({ productId })], printState: 'printed', ...fields },
    createBillContext(office, new Date(Date.now() - daysAgo * MILLISECONDS_PER_DAY)),
  );
  await office.clerk1.pushRecords([{ type: 'sale', data: encodeSale(sale) }]);
  return sale;
}
