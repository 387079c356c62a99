import type { ReactElement } from 'react';

import { Banner, Card, KeyValueRow } from '@/design-system';
import type { ClosingSummary } from '@/domain/closings';
import { getShortBillNumber } from '@/features/bills';
import { useFormatter, useTranslation } from '@/i18n';

import { createBillRows, describeLateVoids } from './closing-text';

export function BillSummaryCard({ summary }: { summary: ClosingSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { firstBillNo, lastBillNo } = summary;
  // A full bill number wraps at phone width. The slip prints it.
  const shortSummary = {
    ...summary,
    firstBillNo: firstBillNo && getShortBillNumber(firstBillNo),
    lastBillNo: lastBillNo && getShortBillNumber(lastBillNo),
  };
  return (
    <Card>
      {createBillRows(shortSummary, t, formatter).map((row) => (
        <KeyValueRow key={row.label} {...row} />
      ))}
    </Card>
  );
}

export function LateVoidBanner({ summary }: { summary: ClosingSummary }): ReactElement | null {
  const { t } = useTranslation();
  const message = describeLateVoids(summary, t, useFormatter());
  return message === null ? null : <Banner icon="cash-refund" message={message} />;
}
