import type { ReactElement } from 'react';

import { Badge, HeroCard, Row, Text } from '@/design-system';
import { parseBillNumber } from '@/domain/bill-number';
import type { ClosingSummary } from '@/domain/closings';
import { useFormatter, useTranslation } from '@/i18n';

/** The sales that a closing covers, and the dates of its bills. */
export function TakingsCard({ summary }: { summary: ClosingSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatAmountCompact } = useFormatter();
  const { cashTotal, digitalTotal, billCount, voidCount, unsentCount } = summary;
  const dates = [summary.firstBillNo, summary.lastBillNo].flatMap((billNo) => {
    const number = parseBillNumber(billNo ?? '');
    return number ? formatDate(number.businessDate, 'short') : [];
  });
  const captions = [
    [...new Set(dates)].join(' – '),
    t('common.counts.bills', { count: billCount }),
  ];
  return (
    <HeroCard>
      <Text preset="caption" color="onHeaderMuted">
        {captions.filter(Boolean).join(' · ')}
      </Text>
      <Text preset="headline" color="onHeader" shrinksToFit>
        {formatMoney(cashTotal + digitalTotal)}
      </Text>
      <Row justify="space-between" gap="sm" wraps>
        <Text color="onHeader">{`${t('common.payment.cash')} ${formatAmountCompact(cashTotal)}`}</Text>
        <Text color="onHeader">
          {`${t('common.payment.digital')} ${formatAmountCompact(digitalTotal)}`}
        </Text>
      </Row>
      {voidCount + unsentCount > 0 && (
        <Row gap="sm" wraps>
          {unsentCount > 0 && (
            <Badge
              tone="header"
              icon="cloud-upload-outline"
              label={t('closings.unsentBills', { count: unsentCount })}
            />
          )}
          {voidCount > 0 && (
            <Badge
              tone="header"
              icon="cancel"
              label={t('closings.voidedBills', { count: voidCount })}
            />
          )}
        </Row>
      )}
    </HeroCard>
  );
}
