import { type ReactElement, useState } from 'react';

import { Button, ListGroup, ListRow, SectionHeader, Text } from '@/design-system';
import type { Report } from '@/domain/report';
import { getShortBillNumber } from '@/features/bills';
import { useFormatter, useTranslation } from '@/i18n';

const COLLAPSED_ROW_COUNT = 3;

export function VoidSection({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { formatAmountCompact, formatDateTime, formatMoneyCompact } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const { voidedBills, voidCount, voidTotal } = report;
  const shownBills = isExpanded ? voidedBills : voidedBills.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = voidCount - shownBills.length;
  return (
    <>
      <SectionHeader
        title={t('reports.sections.voids')}
        detail={t('common.counts.bills', { count: voidCount })}
      />
      <ListGroup>
        {shownBills.map((bill) => (
          <ListRow
            key={bill.billId}
            icon="cancel"
            tone="danger"
            title={getShortBillNumber(bill.billNo)}
            subtitle={`${formatDateTime(bill.createdAt)}\n${bill.adminName}: ${bill.reason}`}
            value={formatAmountCompact(bill.total)}
          />
        ))}
      </ListGroup>
      {hiddenCount > 0 && !isExpanded && (
        <Button
          variant="ghost"
          icon="chevron-down"
          label={t('reports.voids.showMore')}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Text preset="caption" color="muted" align="center">
        {hiddenCount > 0 && isExpanded && `${t('reports.voids.unlisted', { count: hiddenCount })} `}
        {t('reports.voids.excluded', { amount: formatMoneyCompact(voidTotal) })}
      </Text>
    </>
  );
}
