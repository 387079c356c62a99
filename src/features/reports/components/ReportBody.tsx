import type { ReactElement } from 'react';

import { RequestErrorView } from '@/components/RequestErrorView';
import { StandardStateView } from '@/components/StandardStateView';
import { Skeleton, SkeletonList, StateView } from '@/design-system';
import { isSingleDay } from '@/domain/report-period';
import { useTranslation } from '@/i18n';

import type { ReportResult } from '../hooks/use-report';
import { useReportClerk } from '../hooks/use-report-clerk';
import { ClerkSection } from './ClerkSection';
import { DayChart } from './DayChart';
import { ItemSection } from './ItemSection';
import { VisitorSection } from './VisitorSection';
import { VoidSection } from './VoidSection';

const CHART_SKELETON_HEIGHT = 160;

/** Everything under the headline figure, or the state that replaces it. */
export function ReportBody({ result }: { result: ReportResult }): ReactElement {
  const { t } = useTranslation();
  const isOfficeReport = useReportClerk() === null;
  const { report, isOnline, error, refetch } = result;

  if (report === undefined) {
    if (!isOnline) return <StandardStateView state="offline" message={t('reports.offline')} />;
    if (error !== null) return <RequestErrorView error={error} onRetry={refetch} />;
    return (
      <>
        <Skeleton height={CHART_SKELETON_HEIGHT} />
        <SkeletonList rowCount={3} />
      </>
    );
  }

  const hasBills = report.takings.billCount > 0;
  if (!hasBills && report.voidCount === 0) {
    return (
      <StateView
        icon="chart-box-outline"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
      />
    );
  }
  return (
    <>
      {hasBills && !isSingleDay(report.range) && <DayChart days={report.days} />}
      {hasBills && <ItemSection items={report.items} />}
      <VisitorSection visitors={report.visitors} />
      {hasBills && isOfficeReport && <ClerkSection clerks={report.clerks} />}
      {report.voidCount > 0 && <VoidSection report={report} />}
    </>
  );
}
