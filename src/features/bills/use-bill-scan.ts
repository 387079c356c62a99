import { useMemo, useSyncExternalStore } from 'react';

import type { PagingStatus } from '@/components/paging-status';
import type { Bill } from '@/domain/bills';
import { type BillCriteria, BillScanner } from '@/local-db/bill-scanner';
import { useOffice } from '@/store/office-context';

interface BillScan extends PagingStatus {
  bills: Bill[];
}

/** The phone's bills of any date that match `criteria`, which must be memoized. */
export function useBillScan(criteria: BillCriteria): BillScan {
  const { database } = useOffice();
  const scanner = useMemo(() => new BillScanner(database, criteria), [database, criteria]);
  const result = useSyncExternalStore(scanner.subscribe, scanner.getResult);
  return { ...result, error: null, fetchMore: scanner.loadNextPage };
}
