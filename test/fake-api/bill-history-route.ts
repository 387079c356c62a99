import { z } from 'zod';

import type { Bill } from '@/domain/bills';
import { getBusinessDate } from '@/domain/business-date';

import { parseInput } from './http';
import type { RouteHandler } from './route';
import { createRecordRow, groupRows } from './rows';

const historySchema = z.object({
  customerId: z.guid().optional(),
  chhapanId: z.guid().optional(),
  billId: z.guid().optional(),
  date: z.iso.date().optional(),
  before: z.string().optional(),
  limit: z.coerce.number().int().min(1).default(50),
});

function getSortKey(bill: Bill): string {
  return `${bill.createdAt}_${bill.id}`;
}

function matchesFilter(bill: Bill, filter: z.infer<typeof historySchema>): boolean {
  const { customerId, chhapanId, billId, date, before } = filter;
  const sale = bill.type === 'sale' ? bill : null;
  return (
    (!customerId || sale?.customerId === customerId) &&
    (!chhapanId || (sale?.lines ?? []).some((line) => line.chhapanId === chhapanId)) &&
    (!billId || bill.id === billId) &&
    (!date || getBusinessDate(new Date(bill.createdAt)) === date) &&
    (!before || getSortKey(bill) < before)
  );
}

export const handleBillHistory: RouteHandler = ({ query, token }, { accounts }) => {
  const { office } = accounts.getCaller(token, ['admin', 'clerk']);
  const filter = parseInput(historySchema, query);
  const records = [...office.records.values()];

  const bills = records
    .filter((record) => record.type === 'sale' || record.type === 'ticket')
    .filter((record) => matchesFilter(record.data, filter))
    .sort((first, second) => (getSortKey(first.data) < getSortKey(second.data) ? 1 : -1));
  const page = bills.slice(0, filter.limit);
  const billIds = new Set(page.map((record) => record.data.id));
  const voids = records.filter(
    (record) => record.type === 'void' && billIds.has(record.data.billId),
  );

  const lastBill = bills.length > filter.limit ? page.at(-1)?.data : undefined;
  return {
    ...groupRows(['sales', 'tickets', 'voids'], [...page, ...voids].map(createRecordRow)),
    nextCursor: lastBill ? getSortKey(lastBill) : null,
  };
};
