import { useCallback } from 'react';

import type { Customer } from '@/domain/catalog';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { useSaleDraft } from './sale-draft.store';

export function useDraftCustomer(): Customer | null {
  const customerId = useSaleDraft((draft) => draft.customerId);
  const queryCustomer = useCallback(
    (database: LocalDatabase) => (customerId && database.customers.get(customerId)) || null,
    [customerId],
  );
  return useDatabaseQuery(['customer'], queryCustomer);
}
