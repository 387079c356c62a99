import { useCallback } from 'react';

import { useValidationText } from '@/components/form';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { type ResolvedLine, type ResolvedSale, resolveSale } from './resolve-draft';
import { useSaleDraft } from './sale-draft.store';

export function useResolvedSale(): ResolvedSale {
  const lines = useSaleDraft((draft) => draft.lines);
  const customerId = useSaleDraft((draft) => draft.customerId);
  const querySale = useCallback(
    (database: LocalDatabase) => resolveSale({ lines, customerId }, database),
    [lines, customerId],
  );
  return useDatabaseQuery(['product', 'chhapan', 'customer'], querySale);
}

/** Withholds the error of unfinished input until a submit has been refused. */
export function useLineErrorText({ error }: ResolvedLine): string | undefined {
  const showsAllErrors = useSaleDraft((draft) => draft.showsAllErrors);
  return useValidationText(error?.isIncomplete && !showsAllErrors ? undefined : error?.message);
}
