import { useMemo, useSyncExternalStore } from 'react';

import type { Office } from '@/domain/catalog';
import type { Topic } from '@/local-db/change-feed';
import type { LocalDatabase } from '@/local-db/local-database';
import type { OutboxCounts } from '@/local-db/outbox';

import { queryOfficeProfile } from './home-queries';
import { useOffice } from './office-context';

/**
 * Returns `query(database)`, and runs it again when one of `topics` changes. `query` must be stable:
 * a module-level function, or the result of `useCallback`.
 */
export function useDatabaseQuery<Result>(
  topics: readonly Topic[],
  query: (database: LocalDatabase) => Result,
): Result {
  const { database } = useOffice();
  const { changes } = database;
  const version = useSyncExternalStore(changes.subscribe, () => changes.getVersion(topics));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` marks a change inside `database`.
  return useMemo(() => query(database), [database, query, version]);
}

function queryOutboxCounts(database: LocalDatabase): OutboxCounts {
  return database.outbox.getCounts();
}

export function useOutboxCounts(): OutboxCounts {
  return useDatabaseQuery(['outbox'], queryOutboxCounts);
}

/** Undefined only when the stored row is unreadable. */
export function useOfficeProfile(): Office | undefined {
  return useDatabaseQuery(['office'], queryOfficeProfile);
}

function queryLastSyncAt(database: LocalDatabase): string | undefined {
  return database.metadata.get('lastSyncAt');
}

/** Undefined until this phone's first complete sync. */
export function useLastSyncAt(): string | undefined {
  return useDatabaseQuery(['metadata'], queryLastSyncAt);
}
