import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';

import { trySave } from '@/components/error-messages';
import { Avatar, Badge, ListRow, Row } from '@/design-system';
import type { Closing } from '@/domain/closings';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';

import { BalanceBadge } from './BalanceBadge';

export function ClosingRow({ closing }: { closing: Closing }): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyCompact, formatTime } = useFormatter();
  const { closings } = useOffice().database;
  const { id } = closing;
  const isUnsent = useDatabaseQuery(
    ['closings'],
    useCallback(({ outbox }: LocalDatabase) => outbox.getSyncState(id) !== 'synced', [id]),
  );

  function openClosing(): void {
    // The next screen reads the local database, which may have pruned this closing.
    if (!closings.get(id) && !trySave(t, () => closings.storeAccepted(closing))) return;
    router.navigate(`/closings/${id}`);
  }

  const billCountText = t('common.counts.bills', { count: closing.billCount });
  return (
    <ListRow
      leading={<Avatar name={closing.clerkName} />}
      title={closing.clerkName}
      subtitle={[formatTime(closing.createdAt), billCountText, closing.deviceShort].join(' · ')}
      value={t('closings.close.counted', { amount: formatMoneyCompact(closing.countedCash) })}
      trailing={null}
      onPress={openClosing}
    >
      <Row gap="xs" wraps>
        <BalanceBadge figures={closing} />
        {isUnsent && (
          <Badge tone="warning" icon="cloud-upload-outline" label={t('closings.unsent')} />
        )}
      </Row>
    </ListRow>
  );
}
