import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/navigation';
import { FIRST_CURSOR, getPagingStatus } from '@/components/paging-status';
import { PagingFooter } from '@/components/PagingFooter';
import { RequestErrorView } from '@/components/RequestErrorView';
import { StandardStateView } from '@/components/StandardStateView';
import { CardList, ChipGroup, Screen, SkeletonList, StateView } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import { type AttentionStatus, fetchAttentionItems } from '@/services/api/attention-api';
import { useOffice } from '@/store/office-context';
import { useSyncStatus, useToday } from '@/store/time-hooks';

import { AttentionRow } from './AttentionRow';
import { useAttentionCount } from './use-attention-count';

function AttentionList({ status }: { status: AttentionStatus }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { api } = useOffice();
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();
  const today = useToday();
  const query = useInfiniteQuery({
    queryKey: ['attention', 'list', status],
    queryFn: ({ pageParam }) => fetchAttentionItems(api, status, pageParam),
    initialPageParam: FIRST_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isOnline && isFocused,
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const paging = getPagingStatus(query, isOnline);

  if (!isOnline) return <StandardStateView state="offline" message={t('attention.offline')} />;
  if (items.length > 0) {
    return (
      <CardList
        data={items}
        keyExtractor={({ id }) => id}
        renderRow={(item) => <AttentionRow item={item} />}
        getSectionTitle={({ occurredAt }) => formatRelativeDate(occurredAt, today)}
        ListFooterComponent={
          query.isRefetching ? null : <PagingFooter status={paging} keyPrefix="attention.history" />
        }
        onEndReached={paging.state === 'partial' ? paging.fetchMore : undefined}
      />
    );
  }
  if (paging.state === 'failed') {
    return <RequestErrorView error={paging.error} onRetry={paging.fetchMore} />;
  }
  if (paging.state !== 'complete') return <SkeletonList />;
  return (
    <StateView
      icon={status === 'open' ? 'check-decagram' : 'clipboard-check-outline'}
      title={t(`attention.empty.${status}.title`)}
      message={t(`attention.empty.${status}.message`)}
    />
  );
}

export function AttentionListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const [status, setStatus] = useState<AttentionStatus>('open');
  const openCount = useAttentionCount();
  const countSuffix = openCount > 0 ? ` · ${formatCount(openCount)}` : '';
  return (
    <Screen title={t('attention.title')} onBack={goBack} body="list">
      <ChipGroup
        label={t('attention.statuses.label')}
        value={status}
        onChange={setStatus}
        options={[
          { value: 'open', label: t('attention.statuses.open') + countSuffix },
          { value: 'reviewed', label: t('attention.statuses.reviewed') },
        ]}
      />
      <AttentionList key={status} status={status} />
    </Screen>
  );
}
