import type { ReactElement } from 'react';

import { trySave } from '@/components/error-messages';
import { goBack } from '@/components/navigation';
import { Banner, Button, CardList, Screen, StateView } from '@/design-system';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import type { OutboxEntry } from '@/local-db/outbox-entry';
import { useDatabaseQuery, useLastSyncAt, useOutboxCounts } from '@/store/database-hooks';
import { useOffice } from '@/store/office-context';
import { useSyncStatus, useTimeValue } from '@/store/time-hooks';

import { OutboxRow } from './OutboxRow';

/** Rejected records first, then the pending ones in the order they will be sent. */
function queryUnsentEntries(database: LocalDatabase): OutboxEntry[] {
  const entries = database.outbox.list().filter((entry) => !entry.isPrintUpdate);
  return [
    ...entries.filter((entry) => entry.syncState === 'conflict'),
    ...entries.filter((entry) => entry.syncState === 'pending'),
  ];
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const { database, syncEngine } = useOffice();
  const { isSyncing, isOnline, failure } = useSyncStatus();
  const { pendingCount, conflictCount } = useOutboxCounts();
  const entries = useDatabaseQuery(['outbox'], queryUnsentEntries);
  const lastSyncAt = useLastSyncAt();
  const lastSyncText = useTimeValue((now) =>
    lastSyncAt
      ? t('sync.lastSync', { time: formatRelativeTime(lastSyncAt, now) })
      : t('sync.never'),
  );

  function sendAll(): void {
    trySave(t, () => database.outbox.retryRejected());
    void syncEngine.syncNow();
  }

  return (
    <Screen
      title={t('sync.title')}
      subtitle={lastSyncText}
      onBack={goBack}
      body={entries.length === 0 ? 'scroll' : 'list'}
      footer={
        <Button
          icon="sync"
          label={conflictCount > 0 ? t('sync.retry') : t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={sendAll}
        />
      }
    >
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={t('sync.offline')} />}
      {isOnline && failure && <Banner tone="warning" message={t(`sync.failures.${failure}`)} />}
      {entries.length === 0 ? (
        <StateView
          icon="cloud-check-outline"
          tone="success"
          title={t('sync.empty.title')}
          message={t('sync.empty.message')}
        />
      ) : (
        <CardList
          data={entries}
          keyExtractor={({ id }) => id}
          getSectionTitle={({ syncState }) =>
            syncState === 'conflict'
              ? t('sync.rejected', { count: conflictCount })
              : t('sync.pending', { count: pendingCount })
          }
          renderRow={(entry) => <OutboxRow entry={entry} />}
        />
      )}
    </Screen>
  );
}
