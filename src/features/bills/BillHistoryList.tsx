import { type ReactElement, useMemo } from 'react';

import { StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { BillCriteria } from '@/local-db/bill-scanner';

import { BillList } from './BillList';
import { mergeBills } from './listed-bills';
import { useBillScan } from './use-bill-scan';
import { useServerBills } from './use-server-bills';

interface BillHistoryListProps {
  filter: { customerId: string } | { chhapanId: string };
  /** Scrolls with the list, above its first row. */
  header?: ReactElement;
  /** What makes a sale appear here. */
  emptyMessage?: string;
}

function createCriteria(entityId: string, isCustomerId: boolean): BillCriteria {
  return {
    substring: entityId,
    matchesBill: (bill) =>
      bill.type === 'sale' &&
      (isCustomerId
        ? bill.customerId === entityId
        : bill.lines.some(({ chhapanId }) => chhapanId === entityId)),
  };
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
  const scan = useBillScan(
    useMemo(() => createCriteria(entityId, isCustomerFilter), [entityId, isCustomerFilter]),
  );
  const history = useServerBills(filter);
  const listedBills = useMemo(
    () => mergeBills(scan.bills, history.serverBills),
    [scan.bills, history.serverBills],
  );

  return (
    <BillList
      listedBills={listedBills}
      paging={scan.state === 'loading' ? scan : history}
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
