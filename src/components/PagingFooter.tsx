import type { ReactElement } from 'react';

import { Banner, Button, SkeletonList } from '@/design-system';
import { useTranslation } from '@/i18n';

import { getErrorMessageKey } from './error-messages';
import type { PagingStatus } from './paging-status';

interface PagingFooterProps {
  status: PagingStatus;
  /** The translations that name what the list holds. */
  keyPrefix: 'bills.history' | 'closings.history' | 'attention.history';
}

/** The end of a list whose older rows come from the server. */
export function PagingFooter({ status, keyPrefix }: PagingFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const { state, error, fetchMore } = status;
  switch (state) {
    case 'loading':
      return <SkeletonList rowCount={2} />;
    case 'offline':
      return (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('common.states.offline.title')}
          message={t(`${keyPrefix}.offline`)}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title={t(`${keyPrefix}.failed`)}
          message={t(getErrorMessageKey(error))}
          action={{ label: t('common.actions.retry'), icon: 'refresh', onPress: fetchMore }}
        />
      );
    case 'partial':
      return <Button variant="tonal" label={t(`${keyPrefix}.more`)} onPress={fetchMore} />;
    case 'complete':
      return null;
  }
}
