import type { Bill, BillVoid } from '@/domain/bills';

import type { ApiClient, Schemas } from './api-client';
import { type Accepted, decodeRows } from './wire-format';

const PAGE_SIZE = 100;

export type BillHistoryFilter =
  { billId: string } | { customerId: string } | { chhapanId: string } | { date: string };

export interface ServerBill {
  bill: Accepted<Bill>;
  voids: Accepted<BillVoid>[];
}

export interface BillHistoryPage {
  serverBills: ServerBill[];
  nextCursor: string | null;
}

export async function fetchBillHistory(
  api: ApiClient,
  filter: BillHistoryFilter,
  before: string | undefined,
): Promise<BillHistoryPage> {
  const { nextCursor, ...rows } = await api.request<Schemas['BillHistory']>({
    url: '/bills',
    params: { ...filter, before, limit: PAGE_SIZE },
  });
  const { bills = [], voids = [] } = decodeRows(rows);
  const serverBills = bills.map((bill) => ({
    bill,
    voids: voids.filter(({ billId }) => billId === bill.id),
  }));
  return { serverBills, nextCursor };
}
