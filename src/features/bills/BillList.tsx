import type { ReactElement } from 'react';

import type { PagingStatus } from '@/components/paging-status';
import { PagingFooter } from '@/components/PagingFooter';
import { CardList } from '@/design-system';
import { useFormatter } from '@/i18n';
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
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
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
      ListFooterComponent={<PagingFooter status={paging} keyPrefix="bills.history" />}
      onEndReached={paging.state === 'partial' ? paging.fetchMore : undefined}
    />
  );
}
