import type { Bill } from '@/domain/bills';
import type { LocalDatabase } from '@/local-db/local-database';
import type { SyncState } from '@/local-db/outbox-entry';
import type { ServerBill } from '@/services/api/bills-api';

export interface ListedBill {
  bill: Bill;
  /** The bill's rows in the server's history, which the phone may have pruned. */
  serverBill?: ServerBill;
}

export interface BillStatus {
  isVoided: boolean;
  isUnprinted: boolean;
  /** The state of the bill or, once the bill is sent, of its void. */
  syncState: SyncState;
}

export const BILL_FILTERS = ['all', 'voided', 'unsent', 'unprinted'] as const;
export type BillFilter = (typeof BILL_FILTERS)[number];

/** Returns each bill once, newest first. The phone's copy wins, as it has any unsent reprint. */
export function mergeBills(localBills: Bill[], serverBills: ServerBill[]): ListedBill[] {
  const billsById = new Map<string, ListedBill>();
  for (const serverBill of serverBills) {
    billsById.set(serverBill.bill.id, { bill: serverBill.bill, serverBill });
  }
  for (const bill of localBills) billsById.set(bill.id, { ...billsById.get(bill.id), bill });
  return Array.from(billsById.values()).sort(({ bill: first }, { bill: second }) => {
    if (first.createdAt === second.createdAt) return first.billNo < second.billNo ? 1 : -1;
    return first.createdAt < second.createdAt ? 1 : -1;
  });
}

export function getBillStatus(
  { voids, outbox }: LocalDatabase,
  { bill, serverBill }: ListedBill,
): BillStatus {
  const billVoid = voids.find(bill.id) ?? serverBill?.voids[0];
  const billSyncState = outbox.getSyncState(bill.id);
  return {
    isVoided: billVoid !== undefined,
    isUnprinted: billVoid === undefined && bill.printState !== 'printed',
    syncState:
      billSyncState === 'synced' && billVoid ? outbox.getSyncState(billVoid.id) : billSyncState,
  };
}

export function filterBills(
  database: LocalDatabase,
  listedBills: ListedBill[],
  filter: BillFilter,
): ListedBill[] {
  if (filter === 'all') return listedBills;
  return listedBills.filter((listedBill) => {
    const { isVoided, isUnprinted, syncState } = getBillStatus(database, listedBill);
    return { unprinted: isUnprinted, unsent: syncState !== 'synced', voided: isVoided }[filter];
  });
}
