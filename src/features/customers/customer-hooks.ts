import { useCallback, useDeferredValue } from 'react';

import type { Customer } from '@/domain/catalog';
import { createCustomerIndex, type CustomerIndex } from '@/domain/customer-index';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';

/** Outlives the screens, so that opening the picker for each sale does not build the index again. */
const cachedIndexes = new WeakMap<LocalDatabase, { version: number; index: CustomerIndex }>();

export function getCustomerIndex(database: LocalDatabase): CustomerIndex {
  const version = database.changes.getVersion(['customer']);
  const cached = cachedIndexes.get(database);
  if (cached?.version === version) return cached.index;
  const index = createCustomerIndex(database.customers.list(), cached?.index);
  cachedIndexes.set(database, { version, index });
  return index;
}

/** Null for one render before the first build, so that a large register does not delay the screen. */
export function useCustomerIndex(): CustomerIndex | null {
  const isReady = useDeferredValue(true, cachedIndexes.has(useOffice().database));
  return useDatabaseQuery(
    ['customer'],
    useCallback(
      (database: LocalDatabase) => (isReady ? getCustomerIndex(database) : null),
      [isReady],
    ),
  );
}

export function useCustomer(id: string | undefined): Customer | undefined {
  return useDatabaseQuery(
    ['customer'],
    useCallback(({ customers }: LocalDatabase) => (id ? customers.get(id) : undefined), [id]),
  );
}
