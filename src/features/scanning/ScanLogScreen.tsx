import { type ReactElement, useCallback } from 'react';

import { goBack } from '@/components/navigation';
import { SyncBadge } from '@/components/SyncBadge';
import { CardList, HeroCard, Row, Screen, StateView, Text } from '@/design-system';
import type { Scan } from '@/domain/scans';
import { useFormatter, useTranslation } from '@/i18n';
import type { LocalDatabase } from '@/local-db/local-database';
import { useDatabaseQuery, useLastSyncAt } from '@/store/database-hooks';
import { useTimeValue, useToday } from '@/store/time-hooks';

import { ScanLogRow } from './ScanLogRow';
import { useHeadCount } from './use-head-count';

function compareLatestFirst(first: Scan, second: Scan): number {
  return Number(first.at < second.at) - Number(first.at > second.at);
}

export function ScanLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const scans = useDatabaseQuery(
    ['scans', 'passes', 'voids'],
    useCallback(
      (database: LocalDatabase) => database.scans.listByDate(today).sort(compareLatestFirst),
      [today],
    ),
  );

  return (
    <Screen
      body="list"
      title={t('scanning.log.title')}
      subtitle={formatDate(today)}
      onBack={goBack}
    >
      <CardList
        data={scans}
        keyExtractor={(scan) => scan.id}
        renderRow={(scan) => <ScanLogRow scan={scan} />}
        ListHeaderComponent={<LogSummary scanCount={scans.length} />}
        ListEmptyComponent={
          <StateView
            icon="qrcode-scan"
            title={t('scanning.log.empty.title')}
            message={t('scanning.log.empty.message')}
          />
        }
      />
    </Screen>
  );
}

function LogSummary({ scanCount }: { scanCount: number }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatter();
  const headCount = useHeadCount();
  const lastSyncAt = useLastSyncAt();
  const syncText = useTimeValue((now) =>
    lastSyncAt === undefined
      ? t('scanning.log.neverSynced')
      : t('scanning.log.lastSynced', { time: formatRelativeTime(lastSyncAt, now) }),
  );

  return (
    <HeroCard>
      <Row justify="space-between" wraps gap="sm">
        <Text preset="captionStrong" color="onHeaderMuted">
          {t('scanning.log.headCount')}
        </Text>
        <SyncBadge />
      </Row>
      <Text preset="display" color="onHeader" shrinksToFit>
        {t('common.counts.people', { count: headCount })}
      </Text>
      <Text preset="caption" color="onHeaderMuted">
        {`${t('scanning.log.scanCount', { count: scanCount })} · ${syncText}`}
      </Text>
    </HeroCard>
  );
}
