import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { showErrorToast } from '@/components/error-messages';
import { goBack } from '@/components/navigation';
import { RequestErrorView } from '@/components/RequestErrorView';
import { StandardStateView } from '@/components/StandardStateView';
import {
  Banner,
  Button,
  Card,
  Column,
  Divider,
  IconCircle,
  playHaptic,
  Row,
  Screen,
  ShortcutRow,
  SkeletonList,
  StateView,
  Text,
} from '@/design-system';
import { getSpeciesName } from '@/domain/species';
import { useFormatter, useTranslation } from '@/i18n';
import { ApiError } from '@/services/api/api-client';
import {
  type AttentionItem,
  fetchAttentionItem,
  reviewAttentionItem,
} from '@/services/api/attention-api';
import { useOffice } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

import { CodeTimeline } from './CodeTimeline';
import { describeItem, KIND_APPEARANCES } from './item-text';
import { RelatedBills } from './RelatedBills';

const ICON_SIZE = 48;

/** The server deletes an unreviewed item once later records resolve it. */
function isResolvedError(error: unknown): boolean {
  return error instanceof ApiError && error.failure === 'not_found';
}

function ReviewBanner({ item }: { item: AttentionItem }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (item.reviewedAt === null) return null;
  const message = t('attention.review.author', {
    name: item.reviewerName ?? '',
    time: formatDateTime(item.reviewedAt),
  });
  if (item.status === 'open') {
    const title = t('attention.review.worsened');
    return <Banner tone="danger" icon="trending-up" title={title} message={message} />;
  }
  const title = item.isResolved ? t('attention.resolved.title') : undefined;
  return <Banner tone="success" title={title} message={message} />;
}

function ItemBody({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { details } = item;
  const { title, summary } = describeItem(details, t, formatter);
  return (
    <>
      <ReviewBanner item={item} />
      <Card>
        <Row>
          <IconCircle {...KIND_APPEARANCES[details.kind]} size={ICON_SIZE} />
          <Column gap="none" fills>
            <Text preset="subtitle">{title}</Text>
            <Text preset="caption" color="muted">
              {formatter.formatDateTime(item.occurredAt)}
            </Text>
          </Column>
        </Row>
        <Text>{summary}</Text>
        <Divider />
        <Text preset="caption" color="muted">
          {t(`attention.kinds.${details.kind}.advice`)}
        </Text>
      </Card>
      {details.kind === 'oversold_chhapan' && (
        <ShortcutRow
          icon="forest-outline"
          title={t('attention.openChhapan', { markNo: details.markNo })}
          detail={getSpeciesName(details.species, formatter.language)}
          onPress={() => router.navigate(`/chhapans/${details.chhapanId}`)}
        />
      )}
      {'entries' in details && <CodeTimeline details={details} />}
      {details.billIds.length > 0 && <RelatedBills billIds={details.billIds} />}
    </>
  );
}

function ReviewButton({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation();
  const { api } = useOffice();
  const queryClient = useQueryClient();
  const review = useMutation({
    mutationFn: () => reviewAttentionItem(api, item),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['attention'] }),
    onError: (error) => isResolvedError(error) || showErrorToast(t, error),
  });

  function handleReviewed({ status }: AttentionItem): void {
    if (status === 'open') return;
    playHaptic('save');
    goBack();
  }

  return (
    <Button
      icon="check"
      label={t('attention.review.action')}
      isLoading={review.isPending}
      onPress={() => review.mutate(undefined, { onSuccess: handleReviewed })}
    />
  );
}

export function AttentionDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { api } = useOffice();
  const { isOnline } = useSyncStatus();
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: ['attention', 'item', id],
    queryFn: () => fetchAttentionItem(api, id),
    enabled: isOnline && isFocused,
  });
  const item = isResolvedError(error) ? null : data;

  function renderBody(): ReactElement {
    if (item) return <ItemBody item={item} />;
    if (item === null) {
      return (
        <StateView
          icon="check-decagram"
          title={t('attention.resolved.title')}
          message={t('attention.resolved.message')}
          action={{ label: t('common.actions.back'), onPress: goBack }}
        />
      );
    }
    if (!isOnline) return <StandardStateView state="offline" message={t('attention.offline')} />;
    if (error) return <RequestErrorView error={error} onRetry={() => void refetch()} />;
    return <SkeletonList />;
  }

  return (
    <Screen
      title={t('attention.title')}
      onBack={goBack}
      footer={item?.status === 'open' && <ReviewButton item={item} />}
    >
      {renderBody()}
    </Screen>
  );
}
