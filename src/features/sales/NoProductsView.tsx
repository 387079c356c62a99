import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { StandardStateView } from '@/components/StandardStateView';
import { SkeletonList, StateView } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice, usePermission } from '@/store/office-context';
import { useSyncStatus } from '@/store/time-hooks';

function queryHasSynced(database: LocalDatabase): boolean {
  return database.metadata.get('lastSyncAt') !== undefined;
}

/** Before the first sync, an empty price list may only mean that it has not arrived. */
export function NoProductsView(): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useOffice();
  const canAddProducts = usePermission('manageOffice');
  const hasSynced = useDatabaseQuery(['metadata'], queryHasSynced);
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
      icon="storefront-outline"
      title={t('sales.empty.title')}
      message={t(canAddProducts ? 'sales.empty.adminMessage' : 'sales.empty.clerkMessage')}
      action={
        canAddProducts
          ? {
              label: t('sales.empty.openPriceList'),
              icon: 'tag-multiple-outline',
              onPress: () => router.navigate('/price-list'),
            }
          : undefined
      }
    />
  );
}
