import { type ReactElement, useCallback, useMemo } from 'react';

import { StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';

import { BillList } from './BillList';
import { mergeBills } from './listed-bills';
import { useServerBills } from './use-server-bills';

interface BillHistoryListProps {
  filter: { customerId: string } | { chhapanId: string };
  /** Scrolls with the list, above its first row. */
  header?: ReactElement;
  /** What makes a sale appear here. */
  emptyMessage?: string;
}

/** The sales of a customer or chhapan, newest first, for a `Screen` with `body="list"`. */
export function BillHistoryList({
  filter,
  header,
  emptyMessage,
}: BillHistoryListProps): ReactElement {
  const { t } = useTranslation();
  const isCustomerFilter = 'customerId' in filter;
  const entityId = isCustomerFilter ? filter.customerId : filter.chhapanId;
  const localSales = useDatabaseQuery(
    ['bills'],
    useCallback(
      ({ bills }: LocalDatabase) =>
        isCustomerFilter ? bills.listSalesByCustomer(entityId) : bills.listSalesByChhapan(entityId),
      [isCustomerFilter, entityId],
    ),
  );
  const history = useServerBills(filter);
  const listedBills = useMemo(
    () => mergeBills(localSales, history.serverBills),
    [localSales, history.serverBills],
  );

  return (
    <BillList
      listedBills={listedBills}
      history={history}
      hasDayTitles
      header={header}
      emptyState={
        <StateView
          icon="receipt-text-outline"
          title={t('bills.history.empty')}
          message={emptyMessage}
        />
      }
    />
  );
}
