import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** The `initialPageParam` of a list that the server pages by cursor. */
export const FIRST_CURSOR: string | undefined = undefined;

export interface PagingStatus {
  state: 'loading' | 'offline' | 'failed' | 'partial' | 'complete';
  error: unknown;
  /** Fetches the next page, or repeats the request that failed. */
  fetchMore: () => void;
}

/** Describes how much of a list has been read from the server. */
export function getPagingStatus(query: UseInfiniteQueryResult, isOnline: boolean): PagingStatus {
  const { data, error, isFetching, hasNextPage, isRefetchError, fetchNextPage, refetch } = query;

  function getState(): PagingStatus['state'] {
    if (isFetching) return 'loading';
    if (data !== undefined && !hasNextPage && error === null) return 'complete';
    if (!isOnline) return 'offline';
    return error === null ? 'partial' : 'failed';
  }

  return {
    state: getState(),
    error,
    fetchMore: () => void (hasNextPage && !isRefetchError ? fetchNextPage() : refetch()),
  };
}
