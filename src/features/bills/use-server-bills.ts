import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { FIRST_CURSOR, getPagingStatus, type PagingStatus } from '@/components/paging-status';
import {
  type BillHistoryFilter,
  fetchBillHistory,
  type ServerBill,
} from '@/services/api/bills-api';
import { useOffice } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

interface ServerBills extends PagingStatus {
  serverBills: ServerBill[];
}

/** Pages through the server's history. A null `filter` fetches nothing and is `complete`. */
export function useServerBills(filter: BillHistoryFilter | null): ServerBills {
  const { api, database } = useOffice();
  const { isOnline } = useSyncStatus();
  const query = useInfiniteQuery({
    queryKey: ['billHistory', filter],
    queryFn: ({ pageParam }) => filter && fetchBillHistory(api, filter, pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page?.nextCursor,
    enabled: filter !== null && isOnline,
  });
  const { data, fetchNextPage } = query;
  const serverBills = useMemo(
    () => data?.pages.flatMap((page) => page?.serverBills ?? []) ?? [],
    [data],
  );

  const status = getPagingStatus(query, isOnline);
  const state = filter === null ? 'complete' : status.state;
  const isDayFilter = filter !== null && 'date' in filter;
  useEffect(() => {
    if (state !== 'partial') return;
    // A day is searched as a whole, and a page that the phone already holds adds no row to scroll to.
    const lastPageBills = data?.pages.at(-1)?.serverBills ?? [];
    if (isDayFilter || lastPageBills.every(({ bill }) => database.bills.getAccepted(bill))) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [state, data, isDayFilter, database, fetchNextPage]);

  return { ...status, state, serverBills };
}
