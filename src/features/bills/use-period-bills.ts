import { useCallback, useMemo } from 'react';

import type { PagingStatus } from '@/components/paging-status';
import type { Bill } from '@/domain/bills';
import { addDaysToDate, getBusinessDate } from '@/domain/business-date';
import type { BillCriteria } from '@/local-db/bill-scanner';
import type { LocalDatabase } from '@/local-db/local-database';
import { RETENTION_DAYS } from '@/local-db/prune';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useToday } from '@/store/time-hooks';

import { createBillMatcher } from './bill-search';
import { type BillFilter, filterBills, type ListedBill, mergeBills } from './listed-bills';
import { useBillScan } from './use-bill-scan';
import { useServerBills } from './use-server-bills';

/** The period of the days that the phone holds. Any other period is one business date. */
export const RECENT_PERIOD = 'recent';

const RECENT_PAGE_SIZE = 1_000;

/** Excludes every stored date, so that the scan reads nothing. */
const NO_BILLS: BillCriteria = { matchesBill: () => false, firstDate: '9999-12-31' };

/** An unsent bill is listed whatever its age, so that the "unsent" filter misses none. */
function listUnsentAndVoidedBills(database: LocalDatabase, firstDate: string): Bill[] {
  const { bills, outbox, voids } = database;
  const voidedBills = voids.list().flatMap(({ id, billId }) => {
    const bill = bills.get(billId);
    if (bill === undefined) return [];
    const isRecent = getBusinessDate(new Date(bill.createdAt)) >= firstDate;
    return isRecent || outbox.get(id) !== undefined ? [bill] : [];
  });
  return [...outbox.listRecords('bill'), ...voidedBills];
}

/** Returns the bills of `period` that match `filter` and `query`, newest first. */
export function usePeriodBills(
  period: string,
  filter: BillFilter,
  query: string,
): { listedBills: ListedBill[]; paging: PagingStatus } {
  const firstDate = addDaysToDate(useToday(), -RETENTION_DAYS);
  const matchesQuery = useMemo(() => createBillMatcher(query), [query]);
  const isRecent = period === RECENT_PERIOD;
  // One date, the outbox and the voids have indexes; anything else needs a scan of every date.
  const needsScan = isRecent && (filter === 'all' || filter === 'unprinted');

  const scan = useBillScan(
    useMemo(() => {
      if (!needsScan) return NO_BILLS;
      const matchesBill = (bill: Bill): boolean =>
        (filter === 'all' || bill.printState !== 'printed') && matchesQuery(bill);
      return { matchesBill, firstDate, pageSize: RECENT_PAGE_SIZE };
    }, [needsScan, filter, matchesQuery, firstDate]),
  );
  const indexedBills = useDatabaseQuery(
    needsScan ? [] : ['bills', 'voids'],
    useCallback(
      (database: LocalDatabase) => {
        if (needsScan) return null;
        return isRecent
          ? listUnsentAndVoidedBills(database, firstDate)
          : database.bills.listByDate(period);
      },
      [needsScan, isRecent, period, firstDate],
    ),
  );
  const history = useServerBills(!isRecent && period < firstDate ? { date: period } : null);

  const localBills = indexedBills ?? scan.bills;
  const periodBills = useMemo(
    () => mergeBills(localBills, history.serverBills),
    [localBills, history.serverBills],
  );
  const listedBills = useDatabaseQuery(
    ['voids', 'outbox'],
    useCallback(
      (database: LocalDatabase) =>
        filterBills(database, periodBills, filter).filter(({ bill }) => matchesQuery(bill)),
      [periodBills, filter, matchesQuery],
    ),
  );
  return { listedBills, paging: needsScan ? scan : history };
}
