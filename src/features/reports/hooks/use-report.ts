import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { DateRange } from '@/domain/business-date';
import { buildReport, type Report } from '@/domain/report';
import type { LocalDatabase } from '@/local-db/local-database';
import { fetchReportRows } from '@/services/api/reports-api';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';
import { useSyncStatus, useToday } from '@/store/time-hooks';

import { buildLocalReport, countUnsentRecords, isLocalRange } from '../local-report';
import { useReportClerk } from './use-report-clerk';

export interface ReportResult {
  /** Undefined while it loads, and when the server cannot supply it. */
  report: Report | undefined;
  isLocal: boolean;
  /** This phone's records of the range that the server lacks. A local report counts them. */
  unsentCount: number;
  error: unknown;
  isOnline: boolean;
  refetch: () => void;
}

export function useReport({ startDate, endDate }: DateRange): ReportResult {
  const { api } = useOffice();
  const { isOnline } = useSyncStatus();
  const clerkUid = useReportClerk()?.uid ?? null;
  const isLocal = isLocalRange({ startDate, endDate }, useToday());

  const localReport = useDatabaseQuery(
    ['bills', 'voids', 'product', 'ticketType', 'staff'],
    useCallback(
      (database: LocalDatabase) =>
        isLocal ? buildLocalReport(database, startDate, clerkUid) : undefined,
      [isLocal, startDate, clerkUid],
    ),
  );
  const unsentCount = useDatabaseQuery(
    ['outbox'],
    useCallback(
      (database: LocalDatabase) => countUnsentRecords(database, { startDate, endDate }, clerkUid),
      [startDate, endDate, clerkUid],
    ),
  );
  const { data, error, isFetching, refetch } = useQuery({
    // The server's figures change when this phone's records arrive.
    queryKey: ['report', startDate, endDate, clerkUid, unsentCount],
    queryFn: async () => {
      const range = { startDate, endDate };
      return buildReport(range, await fetchReportRows(api, range));
    },
    enabled: !isLocal && isOnline,
  });

  // Figures from an earlier visit would pass for current ones.
  const serverReport = isOnline && error === null ? data : undefined;
  return {
    report: localReport ?? serverReport,
    isLocal,
    unsentCount,
    error: isFetching ? null : error,
    isOnline,
    refetch: () => void refetch(),
  };
}
