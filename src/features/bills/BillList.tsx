import type { ReactElement } from 'react';

import { getErrorMessageKey } from '@/components/error-messages';
import { Banner, Button, CardList, SkeletonList } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import { useToday } from '@/store/time-hooks';

import { BillRow } from './BillRow';
import type { ListedBill } from './listed-bills';
import type { ServerBills } from './use-server-bills';

function HistoryFooter({ state, error, fetchMore }: ServerBills): ReactElement | null {
  const { t } = useTranslation();
  switch (state) {
    case 'loading':
      return <SkeletonList rowCount={2} />;
    case 'offline':
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.states.offline.title')}
          message={t('bills.history.offline')}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t('bills.history.failed')}
          message={t(getErrorMessageKey(error))}
          action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: fetchMore }}
        />
      );
    case 'partial':
      return <Button variant="tonal" label={t('bills.history.more')} onPress={fetchMore} />;
    case 'complete':
      return null;
  }
}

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
      ListFooterComponent={<HistoryFooter {...history} />}
      onEndReached={history.state === 'partial' ? history.fetchMore : undefined}
    />
  );
}
