import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useCallback } from 'react';

import { getErrorMessageKey } from '@/components/error-messages';
import { Banner, ListGroup, SectionHeader, SkeletonList } from '@/design-system';
import { BillRow } from '@/features/bills';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import type { ApiClient } from '@/services/api/api-client';
import { fetchBillHistory, type ServerBill } from '@/services/api/bills-api';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';

async function fetchBills(api: ApiClient, billIds: string[]): Promise<ServerBill[]> {
  const pages = await Promise.all(
    billIds.map((billId) => fetchBillHistory(api, { billId }, undefined)),
  );
  return pages.flatMap((page) => page.serverBills);
}

/** Rows that open each bill's receipt. Bills that the phone lacks come from the server. */
export function RelatedBills({ billIds }: { billIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const { api } = useOffice();
  const localBills = useDatabaseQuery(
    ['bills'],
    useCallback(({ bills }: LocalDatabase) => billIds.map((id) => bills.get(id)), [billIds]),
  );
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['billsById', billIds],
    queryFn: () => fetchBills(api, billIds),
    enabled: localBills.includes(undefined),
  });
  const rows = billIds.flatMap((id, index) => {
    const serverBill = data?.find(({ bill }) => bill.id === id);
    const bill = localBills[index] ?? serverBill?.bill;
    return bill ? <BillRow key={id} bill={bill} serverBill={serverBill} /> : [];
  });

  return (
    <>
      <SectionHeader title={t('attention.sections.bills', { count: billIds.length })} />
      {isLoading ? <SkeletonList rowCount={billIds.length} /> : <ListGroup>{rows}</ListGroup>}
      {error !== null && rows.length < billIds.length && (
        <Banner
          tone="danger"
          title={t('bills.history.failed')}
          message={t(getErrorMessageKey(error))}
          action={{
            label: t('common.actions.retry'),
            icon: 'refresh',
            onPress: () => void refetch(),
          }}
        />
      )}
    </>
  );
}
