import type { ReactElement } from 'react';

import { Avatar, ListGroup, ListRow, SectionHeader } from '@/design-system';
import type { ClerkTakings } from '@/domain/report';

import { useReportLocale } from '../hooks/use-report-locale';
import { formatPaymentSplit } from '../report-text';

export function ClerkSection({ clerks }: { clerks: ClerkTakings[] }): ReactElement {
  const locale = useReportLocale();
  const { t, formatter } = locale;
  return (
    <>
      <SectionHeader title={t('reports.sections.clerks')} />
      <ListGroup>
        {clerks.map((clerk) => (
          <ListRow
            key={clerk.key}
            leading={<Avatar name={clerk.name} />}
            title={clerk.name}
            subtitle={[
              t('common.counts.bills', { count: clerk.billCount }),
              formatPaymentSplit(clerk, locale),
            ].join('\n')}
            value={formatter.formatAmountCompact(clerk.total)}
          />
        ))}
      </ListGroup>
    </>
  );
}
