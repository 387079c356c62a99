import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { DateRange } from '@/domain/business-date';
import type { LocalDatabase } from '@/local-db/local-database';
import { fetchPhoneSyncs } from '@/services/api/reports-api';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

import { listSyncGaps, type ReportGap } from '../report-gaps';
import { useReportClerk } from './use-report-clerk';

const REFRESH_INTERVAL_MS = 60_000;

/** The list of phones is stored, so that the gaps also show offline. */
export function useSyncGaps({ startDate, endDate }: DateRange): ReportGap[] {
  const { api, database, services, session } = useOffice();
  const { isOnline, failure, isRoleCurrent } = useSyncStatus();
  const clerkUid = useReportClerk()?.uid ?? null;
  const isConnected = isOnline && failure === null;
  const { deviceShort } = session;

  useQuery({
    queryKey: ['phoneSyncs'],
    queryFn: async () => {
      const phones = await fetchPhoneSyncs(api);
      const fetchedAt = services.clock.getNow().toISOString();
      database.metadata.set('phoneSyncs', { phones, fetchedAt });
      return phones;
    },
    enabled: isRoleCurrent,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  return useDatabaseQuery(
    ['metadata', 'staff'],
    useCallback(
      (localDatabase: LocalDatabase) =>
        listSyncGaps(localDatabase, { startDate, endDate }, { deviceShort, clerkUid, isConnected }),
      [startDate, endDate, deviceShort, clerkUid, isConnected],
    ),
  );
}
