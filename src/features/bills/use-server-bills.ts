import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  type BillHistoryFilter,
  fetchBillHistory,
  type ServerBill,
} from '@/services/api/bills-api';
import { useOffice } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

export interface ServerBills {
  serverBills: ServerBill[];
  state: 'loading' | 'offline' | 'failed' | 'partial' | 'complete';
  error: unknown;
  /** Fetches the next page, or repeats the request that failed. */
  fetchMore: () => void;
}

const FIRST_CURSOR: string | undefined = undefined;

/** Pages through the server's history. A null `filter` fetches nothing and is `complete`. */
export function useServerBills(filter: BillHistoryFilter | null): ServerBills {
  const { api, database } = useOffice();
  const { isOnline } = useSyncStatus();
  const { data, error, isFetching, hasNextPage, isRefetchError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['billHistory', filter],
      queryFn: ({ pageParam }) => filter && fetchBillHistory(api, filter, pageParam),
      initialPageParam: FIRST_CURSOR,
      getNextPageParam: (page) => page?.nextCursor,
      enabled: filter !== null && isOnline,
    });
  const serverBills = useMemo(
    () => data?.pages.flatMap((page) => page?.serverBills ?? []) ?? [],
    [data],
  );

  function getState(): ServerBills['state'] {
    if (filter === null) return 'complete';
    if (isFetching) return 'loading';
    if (data !== undefined && !hasNextPage && error === null) return 'complete';
    if (!isOnline) return 'offline';
    return error === null ? 'partial' : 'failed';
  }

  const state = getState();
  const isDayFilter = filter !== null && 'date' in filter;
  useEffect(() => {
    if (state !== 'partial') return;
    // A day is searched as a whole, and a page that the phone already holds adds no row to scroll to.
    const lastPageBills = data?.pages.at(-1)?.serverBills ?? [];
    if (isDayFilter || lastPageBills.every(({ bill }) => database.bills.getAccepted(bill))) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [state, data, isDayFilter, database, fetchNextPage]);

  return {
    serverBills,
    state,
    error,
    fetchMore: () => void (hasNextPage && !isRefetchError ? fetchNextPage() : refetch()),
  };
}
