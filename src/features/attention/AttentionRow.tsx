import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge, ListRow } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { AttentionItem } from '@/services/api/attention-api';

import { describeItem, KIND_APPEARANCES } from './item-text';

function ReviewBadge({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation();
  return item.status === 'open' ? (
    <Badge tone="danger" icon="trending-up" label={t('attention.review.worsened')} />
  ) : (
    <Badge tone="success" icon="check" label={item.reviewerName ?? ''} />
  );
}

export function AttentionRow({ item }: { item: AttentionItem }): ReactElement {
  const { t } = useTranslation();
  const { title, summary } = describeItem(item.details, t, useFormatter());
  const { icon, tone } = KIND_APPEARANCES[item.details.kind];
  return (
    <ListRow
      icon={icon}
      tone={item.status === 'open' ? tone : 'neutral'}
      title={title}
      subtitle={summary}
      onPress={() => router.navigate(`/attention/${item.id}`)}
    >
      {item.reviewedAt !== null && <ReviewBadge item={item} />}
    </ListRow>
  );
}
