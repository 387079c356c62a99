import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';

import { StatusPill } from '@/design-system';
import { useTranslation } from '@/i18n';
import { useLastSyncAt, useOutboxCounts } from '@/store/database-hooks';
import { useSyncStatus } from '@/store/time-hooks';

type Appearance = Pick<ComponentProps<typeof StatusPill>, 'label' | 'tone' | 'icon'>;

/** The count of unsent records and the offline icon. `surface` is what it is drawn over. */
export function SyncBadge({ surface = 'header' }: { surface?: 'header' | 'camera' }): ReactElement {
  const { t } = useTranslation();
  const { pendingCount, conflictCount } = useOutboxCounts();
  const { isOnline, failure } = useSyncStatus();
  const hasSynced = useLastSyncAt() !== undefined;
  const isOffline = !isOnline || failure === 'unreachable';

  function getAppearance(): Appearance {
    if (conflictCount > 0) {
      const label = t('home.badge.conflicts', { count: conflictCount });
      return { label, tone: 'danger', icon: isOffline ? 'cloud-off-outline' : 'sync-alert' };
    }
    if (pendingCount > 0) {
      const label = t('home.badge.pending', { count: pendingCount });
      const icon = isOffline ? 'cloud-off-outline' : 'cloud-upload-outline';
      return { label, tone: 'warning', icon };
    }
    if (isOffline)
      return { label: t('home.badge.offline'), tone: surface, icon: 'cloud-off-outline' };
    if (failure) return { label: t('home.badge.failed'), tone: 'warning', icon: 'sync-alert' };
    if (!hasSynced) return { label: t('home.badge.syncing'), tone: surface, icon: 'sync' };
    return { label: t('home.badge.synced'), tone: surface, icon: 'cloud-check-outline' };
  }

  const appearance = getAppearance();
  const hasUnsentRecords = pendingCount + conflictCount > 0;
  return (
    <StatusPill
      {...appearance}
      testID="sync-badge"
      accessibilityLabel={
        isOffline && hasUnsentRecords
          ? `${appearance.label}, ${t('home.badge.offline')}`
          : appearance.label
      }
      onPress={() => router.push('/sync')}
    />
  );
}
