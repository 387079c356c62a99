import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { Banner, Icon, Row, Text } from '@/design-system';
import { useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import type { SyncState } from '@/local-db/outbox-entry';
import type { PushReason } from '@/services/api/sync-api';
import { useDatabaseQuery } from '@/store/database-hooks';

function useBillSyncState(billId: string): { syncState: SyncState; reason: PushReason | null } {
  const querySyncState = useCallback(
    ({ outbox }: LocalDatabase) => ({
      syncState: outbox.getSyncState(billId),
      reason: outbox.get(billId)?.reason ?? null,
    }),
    [billId],
  );
  return useDatabaseQuery(['outbox'], querySyncState);
}

export function RejectionBanner({ billId }: { billId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { syncState, reason } = useBillSyncState(billId);
  if (syncState !== 'conflict') return null;
  return (
    <Banner
      tone="danger"
      icon="sync-alert"
      title={t('receipt.sync.rejected')}
      message={reason ? t(`sync.reasons.${reason}`) : t('common.errors.unknown')}
      action={{ label: t('receipt.sync.open'), onPress: () => router.navigate('/sync') }}
    />
  );
}

/** Renders nothing for a rejected bill, which has `RejectionBanner`. */
export function SyncStateCaption({ billId }: { billId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { syncState } = useBillSyncState(billId);
  if (syncState === 'conflict') return null;
  const icon = syncState === 'synced' ? 'cloud-check-outline' : 'cloud-upload-outline';
  return (
    <Row gap="sm" justify="center">
      <Icon name={icon} size={18} color="muted" />
      <Text preset="caption" color="muted" style={{ flexShrink: 1 }}>
        {t(`receipt.sync.${syncState}`)}
      </Text>
    </Row>
  );
}
