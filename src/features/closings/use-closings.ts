import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { FIRST_CURSOR, getPagingStatus, type PagingStatus } from '@/components/paging-status';
import type { Closing, ClosingSummary } from '@/domain/closings';
import type { LocalDatabase } from '@/local-db/local-database';
import { overlayRows } from '@/local-db/repository-context';
import { fetchClosings } from '@/services/api/closings-api';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice, usePermission } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

function sortNewestFirst(closings: Closing[]): Closing[] {
  return [...closings].sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));
}

/** A shared phone also holds other people's closings, which only an admin may see. */
export function useLocalClosings(): Closing[] {
  const { uid } = useOffice().session.staff;
  const isAdmin = usePermission('manageOffice');
  const queryClosings = useCallback(
    ({ closings }: LocalDatabase) =>
      sortNewestFirst(closings.list().filter(({ clerkUid }) => isAdmin || clerkUid === uid)),
    [isAdmin, uid],
  );
  return useDatabaseQuery(['closings'], queryClosings);
}

/** The phone's closings and the pages fetched from the server, newest first. */
export function useClosingHistory(): { closings: Closing[]; status: PagingStatus } {
  const { api, session } = useOffice();
  const { isOnline } = useSyncStatus();
  const localClosings = useLocalClosings();
  const query = useInfiniteQuery({
    queryKey: ['closings', session.staff.role],
    queryFn: ({ pageParam }) => fetchClosings(api, pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline,
  });
  const closings = useMemo(() => {
    const serverClosings = query.data?.pages.flatMap((page) => page.closings) ?? [];
    return sortNewestFirst(overlayRows<Closing>(serverClosings, localClosings));
  }, [query.data, localClosings]);
  return { closings, status: getPagingStatus(query, isOnline) };
}

export function useOpenSummary(): ClosingSummary {
  const { uid } = useOffice().session.staff;
  return useDatabaseQuery(
    ['bills', 'voids', 'closings'],
    useCallback(({ closings }: LocalDatabase) => closings.getOpenSummary(uid), [uid]),
  );
}
