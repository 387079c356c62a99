import type { ReactElement } from 'react';

import type { PagingStatus } from '@/components/paging-status';
import { PagingFooter } from '@/components/PagingFooter';
import { StandardStateView } from '@/components/StandardStateView';
import { CardList } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { BillRow } from './BillRow';
import type { ListedBill } from './listed-bills';

interface BillListProps {
  listedBills: ListedBill[];
  paging: PagingStatus;
  hasDayTitles: boolean;
  header?: ReactElement;
  scrollResetKey?: string;
  /** Shown only when no more bills can load. */
  emptyState: ReactElement;
}

export function BillList({
  listedBills,
  paging,
  hasDayTitles,
  header,
  scrollResetKey,
  emptyState,
}: BillListProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const isOfflineAndEmpty = paging.state === 'offline' && listedBills.length === 0;
  const offlineState = <StandardStateView state="offline" message={t('bills.history.offline')} />;
  return (
    <CardList
      data={listedBills}
      scrollResetKey={scrollResetKey}
      keyExtractor={({ bill }) => bill.id}
      renderRow={(listedBill) => <BillRow {...listedBill} />}
      getSectionTitle={
        hasDayTitles ? ({ bill }) => formatRelativeDate(bill.createdAt, today) : undefined
      }
      ListHeaderComponent={header}
      ListEmptyComponent={paging.state === 'complete' ? emptyState : null}
      ListFooterComponent={
        isOfflineAndEmpty ? (
          offlineState
        ) : (
          <PagingFooter status={paging} keyPrefix="bills.history" />
        )
      }
      onEndReached={paging.state === 'partial' ? paging.fetchMore : undefined}
    />
  );
}
