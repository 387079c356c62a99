import { type Bill, getBillCodeId } from '@/domain/bills';
import { createUuid } from '@/domain/identifiers';
import type { OfficeContainer } from '@/store/office-context';

/** Queues the bill's void unless it has one. Throws `StorageWriteError` when nothing was saved. */
export function voidBill(
  { session, database, services }: OfficeContainer,
  bill: Bill,
  reason: string,
): void {
  if (database.voids.find(bill.id) !== undefined) return;
  database.voids.save({
    id: createUuid(services.getRandomBytes),
    officeId: session.officeId,
    billId: bill.id,
    codeId: getBillCodeId(bill),
    reason,
    adminUid: session.staff.uid,
    adminName: session.staff.name,
    createdAt: services.clock.getNow().toISOString(),
  });
}
