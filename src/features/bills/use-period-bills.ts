import { useCallback, useMemo } from 'react';

import type { Bill } from '@/domain/bills';
import { addDaysToDate, getBusinessDate } from '@/domain/business-date';
import type { LocalDatabase } from '@/local-db/local-database';
import { RETENTION_DAYS } from '@/local-db/prune';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useToday } from '@/store/time-hooks';

import { type ListedBill, mergeBills } from './listed-bills';
import { type ServerBills, useServerBills } from './use-server-bills';

/** The period of the days that the phone holds. Any other period is one business date. */
export const RECENT_PERIOD = 'recent';

/** An unsent bill is listed whatever its age, so that the "unsent" filter misses none. */
function listRecentBills({ bills, outbox }: LocalDatabase, firstDate: string): Bill[] {
  return bills
    .listContaining('')
    .filter(
      (bill) =>
        outbox.get(bill.id) !== undefined || getBusinessDate(new Date(bill.createdAt)) >= firstDate,
    );
}

export function usePeriodBills(period: string): {
  periodBills: ListedBill[];
  history: ServerBills;
} {
  const firstLocalDate = addDaysToDate(useToday(), -RETENTION_DAYS);
  const isRecent = period === RECENT_PERIOD;
  const localBills = useDatabaseQuery(
    ['bills'],
    useCallback(
      (database: LocalDatabase) =>
        isRecent ? listRecentBills(database, firstLocalDate) : database.bills.listByDate(period),
      [isRecent, period, firstLocalDate],
    ),
  );
  const history = useServerBills(!isRecent && period < firstLocalDate ? { date: period } : null);
  const periodBills = useMemo(
    () => mergeBills(localBills, history.serverBills),
    [localBills, history.serverBills],
  );
  return { periodBills, history };
}
