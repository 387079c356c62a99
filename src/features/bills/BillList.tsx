import type { ReactElement } from 'react';

import { PagingFooter } from '@/components/PagingFooter';
import { CardList } from '@/design-system';
import { useFormatter } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { BillRow } from './BillRow';
import type { ListedBill } from './listed-bills';
import type { ServerBills } from './use-server-bills';

interface BillListProps {
  listedBills: ListedBill[];
  history: ServerBills;
  hasDayTitles: boolean;
  header?: ReactElement;
  scrollResetKey?: string;
  /** Shown only when the server has no more bills to add. */
  emptyState: ReactElement;
}

export function BillList({
  listedBills,
  history,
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
      ListEmptyComponent={history.state === 'complete' ? emptyState : null}
      ListFooterComponent={<PagingFooter status={history} keyPrefix="bills.history" />}
      onEndReached={history.state === 'partial' ? history.fetchMore : undefined}
    />
  );
}
