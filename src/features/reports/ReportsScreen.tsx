import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { goBack } from '@/components/navigation';
import { Banner, Button, IconButton, Row, Screen } from '@/design-system';
import { isSingleDay } from '@/domain/report-period';
import { useOffice } from '@/store/office-context';

import { ExportSheet } from './components/ExportSheet';
import { GapBanner } from './components/GapBanner';
import { PeriodChips } from './components/PeriodChips';
import { PrintSummaryButton } from './components/PrintSummaryButton';
import { RangeSheet } from './components/RangeSheet';
import { ReportBody } from './components/ReportBody';
import { TakingsCard } from './components/TakingsCard';
import { usePeriodSelection } from './hooks/use-period-selection';
import { useReport } from './hooks/use-report';
import { useReportClerk } from './hooks/use-report-clerk';
import { useReportLocale } from './hooks/use-report-locale';
import { useSyncGaps } from './hooks/use-sync-gaps';
import type { ReportGap } from './report-gaps';
import { formatPeriod } from './report-text';

export function ReportsScreen(): ReactElement {
  const locale = useReportLocale();
  const { t } = locale;
  const { database } = useOffice();
  const isOfficeReport = useReportClerk() === null;
  const [openSheet, setOpenSheet] = useState<'range' | 'export' | null>(null);
  const selection = usePeriodSelection();
  const { period } = selection;
  const result = useReport(period);
  const { report, isLocal, unsentCount } = result;

  const syncGaps = useSyncGaps(period);
  const serverGaps: ReportGap[] =
    unsentCount > 0 ? [{ type: 'unsent', count: unsentCount }, ...syncGaps] : syncGaps;
  const gaps = isLocal ? syncGaps : serverGaps;
  const periodLabel = formatPeriod(period, database.getCalendarTable(), locale);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title={t('reports.title')}
      subtitle={isOfficeReport ? undefined : t('reports.scope.own')}
      onBack={goBack}
      actions={
        <>
          <IconButton
            icon="calendar-range"
            variant={period.kind === 'custom' ? 'primary' : 'card'}
            label={t('reports.range.title')}
            onPress={() => setOpenSheet('range')}
          />
          {isOfficeReport && (
            <IconButton
              icon="tray-arrow-down"
              label={t('reports.export.title')}
              onPress={() => setOpenSheet('export')}
            />
          )}
        </>
      }
      footer={
        <Row gap="sm">
          {report && isSingleDay(period) && <PrintSummaryButton report={report} gaps={gaps} />}
          <Button
            fills
            icon="cash-check"
            label={t('reports.closeDay')}
            onPress={() => router.navigate('/close-day')}
          />
        </Row>
      }
    >
      <PeriodChips selection={selection} />
      <TakingsCard periodLabel={periodLabel} selection={selection} takings={report?.takings} />
      {report && <GapBanner gaps={gaps} />}
      {isLocal && unsentCount > 0 && (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          message={t('reports.includesUnsent', { count: unsentCount })}
        />
      )}
      <ReportBody key={`${period.startDate}/${period.endDate}`} result={result} />
      {openSheet === 'range' && (
        <RangeSheet initialRange={period} onSelect={selection.selectPeriod} onClose={closeSheet} />
      )}
      {openSheet === 'export' && (
        <ExportSheet
          range={period}
          periodLabel={periodLabel}
          gaps={serverGaps}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
