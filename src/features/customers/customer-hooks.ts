import { useCallback } from 'react';

import type { Customer } from '@/domain/catalog';
import { createCustomerIndex, type CustomerIndex } from '@/domain/customer-index';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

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

export function useCustomerIndex(): CustomerIndex {
  return useDatabaseQuery(['customer'], getCustomerIndex);
}

export function useCustomer(id: string | undefined): Customer | undefined {
  return useDatabaseQuery(
    ['customer'],
    useCallback(({ customers }: LocalDatabase) => (id ? customers.get(id) : undefined), [id]),
  );
}
