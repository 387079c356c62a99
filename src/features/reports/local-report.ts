import { addDaysToDate, type DateRange, getBusinessDate } from '@/domain/business-date';
import { buildReport, type Report } from '@/domain/report';
import { isSingleDay } from '@/domain/report-period';
import { aggregateBills } from '@/domain/report-rows';
import type { LocalDatabase } from '@/local-db/local-database';
import { RETENTION_DAYS } from '@/local-db/prune';

/** Whether the phone holds every bill of `range`, and so answers without the server. */
export function isLocalRange(range: DateRange, today: string): boolean {
  return isSingleDay(range) && range.startDate >= addDaysToDate(today, -RETENTION_DAYS);
}

/** Unsent and rejected bills count. A null `clerkUid` means every clerk's bills. */
export function buildLocalReport(
  database: LocalDatabase,
  date: string,
  clerkUid: string | null,
): Report {
  const bills = database.bills
    .listByDate(date)
    .filter((bill) => clerkUid === null || bill.clerkUid === clerkUid);
  const rows = aggregateBills(date, bills, {
    findVoid: (billId) => database.voids.find(billId),
    findProduct: (id) => database.products.get(id),
    findTicketType: (id) => database.ticketTypes.get(id),
    findStaffName: (uid) => database.staff.get(uid)?.name,
  });
  return buildReport({ startDate: date, endDate: date }, rows);
}

/** Counts the bills of `range`, and the voids of such bills, that the server has not accepted. */
export function countUnsentRecords(
  { outbox, bills }: LocalDatabase,
  range: DateRange,
  clerkUid: string | null,
): number {
  return [
    ...outbox.listRecords('bill').filter(({ id }) => outbox.getSyncState(id) !== 'synced'),
    ...outbox.listRecords('void').flatMap(({ billId }) => bills.get(billId) ?? []),
  ].filter((bill) => {
    const date = getBusinessDate(new Date(bill.createdAt));
    const isInRange = date >= range.startDate && date <= range.endDate;
    return isInRange && (clerkUid === null || bill.clerkUid === clerkUid);
  }).length;
}
