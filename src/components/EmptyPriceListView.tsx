import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { type IconName, SkeletonList, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useLastSyncAt } from '@/store/database-hooks';
import { useOffice, usePermission } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

import { StandardStateView } from './StandardStateView';

interface EmptyPriceListViewProps {
  /** The translation area that names what is missing. */
  area: 'sales' | 'tickets';
  icon: IconName;
}

/** Before the first sync, an empty price list may only mean that it has not arrived. */
export function EmptyPriceListView({ area, icon }: EmptyPriceListViewProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useOffice();
  const canEditPrices = usePermission('manageOffice');
  const hasSynced = useLastSyncAt() !== undefined;
  const { isOnline, isSyncing, failure } = useSyncStatus();

  if (!hasSynced) {
    if (isSyncing || (isOnline && failure === null)) return <SkeletonList />;
    return (
      <StandardStateView
        state={isOnline && failure !== 'unreachable' ? 'error' : 'offline'}
        message={t('sales.empty.notSynced')}
        onRetry={() => void syncEngine.syncNow()}
      />
    );
  }
  return (
    <StateView
      icon={icon}
      title={t(`${area}.empty.title`)}
      message={t(`${area}.empty.${canEditPrices ? 'adminMessage' : 'clerkMessage'}`)}
      action={
        canEditPrices
          ? {
              label: t('sales.empty.openPriceList'),
              icon: 'tag-multiple-outline',
              onPress: () =>
                router.navigate(area === 'tickets' ? '/price-list?section=tickets' : '/price-list'),
            }
          : undefined
      }
    />
  );
}
