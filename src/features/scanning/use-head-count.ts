import { useCallback } from 'react';

import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useToday } from '@/store/time-hooks';

/** Returns the number of people admitted today. */
export function useHeadCount(): number {
  const today = useToday();
  return useDatabaseQuery(
    ['scans'],
    useCallback((database: LocalDatabase) => database.scans.getHeadCount(today), [today]),
  );
}
