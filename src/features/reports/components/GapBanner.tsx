import type { ReactElement } from 'react';

import { Banner } from '@/design-system';

import { useReportLocale } from '../hooks/use-report-locale';
import { describeGap, type ReportGap } from '../report-gaps';

export function GapBanner({ gaps }: { gaps: ReportGap[] }): ReactElement | null {
  const locale = useReportLocale();
  if (gaps.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={locale.t('reports.gaps.title')}
      message={gaps.map((gap) => describeGap(gap, locale)).join('\n')}
    />
  );
}
