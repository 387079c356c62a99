import { useCallback } from 'react';

import type { Chhapan } from '@/domain/catalog';
import type { Topic } from '@/local-db/change-feed';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { sortChhapans } from './chhapan-list';

/** The remaining volume also depends on pending sales and voids. */
const TOPICS: readonly Topic[] = ['chhapan', 'bills', 'voids', 'outbox'];

function queryChhapans(database: LocalDatabase): Chhapan[] {
  return sortChhapans(database.chhapans.list());
}

export function useChhapans(): Chhapan[] {
  return useDatabaseQuery(TOPICS, queryChhapans);
}

export function useChhapan(id: string | undefined): Chhapan | undefined {
  const query = useCallback(
    (database: LocalDatabase) => (id === undefined ? undefined : database.chhapans.get(id)),
    [id],
  );
  return useDatabaseQuery(TOPICS, query);
}
